/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { findLinks } from '@/domain/findLinks';
import { getLinkLabel } from '@/domain/link';

import { useStorefront } from '../StorefrontEnv';

/** A creator's plain text, followed by a button for each link in it. */
export function LinkedText({ content }: { content: string }) {
  const { text } = useStorefront();
  return (
    <>
      <p class="verbatim">{content}</p>
      {findLinks(content).map((url) => (
        <a class="button secondary" href={url} rel="noreferrer">
          {text.receipt.openLink(getLinkLabel('', url))}
        </a>
      ))}
    </>
  );
}
