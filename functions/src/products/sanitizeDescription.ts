import sanitizeHtml from 'sanitize-html';

import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';

/** Escaping and `rel` attributes make the stored HTML larger than the input that was measured. */
const MAX_STORED_BYTES = 2 * limits.maxDescriptionBytes;

const SANITIZER_OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: [
    'p',
    'br',
    'strong',
    'em',
    'u',
    's',
    'h2',
    'h3',
    'ul',
    'ol',
    'li',
    'blockquote',
    'a',
  ],
  allowedAttributes: { a: ['href', 'rel'] },
  transformTags: {
    // `allowedSchemes` alone would keep relative URLs, which point into the storefront.
    a: (tagName, { href = '' }): sanitizeHtml.Tag =>
      /^(https?:\/\/|mailto:)/i.test(href)
        ? { tagName, attribs: { href, rel: 'nofollow noopener ugc' } }
        : { tagName: 'span', attribs: {} },
  },
};

function applyAllowlist(html: string): string {
  let depth = 0;
  return sanitizeHtml(html, {
    ...SANITIZER_OPTIONS,
    onOpenTag: () => {
      depth += 1;
      if (depth > limits.maxDescriptionDepth) {
        throw new ActionError(
          'description-too-deep',
          `descriptionHtml is nested deeper than ${limits.maxDescriptionDepth} elements.`,
        );
      }
    },
    onCloseTag: () => {
      depth -= 1;
    },
  });
}

export function sanitizeDescription(html: string): string {
  // Removing an element can leave nesting that a parser rearranges, as in `<p><td><p>`. Without
  // the second pass, saving the stored HTML again would change it.
  const sanitizedHtml = applyAllowlist(applyAllowlist(html));

  const bytes = Buffer.byteLength(sanitizedHtml);
  if (bytes > MAX_STORED_BYTES) {
    throw new ActionError(
      'invalid-input',
      `The sanitized descriptionHtml has ${bytes} bytes; the maximum is ${MAX_STORED_BYTES}.`,
    );
  }
  return sanitizedHtml;
}
