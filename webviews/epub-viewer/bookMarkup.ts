import { normalizePath } from './openArchive';

/** Only parses references. Nothing is requested from it. */
const BOOK_ORIGIN = 'https://book.invalid';

interface BookTarget {
  path: string;
  /** The id of an element, or `''`. */
  fragment: string;
}

/** Keeps a `%` that starts no valid escape, as in `100%.png`. */
function decodeEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Resolves `href` in the entry `basePath`. Returns `null` if it leaves the book or is invalid. */
export function resolveReference(href: string, basePath: string): BookTarget | null {
  const base = `${BOOK_ORIGIN}/${basePath.split('/').map(encodeURIComponent).join('/')}`;
  try {
    const { origin, pathname, hash } = new URL(href, base);
    if (origin !== BOOK_ORIGIN) return null;
    const path = normalizePath(decodeEscapes(pathname.slice(1)));
    return { path, fragment: decodeEscapes(hash.slice(1)) };
  } catch {
    return null;
  }
}

/** Returns an inert document. Many books are not well-formed XML, and those are parsed as HTML. */
export function parseMarkup(text: string): Document {
  const parser = new DOMParser();
  const xmlDocument = parser.parseFromString(text.trimStart(), 'application/xhtml+xml');
  if (!xmlDocument.querySelector('parsererror')) return xmlDocument;
  // HTML has no self-closing tags, so `<title/>` or `<item/>` would enclose everything after it.
  const html = text.replace(/<(?!br\b)([\w:-]+)((?:\s[^<>]*)?)\/>/g, '<$1$2></$1>');
  return parser.parseFromString(html, 'text/html');
}
