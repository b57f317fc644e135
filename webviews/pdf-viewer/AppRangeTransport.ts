import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { AppFile } from '../shared/AppFile';

export class AppRangeTransport extends PDFDataRangeTransport {
  readonly #file: AppFile;
  readonly #onError: (error: unknown) => void;

  constructor(file: AppFile, onError: (error: unknown) => void) {
    super(file.totalBytes, null);
    this.#file = file;
    this.#onError = onError;
  }

  override requestDataRange(begin: number, end: number): void {
    this.#file.readRange(begin, end).then((bytes) => this.onDataRange(begin, bytes), this.#onError);
  }
}
