import { linkUrlSchema } from './link';

/** Ends at a space or at Hangul, because a Korean particle follows a link without a space. */
const LINK_PATTERN = /(?:https?:\/\/|www\.|\b(?:[a-z\d-]+\.)+[a-z]{2,}\/)[!#-;=?-~]*[\w/=-]/gi;

/** Splits `text` into consecutive parts, of which each web link has its normalized `url`. */
export function splitLinks(text: string): { text: string; url: string | null }[] {
  // With a capturing group, `split` returns the matches at the odd indexes.
  return text.split(new RegExp(`(${LINK_PATTERN.source})`, 'i')).map((part, index) => ({
    text: part,
    url: index % 2 === 1 ? (linkUrlSchema.safeParse(part).data ?? null) : null,
  }));
}

/** Returns the distinct web links in `text`, as normalized URLs. */
export function findLinks(text: string): string[] {
  return [...new Set(splitLinks(text).flatMap(({ url }) => url ?? []))];
}
