import { AppText } from './AppText';

/** The line below a field: its error, or otherwise its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  if (error) {
    return (
      <AppText role="alert" aria-live="polite" variant="label" color="danger">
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
