import type { Browser } from 'playwright-core';
import sharp from 'sharp';

import type { PdfViewerCommand, PdfViewerEvent } from '@/domain/pdfViewerMessages';

import { openDocument } from './openDocument';

export async function openPdfViewer(browser: Browser, pdf: Buffer, pageNumber = 1) {
  const viewer = await openDocument<PdfViewerCommand, PdfViewerEvent>(
    browser,
    'pdf-viewer',
    (event) => {
      if (event.type !== 'range-requested') return undefined;
      const base64 = pdf.toString('base64', event.offset, event.offset + event.length);
      return { type: 'provide-range', base64 };
    },
  );
  await viewer.postCommand({ type: 'open', totalBytes: pdf.length, pageNumber });

  const getCanvas = (number: number) =>
    viewer.page.locator(`[data-page-number="${number}"] canvas`);

  /** Returns the mean red, green and blue of the page as it appears on the screen. */
  async function getMeanColor(number: number): Promise<number[]> {
    const { channels } = await sharp(await getCanvas(number).screenshot({ scale: 'css' })).stats();
    return channels.slice(0, 3).map(({ mean }) => mean);
  }

  /** Rounds each channel of the mean colour to 0 or 255. */
  async function getDominantColor(number: number): Promise<number[]> {
    return (await getMeanColor(number)).map((mean) => Math.round(mean / 255) * 255);
  }

  return { ...viewer, getCanvas, getMeanColor, getDominantColor };
}
