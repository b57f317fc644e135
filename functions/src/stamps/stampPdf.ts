import { ParseSpeeds, PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import * as logger from 'firebase-functions/logger';

import { assertObjectStreamsFit } from './assertObjectStreamsFit';
import { createStampPage } from './createStampPage';
import type { StampContent } from './formatStampText';
import { getStampPlacement } from './getStampPlacement';

/** The number of PDF objects that are processed before other requests get the event loop. */
const OBJECTS_PER_TICK = ParseSpeeds.Medium;

async function drawOnEveryPage(original: Uint8Array, stampPage: PDFPage): Promise<Uint8Array> {
  await assertObjectStreamsFit(original);
  // `load` rejects an encrypted file. A file with an invalid object could be saved incompletely.
  const document = await PDFDocument.load(original, {
    parseSpeed: OBJECTS_PER_TICK,
    throwOnInvalidObject: true,
    updateMetadata: false,
  });
  if (document.getPageCount() === 0) throw new Error('The document has no pages.');

  const stamp = await document.embedPage(stampPage);
  for (const page of document.getPages()) {
    page.drawPage(stamp, getStampPlacement(page, stamp.width));
  }
  return document.save({ objectsPerTick: OBJECTS_PER_TICK });
}

/** Returns `null` if `original` is encrypted, cannot be parsed, or would exhaust the memory. */
export async function stampPdf(
  original: Uint8Array,
  content: StampContent,
): Promise<Uint8Array | null> {
  // This is outside the `try`, so that no buyer's name or missing font yields an unstamped file.
  const stampPage = await createStampPage(content);
  try {
    return await drawOnEveryPage(original, stampPage);
  } catch (error) {
    logger.warn(`A file of order ${content.orderId} cannot be stamped.`, error);
    return null;
  }
}
