import type { Browser, Locator } from 'playwright-core';
import sharp from 'sharp';

import type { ProvideRangeCommand, ViewerEvent } from '@/domain/viewerMessages';

import { openDocument } from './openDocument';

/** Returns the mean red, green and blue of an element as it appears on the screen. */
export async function measureMeanColor(locator: Locator): Promise<number[]> {
  const { channels } = await sharp(await locator.screenshot({ scale: 'css' })).stats();
  return channels.slice(0, 3).map(({ mean }) => mean);
}

/** Rounds each channel of the mean colour to 0 or 255. */
export async function measureDominantColor(locator: Locator): Promise<number[]> {
  return (await measureMeanColor(locator)).map((mean) => Math.round(mean / 255) * 255);
}

/** Opens a viewer document, and answers its reads from `file`. */
export async function openViewer<Command, Event extends { type: string }>(
  browser: Browser,
  name: 'pdf-viewer' | 'epub-viewer',
  file: Buffer,
) {
  let readBytes = 0;
  const viewer = await openDocument<Command | ProvideRangeCommand, Event>(
    browser,
    name,
    (anyEvent) => {
      const event = anyEvent as ViewerEvent;
      if (event.type !== 'range-requested') return undefined;
      readBytes += event.length;
      const base64 = file.toString('base64', event.offset, event.offset + event.length);
      return { type: 'provide-range', base64 };
    },
  );
  return { ...viewer, countReadBytes: () => readBytes };
}
