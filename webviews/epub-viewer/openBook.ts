import { parseMarkup, resolveReference } from './bookMarkup';
import { type Archive, BookRefusedError } from './openArchive';
import { type BookEntry, readContents } from './readContents';

/** These only scramble an embedded font, which then falls back to the system's. */
const FONT_OBFUSCATION_ALGORITHMS = [
  'http://www.idpf.org/2008/embedding',
  'http://ns.adobe.com/pdf/enc#RC',
];

export interface Chapter {
  index: number;
  path: string;
  /** The chapter's range of positions, in proportion to its size. */
  start: number;
  end: number;
}

export interface Book {
  archive: Archive;
  language: string;
  isFixedLayout: boolean;
  chapters: Chapter[];
  entries: BookEntry[];
}

async function refuseProtectedBook(archive: Archive): Promise<void> {
  const path = 'meta-inf/encryption.xml';
  if (archive.getSize(path) === 0) return;
  const encryption = parseMarkup(await archive.readText(path));
  for (const method of encryption.querySelectorAll('EncryptionMethod')) {
    const algorithm = method.getAttribute('Algorithm') ?? '';
    if (!FONT_OBFUSCATION_ALGORITHMS.includes(algorithm))
      throw new BookRefusedError('protected', `The book is encrypted with ${algorithm}.`);
  }
}

function listChapters(archive: Archive, paths: string[]): Chapter[] {
  const totalBytes = paths.reduce((sum, path) => sum + archive.getSize(path), 0);
  let bytes = 0;
  return paths.map((path, index) => {
    const start = bytes / totalBytes;
    bytes += archive.getSize(path);
    return { index, path, start, end: bytes / totalBytes };
  });
}

/** Reads the package and the contents of an EPUB 2 or 3 file. */
export async function openBook(archive: Archive): Promise<Book> {
  await refuseProtectedBook(archive);
  const container = parseMarkup(await archive.readText('meta-inf/container.xml'));
  const packageHref = container.querySelector('rootfile')?.getAttribute('full-path') ?? '';
  const packagePath = resolveReference(packageHref, '')?.path ?? '';
  const bookPackage = parseMarkup(await archive.readText(packagePath));

  /** Returns `undefined` for an item that the zip lacks. */
  function getItemPath(item: Element | null | undefined): string | undefined {
    const path = item && resolveReference(item.getAttribute('href') ?? '', packagePath)?.path;
    return path && archive.getSize(path) > 0 ? path : undefined;
  }

  const itemsById = new Map(
    [...bookPackage.querySelectorAll('item')].map((item) => [item.id, item]),
  );
  const paths = [...bookPackage.querySelectorAll('itemref')].flatMap(
    (reference) => getItemPath(itemsById.get(reference.getAttribute('idref') ?? '')) ?? [],
  );
  if (paths.length === 0) throw new Error(`The spine of ${packagePath} names no entry of the zip.`);
  const contentsPath =
    getItemPath(bookPackage.querySelector('item[properties~="nav"]')) ??
    getItemPath(bookPackage.querySelector('item[media-type="application/x-dtbncx+xml"]'));
  const getText = (selector: string) => bookPackage.querySelector(selector)?.textContent.trim();

  return {
    archive,
    language: getText('language') ?? '',
    isFixedLayout: getText('meta[property="rendition:layout"]') === 'pre-paginated',
    chapters: listChapters(archive, paths),
    entries: contentsPath ? await readContents(archive, contentsPath, paths) : [],
  };
}
