import * as z from 'zod';

import { limits } from './limits';
import { failWith } from './validation';

/** HTML from the rich-text editor, before the server sanitizes it. */
export const richTextSchema = z
  .string()
  .refine(
    (html) => new TextEncoder().encode(html).length <= limits.maxDescriptionBytes,
    failWith('description-too-large'),
  );

/** Whether `html` shows nothing but white space, as an empty editor's `<p></p>` does. */
export function isRichTextEmpty(html: string): boolean {
  return html.replace(/<[^<>]*>|&nbsp;|[\s\u200B]/g, '') === '';
}
