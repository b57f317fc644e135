import type { ContentsEntry } from '@/domain/epubViewerMessages';

import { parseMarkup, resolveReference } from './bookMarkup';
import type { Archive } from './openArchive';

const MAX_ENTRY_COUNT = 5_000;
const MAX_TITLE_LENGTH = 200;

export interface BookEntry extends ContentsEntry {
  chapterIndex: number;
  fragment: string;
}

function getDepth(item: Element): number {
  const parent = item.parentElement?.closest('li, navPoint');
  return parent ? getDepth(parent) + 1 : 0;
}

/** Reads an EPUB 3 navigation document or an EPUB 2 NCX file. Drops entries that lead nowhere. */
export async function readContents(
  archive: Archive,
  contentsPath: string,
  chapterPaths: string[],
): Promise<BookEntry[]> {
  const contents = parseMarkup(await archive.readText(contentsPath));
  const lists = [...contents.querySelectorAll('nav, navMap')];
  const list = lists.find((nav) => nav.getAttribute('epub:type')?.includes('toc')) ?? lists[0];
  const items = [...(list?.querySelectorAll('li, navPoint') ?? [])].slice(0, MAX_ENTRY_COUNT);

  return items.flatMap((item) => {
    // A heading without a link leads to its first child.
    const link = item.querySelector('a[href], content[src]');
    const href = link?.getAttribute('href') ?? link?.getAttribute('src') ?? '';
    const target = resolveReference(href, contentsPath);
    const chapterIndex = target ? chapterPaths.indexOf(target.path) : -1;
    const label = item.querySelector('a, span, navLabel')?.textContent ?? '';
    const title = label.replace(/\s+/g, ' ').trim().slice(0, MAX_TITLE_LENGTH);
    if (!target || chapterIndex < 0 || title === '') return [];
    return { title, depth: getDepth(item), chapterIndex, fragment: target.fragment };
  });
}
