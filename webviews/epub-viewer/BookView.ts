import type { EpubViewerEvent, ReaderLabels } from '@/domain/epubViewerMessages';

import { resolveReference } from './bookMarkup';
import { ChapterResources } from './ChapterResources';
import { createChapterFooter } from './createChapterFooter';
import { getBookLocation } from './getBookLocation';
import { loadChapter } from './loadChapter';
import type { Book } from './openBook';
import { ScrollAnchor } from './ScrollAnchor';
import { showChapter } from './showChapter';

const REPORT_INTERVAL_MS = 250;

/** Shows one chapter at a time as the document's body. */
export class BookView {
  readonly #book: Book;
  readonly #postEvent: (event: EpubViewerEvent) => void;
  readonly #footer: ReturnType<typeof createChapterFooter>;
  #chapterIndex = -1;
  #anchor = new ScrollAnchor();
  #releaseChapter: (() => void) | undefined;
  #navigationCount = 0;
  #reportTimer: number | undefined;

  constructor(book: Book, labels: ReaderLabels, postEvent: (event: EpubViewerEvent) => void) {
    this.#book = book;
    this.#postEvent = postEvent;
    this.#footer = createChapterFooter(labels, () => void this.goTo(this.#chapterIndex + 1));
    document.documentElement.lang = book.language;
    addEventListener('scroll', () => this.#trackScroll(), { passive: true });
    new ResizeObserver(() => this.#trackScroll()).observe(document.documentElement);
    addEventListener('click', (event) => this.#followLink(event));
  }

  /** Shows the element `fragment` of a chapter, or otherwise the line at `fraction` of it. */
  async goTo(chapterIndex: number, { fragment = '', fraction = 0 } = {}): Promise<void> {
    const path = this.#book.chapters[chapterIndex]?.path;
    if (path === undefined) return;
    const navigationCount = ++this.#navigationCount;
    if (chapterIndex !== this.#chapterIndex) {
      const { chapter, hasFailed } = await this.#loadChapter(path);
      if (navigationCount !== this.#navigationCount) return chapter.resources.release();
      this.#releaseChapter?.();
      this.#releaseChapter = showChapter(chapter, path);
      this.#chapterIndex = chapterIndex;
      const hasNextChapter = chapterIndex < this.#book.chapters.length - 1;
      this.#footer.setState({ hasFailed, hasNextChapter });
      this.#anchor = new ScrollAnchor();
    }
    const element = document.getElementById(fragment) ?? document.getElementsByName(fragment)[0];
    if (element) this.#anchor.scrollToElement(element);
    else this.#anchor.scrollToFraction(fraction);
    this.#reportLocation();
  }

  goToPosition(position: number): Promise<void> {
    const { chapters } = this.#book;
    const chapterIndex = Math.max(
      chapters.findLastIndex(({ start }) => start <= position),
      0,
    );
    const { start, end } = chapters[chapterIndex]!;
    return this.goTo(chapterIndex, { fraction: (position - start) / (end - start) });
  }

  async goToEntry(entryIndex: number): Promise<void> {
    const entry = this.#book.entries[entryIndex];
    if (entry) await this.goTo(entry.chapterIndex, entry);
  }

  /** Call it after the text size changes. */
  restorePosition(): void {
    this.#anchor.scrollToFraction(this.#anchor.fraction);
  }

  /** A chapter that cannot be read is shown empty, so that the others stay reachable. */
  async #loadChapter(path: string) {
    try {
      return { chapter: await loadChapter(this.#book, path), hasFailed: false };
    } catch (error) {
      this.#postEvent({ type: 'page-failed', reason: String(error) });
      const body = document.createElement('body');
      const resources = new ChapterResources(this.#book.archive);
      return { chapter: { body, stylesheets: [], fixedWidth: null, resources }, hasFailed: true };
    }
  }

  #followLink(event: MouseEvent): void {
    const href = (event.target as Element).closest('a')?.dataset.href;
    if (href === undefined) return;
    event.preventDefault();
    const { chapters } = this.#book;
    const target = resolveReference(href, chapters[this.#chapterIndex]!.path);
    if (target)
      void this.goTo(
        chapters.findIndex(({ path }) => path === target.path),
        target,
      );
    else this.#postEvent({ type: 'link-pressed', url: href });
  }

  #trackScroll(): void {
    if (!this.#anchor.update()) return;
    this.#reportTimer ??= setTimeout(() => this.#reportLocation(), REPORT_INTERVAL_MS);
  }

  #reportLocation(): void {
    clearTimeout(this.#reportTimer);
    this.#reportTimer = undefined;
    const location = getBookLocation(this.#book, this.#chapterIndex, this.#anchor.fraction);
    this.#postEvent({ type: 'location-changed', location });
  }
}
