import type { Page } from 'playwright-core';

import type { PdfViewerEvent } from '@/domain/pdfViewerMessages';

import { accounts } from '../../seed/accounts';
import type { Scene } from '../Scene';

const SLOW_BYTES_PER_SECOND = 5_000;

async function waitForFirstPage(page: Page): Promise<void> {
  await page.frameLocator('iframe').locator('canvas').first().waitFor();
}

/** The seed has no locked or damaged file, so the viewer document reports one on request. */
async function sendViewerEvent(page: Page, event: PdfViewerEvent): Promise<void> {
  await page
    .frameLocator('iframe')
    .locator('body')
    .evaluate((_body, message) => parent.postMessage(message, '*'), JSON.stringify(event));
}

export const libraryScenes: Scene[] = [
  {
    name: 'library-empty',
    login: 'new',
    async run({ capture, waitForText }) {
      await waitForText('Nothing here yet');
      await capture('library-empty');
    },
  },
  // Sign-in stores the language, so the buyer's English scenes follow this one and restore it.
  {
    name: 'library-dark-korean',
    login: accounts.buyer,
    colorScheme: 'dark',
    language: 'ko',
    width: 320,
    async run({ page, capture, press }) {
      await press(/달빛 자장가/);
      await waitForFirstPage(page);
      await capture('library-viewer-dark-korean-320');
      await press('뒤로');
      await capture('library-dark-korean-320');
    },
  },
  {
    name: 'library-reading',
    login: accounts.buyer,
    async run({ page, capture, press, waitForText }) {
      await press(/Seoul after dark/);
      await waitForFirstPage(page);
      await capture('library-viewer');
      await sendViewerEvent(page, { type: 'password-requested', isRetry: true });
      await capture('library-viewer-password');
      await sendViewerEvent(page, { type: 'failed', reason: 'Sent by the screenshot scene.' });
      await capture('library-viewer-damaged');
      await press('Back');
      await capture('library');
      await press(/Jazz piano from zero/);
      await waitForText('2 files');
      await capture('library-files');
      await page.context().setOffline(true);
      await press(/Daily warm-up/);
      await waitForText('Not downloaded yet');
      await capture('library-viewer-offline');
    },
  },
  {
    name: 'library-downloading',
    login: accounts.buyer,
    async run({ page, capture, press, waitForText }) {
      await press(/Jazz piano from zero/);
      await waitForText('2 files');
      const session = await page.context().newCDPSession(page);
      await session.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: SLOW_BYTES_PER_SECOND,
        uploadThroughput: -1,
      });
      await press(/Jazz piano from zero\.pdf/);
      await waitForText(/ left$/);
      await capture('library-viewer-downloading');
    },
  },
];
