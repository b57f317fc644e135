import type { Browser } from 'playwright-core';

import type { PdfViewerCommand, PdfViewerEvent, PdfViewMode } from '@/domain/pdfViewerMessages';

import { measureDominantColor, measureMeanColor, openViewer } from './openViewer';

export async function openPdfViewer(
  browser: Browser,
  pdf: Buffer,
  pageNumber = 1,
  mode: PdfViewMode = 'scroll',
) {
  const viewer = await openViewer<PdfViewerCommand, PdfViewerEvent>(browser, 'pdf-viewer', pdf);
  await viewer.postCommand({ type: 'open', totalBytes: pdf.length, pageNumber, mode });

  const getCanvas = (number: number) =>
    viewer.page.locator(`[data-page-number="${number}"] canvas`);

  return {
    ...viewer,
    getCanvas,
    getMeanColor: (number: number) => measureMeanColor(getCanvas(number)),
    getDominantColor: (number: number) => measureDominantColor(getCanvas(number)),
  };
}
