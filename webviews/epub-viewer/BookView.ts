import type { EpubViewerEvent, ReaderLabels } from '@/domain/epubViewerMessages';

import { resolveReference } from './bookMarkup';
import { ChapterResources } from './ChapterResources';
import { createChapterFooter } from './createChapterFooter';
import { getBookLocation } from './getBookLocation';
import { loadChapter } from './loadChapter';
import type { Book, Chapter } from './openBook';
import { ScrollAnchor } from './ScrollAnchor';
import { showChapter } from './showChapter';

const REPORT_INTERVAL_MS = 250;

/** Shows one chapter at a time as the document's body. */
export class BookView {
  readonly #book: Book;
  readonly #postEvent: (event: EpubViewerEvent) => void;
  readonly #footer: ReturnType<typeof createChapterFooter>;
  #chapter: Chapter | undefined;
  #anchor = new ScrollAnchor();
  #releaseChapter: (() => void) | undefined;
  #navigationCount = 0;
  #reportTimer: number | undefined;

  constructor(book: Book, labels: ReaderLabels, postEvent: (event: EpubViewerEvent) => void) {
    this.#book = book;
    this.#postEvent = postEvent;
    this.#footer = createChapterFooter(
      labels,
      () => void this.goTo((this.#chapter?.index ?? 0) + 1),
    );
    document.documentElement.lang = book.language;
    addEventListener('scroll', () => this.#trackScroll(), { passive: true });
    new ResizeObserver(() => this.#trackScroll()).observe(document.documentElement);
    addEventListener('click', (event) => this.#followLink(event));
  }

  /** Shows the element `fragment` of a chapter, or otherwise the line at `fraction` of it. */
  async goTo(chapterIndex: number, { fragment = '', fraction = 0 } = {}): Promise<void> {
    const chapter = this.#book.chapters[chapterIndex];
    if (!chapter) return;
    const navigationCount = ++this.#navigationCount;
    if (chapter !== this.#chapter) {
      const { content, hasFailed } = await this.#loadChapter(chapter.path);
      if (navigationCount !== this.#navigationCount) {
        content.resources.release();
        return;
      }
      this.#releaseChapter?.();
      this.#releaseChapter = showChapter(content, chapter.path);
      this.#chapter = chapter;
      const hasNextChapter = chapterIndex < this.#book.chapters.length - 1;
      this.#footer.setState({ hasFailed, hasNextChapter });
      this.#anchor = new ScrollAnchor();
    }
    const element = document.getElementById(fragment) ?? document.getElementsByName(fragment)[0];
    if (element) this.#anchor.scrollToElement(element);
    else this.#anchor.scrollToFraction(fraction);
    this.#reportLocation();
  }

  async goToPosition(position: number): Promise<void> {
    const chapter = this.#book.chapters.findLast(({ start }) => start <= Math.max(position, 0));
    if (!chapter) return;
    const { index, start, end } = chapter;
    await this.goTo(index, { fraction: (position - start) / (end - start) });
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
      return { content: await loadChapter(this.#book, path), hasFailed: false };
    } catch (error) {
      this.#postEvent({ type: 'page-failed', reason: String(error) });
      const body = document.createElement('body');
      const resources = new ChapterResources(this.#book.archive);
      return { content: { body, stylesheets: [], fixedWidth: null, resources }, hasFailed: true };
    }
  }

  #followLink(event: MouseEvent): void {
    const href = (event.target as Element).closest('a')?.dataset.href;
    if (href === undefined || !this.#chapter) return;
    event.preventDefault();
    const { chapters } = this.#book;
    const target = resolveReference(href, this.#chapter.path);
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
    if (!this.#chapter) return;
    const location = getBookLocation(this.#book, this.#chapter, this.#anchor.fraction);
    this.#postEvent({ type: 'location-changed', location });
  }
}
