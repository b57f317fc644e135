import { strToU8, unzipSync, type Zippable, zipSync } from 'fflate';
import sharp from 'sharp';

import { createEpub } from '@/dev/seed/files/createEpub';

type Files = Record<string, string | Uint8Array | null>;

/**
 * Returns a book with the chapters `book/chapter-{index}.xhtml`, titled from "Chapter 1". Each of
 * `files` adds or replaces an entry, and `null` removes it.
 */
export function createBook(chapterBodies: string[], files: Files = {}, level: 0 | 6 = 6): Buffer {
  const chapters = chapterBodies.map((bodyHtml, index) => ({
    title: `Chapter ${index + 1}`,
    bodyHtml,
  }));
  const epub = createEpub({ title: 'Book', author: 'Mira', language: 'ko', chapters });
  const zippable: Zippable = {};
  for (const [path, content] of Object.entries({ ...unzipSync(epub), ...files })) {
    if (content === null) continue;
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    zippable[path] = [bytes, { level: path === 'mimetype' ? 0 : level }];
  }
  return Buffer.from(zipSync(zippable));
}

/** Returns a book whose only chapter has this `head` and `body`. */
export function createPageBook(head: string, body: string, files: Files = {}): Buffer {
  const page = `<html xmlns="http://www.w3.org/1999/xhtml"><head>${head}</head><body>${body}</body></html>`;
  return createBook([''], { 'book/chapter-0.xhtml': page, ...files });
}

/** Returns paragraphs with the ids `p0`, `p1` and so on. */
export function createParagraphs(count: number): string {
  const text = '천천히 치면 빨리 늘어요. Slow practice is the fastest way to learn. '.repeat(3);
  return Array.from({ length: count }, (_, index) => `<p id="p${index}">${text}</p>`).join('');
}

export function createRedPng(): Promise<Buffer> {
  return sharp({ create: { width: 300, height: 200, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
}

export function createEncryptedBook(algorithm: string): Buffer {
  return createBook(['<p>Text</p>'], {
    'META-INF/encryption.xml': `<encryption xmlns:enc="http://www.w3.org/2001/04/xmlenc#">
      <enc:EncryptedData><enc:EncryptionMethod Algorithm="${algorithm}"/></enc:EncryptedData></encryption>`,
  });
}

/** Has an NCX file with a nested entry, instead of a navigation document. */
export function createEpub2Book(): Buffer {
  const createPoint = (title: string, source: string, children = '') =>
    `<navPoint><navLabel><text>${title}</text></navLabel><content src="${source}"/>${children}</navPoint>`;
  return createBook(['', createParagraphs(40)], {
    'book/contents.xhtml': null,
    'book/package.opf': `<opf:package xmlns:opf="http://www.idpf.org/2007/opf" version="2.0"><opf:manifest>
      <opf:item id="ncx" href="toc.ncx" media-type="application/x-dtbncx+xml"/>
      <opf:item id="a" href="chapter-0.xhtml"/><opf:item id="b" href="chapter-1.xhtml"/></opf:manifest>
      <opf:spine toc="ncx"><opf:itemref idref="a"/><opf:itemref idref="b"/></opf:spine></opf:package>`,
    'book/toc.ncx': `<ncx xmlns="http://www.daisy.org/z3986/2005/ncx/"><navMap>
      ${createPoint('머리말', 'chapter-0.xhtml')}
      ${createPoint('연습', 'chapter-1.xhtml', createPoint('왼손', 'chapter-1.xhtml#p20'))}</navMap></ncx>`,
  });
}

/** Its one page is 1,200 px wide, with a blue box in the right half. */
export function createFixedLayoutBook(): Buffer {
  const box =
    '<div id="box" style="position: absolute; left: 600px; width: 600px; height: 600px; background: blue"/>';
  return createPageBook('<meta name="viewport" content="width=1200, height=1600"/>', box, {
    'book/package.opf': `<package><metadata><meta property="rendition:layout">pre-paginated</meta></metadata>
      <manifest><item id="a" href="chapter-0.xhtml"/></manifest><spine><itemref idref="a"/></spine></package>`,
  });
}

/** Makes the zip's headers declare 100 bytes for the entry that has `actualBytes`. */
export function understateEntrySize(zip: Buffer, actualBytes: number): Buffer {
  const size = Buffer.alloc(4);
  size.writeUInt32LE(actualBytes);
  for (let index = zip.indexOf(size); index >= 0; index = zip.indexOf(size))
    zip.writeUInt32LE(100, index);
  return zip;
}
