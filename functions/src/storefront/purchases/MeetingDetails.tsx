/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { findLinks } from '@/domain/findLinks';
import { getLinkLabel } from '@/domain/link';

import { useStorefront } from '../StorefrontEnv';

export function MeetingDetails({ details }: { details: string | undefined }) {
  const { text } = useStorefront();
  if (!details) return null;
  return (
    <section class="card group">
      <h2 class="detail">{text.receipt.meetingDetails}</h2>
      <p class="verbatim">{details}</p>
      {findLinks(details).map((url) => (
        <a class="button secondary" href={url} rel="noreferrer">
          {text.receipt.openLink(getLinkLabel('', url))}
        </a>
      ))}
    </section>
  );
}
