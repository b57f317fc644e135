import type { Page } from 'playwright-core';

import { createPdf } from '../support/webviews/createPdf';
import { openPdfViewer } from '../support/webviews/openPdfViewer';
import { measureDominantColor } from '../support/webviews/openViewer';
import { BLUE_PAGE } from '../support/webviews/samplePdfs';
import { setUpBrowser } from '../support/webviews/setUpBrowser';

const getBrowser = setUpBrowser();
const RED_PAGE = { content: '1 0 0 rg 0 0 200 300 re f' };
const pdf = createPdf([BLUE_PAGE, BLUE_PAGE, RED_PAGE, BLUE_PAGE, BLUE_PAGE]);

async function swipeHorizontally(page: Page, fromX: number, toX: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: fromX, y: 300 }],
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: [{ x: toX, y: 300 }],
  });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

describe('a jump', () => {
  test('shows the requested page', async () => {
    const viewer = await openPdfViewer(getBrowser(), pdf);
    await viewer.waitForEvent('page-changed');

    await viewer.postCommand({ type: 'go-to-page', pageNumber: 3 });

    await viewer.getCanvas(3).waitFor();
    expect(await measureDominantColor(viewer.page.getByRole('main'))).toEqual([255, 0, 0]);
  });

  test('past the end shows the last page', async () => {
    const viewer = await openPdfViewer(getBrowser(), pdf, 99);

    expect((await viewer.waitForEvent('page-changed')).pageNumber).toBe(5);
  });

  test('reports only its page when the pages have different sizes', async () => {
    const shortPages = Array.from({ length: 9 }, () => ({ ...BLUE_PAGE, height: 100 }));
    const viewer = await openPdfViewer(getBrowser(), createPdf([BLUE_PAGE, ...shortPages]), 9);

    await Promise.all([viewer.getCanvas(7).waitFor(), viewer.getCanvas(10).waitFor()]);

    const reports = viewer.events.filter((event) => event.type === 'page-changed');
    expect(reports.map(({ pageNumber }) => pageNumber)).toEqual([9]);
  });
});

describe('page-turn mode', () => {
  test('shows one whole page, also one that is taller than the screen', async () => {
    const tallPdf = createPdf([BLUE_PAGE, { ...RED_PAGE, height: 800 }, BLUE_PAGE]);
    const viewer = await openPdfViewer(getBrowser(), tallPdf, 2, 'page-turn');

    await viewer.getCanvas(2).waitFor();

    expect(await viewer.getCanvas(2).boundingBox()).toMatchObject({
      y: 0,
      width: 175,
      height: 700,
    });
    expect(await viewer.page.locator('canvas:visible').count()).toBe(1);
  });

  test('draws the next page before it is turned to', async () => {
    const viewer = await openPdfViewer(getBrowser(), pdf, 2, 'page-turn');

    await viewer.getCanvas(3).waitFor({ state: 'attached' });

    expect(await viewer.getCanvas(4).count()).toBe(0);
  });

  test.each<[string, (page: Page) => Promise<void>, number]>([
    ['a tap on the right', (page) => page.touchscreen.tap(300, 300), 4],
    ['a tap on the left', (page) => page.touchscreen.tap(50, 300), 2],
    ['a swipe to the left', (page) => swipeHorizontally(page, 200, 50), 4],
    ['a swipe to the right', (page) => swipeHorizontally(page, 200, 350), 2],
    ["a pedal's Page Down key", (page) => page.keyboard.press('PageDown'), 4],
  ])('%s turns the page', async (_name, turnPage, expectedNumber) => {
    const viewer = await openPdfViewer(getBrowser(), pdf, 3, 'page-turn');
    await viewer.getCanvas(3).waitFor();

    await turnPage(viewer.page);

    const event = await viewer.waitForEvent('page-changed', ({ pageNumber }) => pageNumber !== 3);
    expect(event.pageNumber).toBe(expectedNumber);
  });

  test('returns to scrolling at the same page', async () => {
    const viewer = await openPdfViewer(getBrowser(), pdf, 3, 'page-turn');
    await viewer.getCanvas(3).waitFor();

    await viewer.postCommand({ type: 'set-mode', mode: 'scroll' });

    expect((await viewer.getCanvas(3).boundingBox())?.y).toBeCloseTo(0, -1);
  });
});
