import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** The line below a field: its error, or otherwise its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error);

  if (error) {
    return (
      <AppText role="alert" variant="label" color="danger">
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="detail" color="secondary">
      {hint}
    </AppText>
  ) : null;
}
