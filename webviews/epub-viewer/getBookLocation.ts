import type { BookLocation } from '@/domain/epubViewerMessages';

import type { Book, Chapter } from './openBook';
import type { BookEntry } from './readContents';

/** A section is current once its heading is this close to the top of the viewport. */
const SECTION_THRESHOLD = 80;

/** Describes the shown chapter, whose first visible line is at `fraction` of it. */
export function getBookLocation(book: Book, chapter: Chapter, fraction: number): BookLocation {
  const { index: chapterIndex, start, end } = chapter;
  const chapterCount = book.chapters.length;
  const isChapterEnd = scrollY + innerHeight >= document.documentElement.scrollHeight - 1;
  const isBookEnd = isChapterEnd && chapterIndex === chapterCount - 1 && chapterIndex + scrollY > 0;

  function isReached(entry: BookEntry): boolean {
    if (entry.chapterIndex !== chapterIndex) return entry.chapterIndex < chapterIndex;
    const top = document.getElementById(entry.fragment)?.getBoundingClientRect().top ?? 0;
    return top < SECTION_THRESHOLD;
  }

  return {
    position: isBookEnd ? 1 : start + fraction * (end - start),
    chapterIndex,
    chapterCount,
    entryIndex: book.entries.findLastIndex(isReached),
  };
}
