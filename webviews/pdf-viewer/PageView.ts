import {
  RenderingCancelledException,
  type PDFDocumentProxy,
  type PDFPageProxy,
  type RenderTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** iOS leaves a canvas of more than 16.7 million pixels blank. */
const MAX_CANVAS_PIXELS = 12_000_000;

/** A canvas with zero area releases its bitmap at once, instead of at garbage collection. */
function releaseCanvas(canvas: HTMLCanvasElement | null): void {
  if (!canvas) return;
  canvas.width = 0;
  canvas.remove();
}

async function getPageText(page: PDFPageProxy): Promise<string> {
  // `getTextContent` iterates the stream with `for await`, which older iOS versions lack.
  const reader = page.streamTextContent().getReader() as ReadableStreamDefaultReader<
    Awaited<ReturnType<PDFPageProxy['getTextContent']>>
  >;
  let text = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    for (const item of chunk.value.items) {
      if ('str' in item) text += item.hasEOL ? `${item.str}\n` : item.str;
    }
  }
  return text;
}

/** One page: an element of the page's size, which holds a canvas only between render and release. */
export class PageView {
  readonly element = document.createElement('section');
  readonly pageNumber: number;
  readonly #pdf: PDFDocumentProxy;
  #page: PDFPageProxy | null = null;
  #renderTask: RenderTask | null = null;
  /** The element's width at the last call of `render`, or `null` after `release`. */
  #requestedWidth: number | null = null;
  #drawing = Promise.resolve();
  #releaseCount = 0;

  constructor(pdf: PDFDocumentProxy, pageNumber: number) {
    this.#pdf = pdf;
    this.pageNumber = pageNumber;
    this.element.dataset.pageNumber = String(pageNumber);
  }

  /** Draws the page at the element's current width. The previous canvas stays until it is done. */
  async render(): Promise<void> {
    const releaseCount = this.#releaseCount;
    const page = await this.#pdf.getPage(this.pageNumber);
    this.#page = page;
    if (releaseCount !== this.#releaseCount) return;

    const { width, height } = page.getViewport({ scale: 1 });
    this.element.style.setProperty('--page-aspect-ratio', String(width / height));
    const elementWidth = this.element.clientWidth;
    if (elementWidth !== 0 && elementWidth !== this.#requestedWidth) {
      this.#requestedWidth = elementWidth;
      this.#drawing = this.#drawPage(page, elementWidth);
    }
    await this.#drawing;
  }

  release(): void {
    this.#releaseCount += 1;
    this.#requestedWidth = null;
    this.#renderTask?.cancel();
    releaseCanvas(this.element.querySelector('canvas'));
    this.#page?.cleanup();
  }

  async #drawPage(page: PDFPageProxy, elementWidth: number): Promise<void> {
    const { width, height } = page.getViewport({ scale: 1 });
    const maxScale = Math.sqrt(MAX_CANVAS_PIXELS / (width * height));
    const scale = Math.min((elementWidth * devicePixelRatio) / width, maxScale);
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(width * scale);
    canvas.height = Math.round(height * scale);

    this.#renderTask?.cancel();
    this.#renderTask = page.render({ canvas, viewport: page.getViewport({ scale }) });
    try {
      await this.#renderTask.promise;
    } catch (error) {
      releaseCanvas(canvas);
      if (error instanceof RenderingCancelledException) return;
      throw error;
    }
    releaseCanvas(this.element.querySelector('canvas'));
    this.element.append(canvas);
    // Screen readers announce the fallback content of a canvas.
    canvas.textContent = await getPageText(page);
  }
}
