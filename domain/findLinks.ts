import { linkUrlSchema } from './link';

/** Ends at a space or at Hangul, because a Korean particle follows a link without a space. */
const LINK_PATTERN = /(?:https?:\/\/|www\.|\b(?:[a-z\d-]+\.)+[a-z]{2,}\/)[!#-;=?-~]*[\w/=-]/gi;

/** Returns the distinct web links in `text`, as normalized URLs. */
export function findLinks(text: string): string[] {
  const links = text.match(LINK_PATTERN) ?? [];
  return [...new Set(links.flatMap((link) => linkUrlSchema.safeParse(link).data ?? []))];
}
