import { strToU8, zipSync } from 'fflate';

/** Each string is XHTML, so `&` and `<` must be escaped. */
export interface Book {
  title: string;
  author: string;
  language: string;
  chapters: { title: string; bodyHtml: string }[];
}

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

const CONTAINER = `${XML_DECLARATION}
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
  <rootfiles><rootfile full-path="book/package.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

function createPage(title: string, bodyHtml: string): string {
  return `${XML_DECLARATION}
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
  <head><title>${title}</title></head><body><h1>${title}</h1>${bodyHtml}</body>
</html>`;
}

function createPackage({ title, author, language, chapters }: Book): string {
  const ids = chapters.map((_, index) => `chapter-${index}`);
  return `${XML_DECLARATION}
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="book-id">
  <metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
    <dc:identifier id="book-id">urn:madang:${encodeURIComponent(title)}</dc:identifier>
    <dc:title>${title}</dc:title><dc:creator>${author}</dc:creator><dc:language>${language}</dc:language>
    <meta property="dcterms:modified">2027-01-01T00:00:00Z</meta>
  </metadata>
  <manifest>
    <item id="contents" href="contents.xhtml" media-type="application/xhtml+xml" properties="nav"/>
    ${ids.map((id) => `<item id="${id}" href="${id}.xhtml" media-type="application/xhtml+xml"/>`).join('')}
  </manifest>
  <spine>${ids.map((id) => `<itemref idref="${id}"/>`).join('')}</spine>
</package>`;
}

/** Returns an EPUB 3 file with a table of contents. */
export function createEpub(book: Book): Uint8Array {
  const links = book.chapters.map(
    ({ title }, index) => `<li><a href="chapter-${index}.xhtml">${title}</a></li>`,
  );
  const chapterFiles = book.chapters.map(
    ({ title, bodyHtml }, index) =>
      [`book/chapter-${index}.xhtml`, strToU8(createPage(title, bodyHtml))] as const,
  );
  return zipSync({
    // The format requires this entry to be first and uncompressed.
    mimetype: [strToU8('application/epub+zip'), { level: 0 }],
    'META-INF/container.xml': strToU8(CONTAINER),
    'book/package.opf': strToU8(createPackage(book)),
    'book/contents.xhtml': strToU8(
      createPage(book.title, `<nav epub:type="toc"><ol>${links.join('')}</ol></nav>`),
    ),
    ...Object.fromEntries(chapterFiles),
  });
}
