import { ContentIndex } from './ContentIndex';

/** The space above a restored line or a link's target. */
const TOP_MARGIN = 4;

/** Tracks the first visible line of the shown chapter, and holds it still when the layout changes. */
export class ScrollAnchor {
  readonly #index = new ContentIndex(document.body);
  #offset = 0;
  /** The anchor's distance from the top of the document, and the scroll position, as last seen. */
  #documentTop = 0;
  #scrollTop = 0;

  /** From 0 up to but excluding 1. */
  get fraction(): number {
    return this.#offset / Math.max(this.#index.length, 1);
  }

  scrollToFraction(fraction: number): void {
    const { length } = this.#index;
    this.#offset = Math.max(Math.min(Math.round(fraction * length), length - 1), 0);
    this.#scrollTo(this.#offset === 0 ? 0 : this.#measureDocumentTop() - TOP_MARGIN);
  }

  scrollToElement(element: Element): void {
    const { top } = element.getBoundingClientRect();
    this.#offset = this.#index.findOffset(top - TOP_MARGIN);
    this.#scrollTo(scrollY + top - TOP_MARGIN);
  }

  /** Call it after each scroll and resize. Returns whether the user has scrolled. */
  update(): boolean {
    const hasScrolled = scrollY !== this.#scrollTop;
    // Safari has no scroll anchoring, so an image that loads above the viewport would move the text.
    const shift = this.#measureDocumentTop() - this.#documentTop;
    if (Math.abs(shift) >= 1 && scrollY > 0) this.#scrollTo(this.#scrollTop + shift);
    else if (hasScrolled) this.#offset = scrollY > 0 ? this.#index.findOffset(0) : 0;
    this.#recordLayout();
    return hasScrolled;
  }

  #measureDocumentTop(): number {
    return scrollY + this.#index.getTop(this.#offset);
  }

  #scrollTo(top: number): void {
    scrollTo(0, top);
    this.#recordLayout();
  }

  #recordLayout(): void {
    this.#documentTop = this.#measureDocumentTop();
    this.#scrollTop = scrollY;
  }
}
