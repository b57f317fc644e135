import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDataRangeTransport,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { EmbeddedDataFactory, readEmbeddedFile } from './embeddedFiles';

export function loadPdf(range: PDFDataRangeTransport): PDFDocumentLoadingTask {
  // A classic worker, because a module worker cannot start from a Blob URL of a file: document.
  const workerScript = new Blob([readEmbeddedFile('pdf.worker.js')], { type: 'text/javascript' });
  GlobalWorkerOptions.workerPort = new Worker(URL.createObjectURL(workerScript));

  return getDocument({
    range,
    disableAutoFetch: true,
    disableStream: true,
    BinaryDataFactory: EmbeddedDataFactory,
    useWorkerFetch: false,
    isEvalSupported: false,
    // Android has no Helvetica or Times, so the embedded standard fonts are used everywhere.
    useSystemFonts: false,
  });
}
