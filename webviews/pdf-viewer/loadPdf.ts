import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDataRangeTransport,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { EmbeddedDataFactory, readEmbeddedFile } from './embeddedFiles';

/** pdf.js reads one chunk for each page object before it shows page 1, so the chunks are small. */
const RANGE_CHUNK_BYTES = 1024;

export function loadPdf(
  range: PDFDataRangeTransport,
  onWorkerError: (message: string) => void,
): PDFDocumentLoadingTask {
  // A classic worker, because a module worker cannot start from a Blob URL of a file: document.
  const workerScript = new Blob([readEmbeddedFile('pdf.worker.js')], { type: 'text/javascript' });
  const worker = new Worker(URL.createObjectURL(workerScript));
  // pdf.js would wait forever for a worker that fails to start.
  worker.addEventListener('error', ({ message }) => onWorkerError(`Worker error: ${message}`));
  GlobalWorkerOptions.workerPort = worker;

  return getDocument({
    range,
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    BinaryDataFactory: EmbeddedDataFactory,
    useWorkerFetch: false,
    isEvalSupported: false,
    // Android has no Helvetica or Times, so the embedded standard fonts are used everywhere.
    useSystemFonts: false,
  });
}
