/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { LinkedText } from './LinkedText';
import { useStorefront } from '../StorefrontEnv';

export function MeetingDetails({ details }: { details: string | undefined }) {
  const { text } = useStorefront();
  if (!details) return null;
  return (
    <section class="card group">
      <h2 class="detail">{text.receipt.meetingDetails}</h2>
      <LinkedText content={details} />
    </section>
  );
}
