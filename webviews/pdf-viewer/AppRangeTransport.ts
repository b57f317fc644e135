import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Bounds the size of one message, since pdf.js requests a large image as a single range. */
const MAX_MESSAGE_BYTES = 1024 ** 2;

type RequestRange = (offset: number, length: number) => void;

/** Reads the file through the app, so that it never has to fit in a message. */
export class AppRangeTransport extends PDFDataRangeTransport {
  readonly #requestRange: RequestRange;
  #resolvePendingRead: ((bytes: Uint8Array) => void) | null = null;
  #readQueue = Promise.resolve();

  constructor(totalBytes: number, requestRange: RequestRange) {
    super(totalBytes, null);
    this.#requestRange = requestRange;
  }

  override requestDataRange(begin: number, end: number): void {
    this.#readQueue = this.#readQueue.then(() => this.#readRange(begin, end));
  }

  /** Answers the last call of `requestRange`. Only one request is pending at a time. */
  provideRange(bytes: Uint8Array): void {
    this.#resolvePendingRead?.(bytes);
  }

  async #readRange(begin: number, end: number): Promise<void> {
    const range = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MAX_MESSAGE_BYTES) {
      const bytes = await new Promise<Uint8Array>((resolve) => {
        this.#resolvePendingRead = resolve;
        this.#requestRange(offset, Math.min(MAX_MESSAGE_BYTES, end - offset));
      });
      range.set(bytes, offset - begin);
    }
    this.onDataRange(begin, range);
  }
}
