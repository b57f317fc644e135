import { createPdf, createStreamObject } from '../support/webviews/createPdf';
import { openPdfViewer } from '../support/webviews/openPdfViewer';
import {
  BLUE_PAGE,
  createBlackJbig2Pdf,
  createKoreanPdf,
  createRedJpeg2000Pdf,
} from '../support/webviews/samplePdfs';
import { setUpBrowser } from '../support/webviews/setUpBrowser';

const getBrowser = setUpBrowser();
const BLUE = [0, 0, 255];

function createBluePdf(pageCount: number): Buffer {
  return createPdf(Array.from({ length: pageCount }, () => BLUE_PAGE));
}

describe('rendering', () => {
  test.each([
    ['vector graphics', createBluePdf(1), BLUE],
    ['a JBIG2 scan', createBlackJbig2Pdf(), [0, 0, 0]],
    ['a JPEG 2000 scan', createRedJpeg2000Pdf(), [255, 0, 0]],
  ])('draws %s', async (_name, pdf, expectedColor) => {
    const viewer = await openPdfViewer(getBrowser(), pdf);

    expect(await viewer.getDominantColor(1)).toEqual(expectedColor);
  });

  test.each([
    ['Score', createPdf([{ content: 'BT /F1 70 Tf 5 150 Td (Score) Tj ET' }])],
    ['악보', createKoreanPdf()],
  ])('draws and exposes the text %s, whose font is not embedded', async (text, pdf) => {
    const viewer = await openPdfViewer(getBrowser(), pdf);

    await viewer.getCanvas(1).filter({ hasText: text }).waitFor();
    const [meanRed] = await viewer.getMeanColor(1);
    expect(meanRed).toBeLessThan(252);
  });

  test('gives the canvas one pixel for each device pixel', async () => {
    const viewer = await openPdfViewer(getBrowser(), createBluePdf(1));

    const pixelRatio = await viewer
      .getCanvas(1)
      .evaluate((canvas: HTMLCanvasElement) => canvas.width / canvas.clientWidth);

    expect(pixelRatio).toBeCloseTo(3, 1);
  });
});

describe('a long document', () => {
  test('opens at the requested page', async () => {
    const viewer = await openPdfViewer(getBrowser(), createBluePdf(1_000), 500);

    expect(await viewer.waitForEvent('page-changed')).toMatchObject({
      pageNumber: 500,
      pageCount: 1_000,
    });
  });

  test('reports the last page after a scroll to the end', async () => {
    const viewer = await openPdfViewer(getBrowser(), createBluePdf(20));
    await viewer.getCanvas(1).waitFor();

    await viewer.page.getByRole('main').evaluate((main) => main.scrollTo(0, main.scrollHeight));

    const event = await viewer.waitForEvent('page-changed', ({ pageNumber }) => pageNumber > 2);
    expect(event.pageNumber).toBe(20);
  });

  test('keeps a canvas only for the pages near the viewport', async () => {
    const viewer = await openPdfViewer(getBrowser(), createBluePdf(1_000));
    await viewer.getCanvas(1).waitFor();

    await viewer.page.locator('[data-page-number="500"]').scrollIntoViewIfNeeded();
    await viewer.getCanvas(500).waitFor();

    expect(await viewer.getCanvas(1).count()).toBe(0);
    expect(await viewer.page.locator('canvas').count()).toBeLessThanOrEqual(4);
  });
});

describe('a large file', () => {
  test('shows page 1 of 20 MB after reading less than 1 MB', async () => {
    const objects = [createStreamObject('', Buffer.alloc(20 * 1024 ** 2))];
    const viewer = await openPdfViewer(getBrowser(), createPdf([BLUE_PAGE], { objects }));

    await viewer.getCanvas(1).waitFor();

    expect(viewer.countReadBytes()).toBeLessThan(1024 ** 2);
  });

  test('draws a page whose content needs several messages', async () => {
    const pdf = createPdf([{ content: `${' '.repeat(3 * 1024 ** 2)}${BLUE_PAGE.content}` }]);
    const viewer = await openPdfViewer(getBrowser(), pdf);

    expect(await viewer.getDominantColor(1)).toEqual(BLUE);
  });
});

describe('zoom', () => {
  test('a pinch to twice the distance doubles the width of the page', async () => {
    const viewer = await openPdfViewer(getBrowser(), createBluePdf(1));
    const before = await viewer.getCanvas(1).boundingBox();
    const session = await viewer.page.context().newCDPSession(viewer.page);
    const getTouchPoints = (distance: number) =>
      [-1, 1].map((side) => ({ x: 195 + (side * distance) / 2, y: 300 }));

    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: getTouchPoints(100),
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(200),
    });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    const after = await viewer.getCanvas(1).boundingBox();
    expect(after!.width / before!.width).toBeCloseTo(2, 1);
  });

  test('the zoom command redraws the page at the larger size', async () => {
    const viewer = await openPdfViewer(getBrowser(), createBluePdf(1));
    const initialWidth = await viewer.getCanvas(1).getAttribute('width');

    await viewer.postCommand({ type: 'zoom', direction: 'in' });

    const redrawnCanvas = viewer.page.locator(`canvas:not([width="${initialWidth}"])`);
    const width = await redrawnCanvas.getAttribute('width');
    expect(Number(width) / Number(initialWidth)).toBeCloseTo(1.5, 1);
  });
});

describe('a password-protected file', () => {
  const pdf = createPdf([BLUE_PAGE], { password: '아리랑' });

  test('opens with its password', async () => {
    const viewer = await openPdfViewer(getBrowser(), pdf);
    await viewer.waitForEvent('password-requested');

    await viewer.postCommand({ type: 'submit-password', password: '아리랑' });

    expect(await viewer.getDominantColor(1)).toEqual(BLUE);
  });

  test('asks again after a wrong password', async () => {
    const viewer = await openPdfViewer(getBrowser(), pdf);
    const firstRequest = await viewer.waitForEvent('password-requested');

    await viewer.postCommand({ type: 'submit-password', password: 'wrong' });

    const request = await viewer.waitForEvent(
      'password-requested',
      (event) => event !== firstRequest,
    );
    expect([firstRequest.isRetry, request.isRetry]).toEqual([false, true]);
  });
});

test('reports a damaged file', async () => {
  const viewer = await openPdfViewer(getBrowser(), Buffer.from('%PDF-1.7\nno objects'));

  expect((await viewer.waitForEvent('failed')).reason).toContain('Invalid PDF');
});

test('the Content-Security-Policy blocks a request', async () => {
  const { page } = await openPdfViewer(getBrowser(), createBluePdf(1));

  const violatedDirective = await page.evaluate(
    () =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        fetch('data:,content').then(() => resolve(null), console.error);
      }),
  );

  expect(violatedDirective).toBe('connect-src');
});
