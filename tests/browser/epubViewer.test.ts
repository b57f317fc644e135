import { openEpubViewer } from '../support/webviews/openEpubViewer';
import { measureDominantColor, measureMeanColor } from '../support/webviews/openViewer';
import {
  createBook,
  createEpub2Book,
  createFixedLayoutBook,
  createPageBook,
  createParagraphs,
  createRedPng,
} from '../support/webviews/sampleEpubs';
import { setUpBrowser } from '../support/webviews/setUpBrowser';

const getBrowser = setUpBrowser();
const longBook = createBook([createParagraphs(60), createParagraphs(60)]);

describe('rendering', () => {
  test.each([
    ['XHTML', '<p>악보 읽기</p>'],
    ['markup that is not well-formed XML', '<script/><p>악보&nbsp;읽기<br>'],
  ])('draws Korean text from %s', async (_name, bodyHtml) => {
    const { page } = await openEpubViewer(getBrowser(), createBook([bodyHtml]));

    const [meanRed] = await measureMeanColor(page.getByText('악보 읽기'));

    expect(meanRed).toBeLessThan(252);
  });

  test.each([
    ['an img element', '<img src="../Images/%EC%95%85%EB%B3%B4.PNG"/>', 'img[src]'],
    [
      'an SVG cover',
      '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" viewBox="0 0 3 2"><image width="3" height="2" xlink:href="../images/악보.png"/></svg>',
      'image[href]',
    ],
  ])('draws %s whose file name is in NFD', async (_name, bodyHtml, selector) => {
    const book = createBook([bodyHtml], {
      ['images/악보.png'.normalize('NFD')]: await createRedPng(),
    });
    const { page } = await openEpubViewer(getBrowser(), book);

    expect(await measureDominantColor(page.locator(selector))).toEqual([255, 0, 0]);
  });

  test("applies the book's stylesheets, with their imports and images", async () => {
    const book = createPageBook('<link rel="stylesheet" href="css/main.css"/>', '<div/>', {
      'book/css/main.css': '@import url("box.css"); body > div { height: 100px }',
      'book/css/box.css': '@import "main.css"; div { background: url(../red.png) }',
      'book/red.png': await createRedPng(),
    });
    const { page } = await openEpubViewer(getBrowser(), book);

    expect(await measureDominantColor(page.locator('div'))).toEqual([255, 0, 0]);
  });

  test('applies the rule after an import whose URL has a semicolon', async () => {
    const css = '@import url("fonts?weights=400;700"); div { height: 99px; background: red }';
    const book = createPageBook(`<style>${css}</style>`, '<div/>');
    const { page } = await openEpubViewer(getBrowser(), book);

    expect(await measureDominantColor(page.locator('div'))).toEqual([255, 0, 0]);
  });

  test('draws an SVG glyph that is placed by reference', async () => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" viewBox="0 0 3 2">
      <defs><rect id="note" width="3" height="2" fill="red"/></defs><use xlink:href="#note"/></svg>`;
    const { page } = await openEpubViewer(getBrowser(), createBook([svg]));

    expect(await measureDominantColor(page.locator('svg'))).toEqual([255, 0, 0]);
  });

  test('fits a fixed-layout page to the screen', async () => {
    const { page } = await openEpubViewer(getBrowser(), createFixedLayoutBook());

    expect(await page.locator('#box').boundingBox()).toMatchObject({ x: 195, width: 195 });
  });

  test('scales text whose size the book sets in points', async () => {
    const book = createPageBook('<style>p { font-size: 12pt }</style>', '<p>Text</p>');
    const { page } = await openEpubViewer(getBrowser(), book, { textScale: 2 });

    const fontSize = await page
      .getByText('Text')
      .evaluate((text) => getComputedStyle(text).fontSize);

    expect(fontSize).toBe('34px');
  });

  test("replaces the book's black text in dark mode", async () => {
    const book = createPageBook('<style>p { color: black !important }</style>', '<p>Text</p>');
    const { page } = await openEpubViewer(getBrowser(), book, { isDark: true });

    const color = await page.getByText('Text').evaluate((text) => getComputedStyle(text).color);

    expect(color).toBe('rgb(249, 250, 251)');
  });
});

describe('navigation', () => {
  test.each([
    [
      'EPUB 3',
      longBook,
      [
        { title: 'Chapter 1', depth: 0 },
        { title: 'Chapter 2', depth: 0 },
      ],
    ],
    [
      'EPUB 2',
      createEpub2Book(),
      [
        { title: '머리말', depth: 0 },
        { title: '연습', depth: 0 },
        { title: '왼손', depth: 1 },
      ],
    ],
  ])('lists the contents of an %s book', async (_name, book, expectedEntries) => {
    const viewer = await openEpubViewer(getBrowser(), book);

    expect((await viewer.waitForEvent('contents-loaded')).entries).toEqual(expectedEntries);
  });

  test('an entry of the contents leads to its section', async () => {
    const viewer = await openEpubViewer(getBrowser(), createEpub2Book());
    await viewer.waitForLocation();

    await viewer.postCommand({ type: 'go-to-entry', entryIndex: 2 });

    await viewer.waitForLocation(({ entryIndex }) => entryIndex === 2);
    expect(await viewer.getTopParagraphId()).toBe('p20');
  });

  test('an internal link leads to its target in another chapter', async () => {
    const book = createBook(['<a href="chapter-1.xhtml#p30">Note</a>', createParagraphs(60)]);
    const viewer = await openEpubViewer(getBrowser(), book);

    await viewer.page.getByRole('link', { name: 'Note' }).tap();

    await viewer.waitForLocation(({ chapterIndex }) => chapterIndex === 1);
    expect(await viewer.getTopParagraphId()).toBe('p30');
  });

  test('the button at the end of a chapter opens the next one at its top', async () => {
    const viewer = await openEpubViewer(getBrowser(), longBook);

    await viewer.page.getByRole('button', { name: 'Next chapter' }).tap();

    await viewer.page.getByRole('heading', { name: 'Chapter 2' }).waitFor();
    expect(await viewer.getTopParagraphId()).toBe('p0');
  });
});

describe('the position', () => {
  test('restores the same paragraph at another text size', async () => {
    const first = await openEpubViewer(getBrowser(), longBook, { position: 0.5 });
    await first.page.locator('#p40').evaluate((paragraph) => paragraph.scrollIntoView());
    const { position } = await first.waitForLocation((location) => location.position > 0.6);

    const second = await openEpubViewer(getBrowser(), longBook, { position, textScale: 1.5 });

    expect((await second.waitForLocation()).position).toBe(position);
    expect(await second.getTopParagraphId()).toBe('p40');
  });

  test('stays at its paragraph when the text size changes', async () => {
    const viewer = await openEpubViewer(getBrowser(), longBook, { position: 0.253 });
    await viewer.waitForLocation();
    const paragraphId = await viewer.getTopParagraphId();

    await viewer.setAppearance({ textScale: 2 });

    expect([paragraphId, await viewer.getTopParagraphId()]).toEqual(['p30', 'p30']);
  });

  test('stays at its paragraph when an image above it loads', async () => {
    const book = createBook([`<img src="red.png"/>${createParagraphs(20)}`], {
      'book/red.png': await createRedPng(),
    });
    const viewer = await openEpubViewer(getBrowser(), book, { position: 0.2 });

    await viewer.page.waitForFunction(() => document.images[0]?.naturalWidth);
    await viewer.page.screenshot({ scale: 'css' });

    // The position is in the first line of the paragraph.
    expect((await viewer.page.locator('#p3').boundingBox())?.y).toBeCloseTo(0, -1);
  });

  test('is 1 at the end of the last chapter', async () => {
    const viewer = await openEpubViewer(getBrowser(), longBook, { position: 0.5 });
    await viewer.waitForLocation();

    await viewer.page.evaluate(() => scrollTo(0, document.documentElement.scrollHeight));

    expect((await viewer.waitForLocation(({ position }) => position > 0.6)).position).toBe(1);
  });
});
