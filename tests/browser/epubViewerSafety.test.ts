import { openEpubViewer } from '../support/webviews/openEpubViewer';
import {
  createBook,
  createEncryptedBook,
  createPageBook,
  createParagraphs,
  understateEntrySize,
} from '../support/webviews/sampleEpubs';
import { setUpBrowser } from '../support/webviews/setUpBrowser';

const getBrowser = setUpBrowser();
/** The top-level domain is reserved, and the test browser is offline. */
const REMOTE_URL = 'https://remote.invalid';
const MEGABYTE = 1024 ** 2;

test("a book's scripts do not run", async () => {
  const script = "document.title = 'changed'";
  const body = `<script>${script}</script><p onclick="${script}">Text</p><a href="javascript:${script}">Link</a>
    <svg xmlns="http://www.w3.org/2000/svg" onload="${script}"><script>${script}</script></svg>`;
  const { page } = await openEpubViewer(
    getBrowser(),
    createPageBook(`<script>${script}</script>`, body),
  );

  await page.getByText('Text').tap();
  await page.getByText('Link').tap();

  expect(await page.title()).toBe('');
});

test('a book that names remote content makes no request', async () => {
  const head = `<meta http-equiv="refresh" content="0; url=${REMOTE_URL}"/><base href="${REMOTE_URL}"/>
    <link rel="stylesheet" href="${REMOTE_URL}/a.css"/><link rel="prefetch" href="${REMOTE_URL}/b"/>
    <style>@import "${REMOTE_URL}/c.css"; @font-face { font-family: a; src: url(${REMOTE_URL}/d.ttf) }
    p { font-family: a; background: url('${REMOTE_URL}/e.png') }</style>`;
  const body = `<img src="${REMOTE_URL}/f.png" srcset="${REMOTE_URL}/g.png 2x"/><iframe src="${REMOTE_URL}"/>
    <video src="${REMOTE_URL}/h.mp4" poster="${REMOTE_URL}/i.png"/><object data="${REMOTE_URL}"/>
    <p style="border-image: url(${REMOTE_URL}/j.png)">Text</p>`;
  const { page, requestedUrls } = await openEpubViewer(getBrowser(), createPageBook(head, body));

  await page.getByText('Text').screenshot();

  expect(requestedUrls).toEqual([]);
});

test('MathML and SVG elements keep no address outside the chapter', async () => {
  const body = `<math xmlns="http://www.w3.org/1998/Math/MathML"><mi href="/other.html">x</mi></math>
    <svg xmlns="http://www.w3.org/2000/svg"><use href="other.svg#a"/></svg>`;
  const { page } = await openEpubViewer(getBrowser(), createBook([body]));

  const addresses = [page.locator('mi'), page.locator('use')].map((element) =>
    element.getAttribute('href'),
  );

  expect(await Promise.all(addresses)).toEqual([null, null]);
});

test('a chapter with 10,000 unterminated imports opens', async () => {
  const book = createPageBook(`<style>${'@import a '.repeat(10_000)}</style>`, '<p>Text</p>');
  const { page } = await openEpubViewer(getBrowser(), book);

  expect(await page.locator('body p').textContent()).toBe('Text');
});

test('a chapter whose stylesheets inflate to 10 MB together is not shown', async () => {
  const stylesheet = Buffer.alloc(5 * MEGABYTE, ' ');
  const files = { 'book/a.css': stylesheet, 'book/b.css': stylesheet };
  const book = createPageBook('<style>@import "a.css"; @import "b.css";</style>', '', files);
  const viewer = await openEpubViewer(getBrowser(), book);

  expect((await viewer.waitForEvent('page-failed')).reason).toContain('the maximum is 8388608');
});

test('a tap on an external link passes it to the app instead of opening it', async () => {
  const viewer = await openEpubViewer(
    getBrowser(),
    createBook([`<a href="${REMOTE_URL}/a">Link</a>`]),
  );

  await viewer.page.getByRole('link').tap();

  expect((await viewer.waitForEvent('link-pressed')).url).toBe(`${REMOTE_URL}/a`);
  expect(viewer.requestedUrls).toEqual([]);
});

test('the first page of a 20 MB book needs less than 1 MB of it', async () => {
  const files = { 'book/large.png': Buffer.alloc(20 * MEGABYTE) };
  const book = createBook([`${createParagraphs(60)}<img src="large.png"/>`], files, 0);
  const viewer = await openEpubViewer(getBrowser(), book);

  await viewer.page.locator('#p0').screenshot();

  expect(viewer.countReadBytes()).toBeLessThan(MEGABYTE);
});

test.each([
  ['that is truncated', createBook(['']).subarray(0, 500), 'End of central directory not found'],
  [
    'without a package',
    createBook([''], { 'book/package.opf': null }),
    'no entry book/package.opf',
  ],
  ['without a chapter', createBook([''], { 'book/chapter-0.xhtml': null }), 'names no entry'],
])('a book %s is reported as damaged', async (_name, book, expectedReason) => {
  const viewer = await openEpubViewer(getBrowser(), book);

  expect((await viewer.waitForEvent('failed')).reason).toContain(expectedReason);
});

test('a book with DRM is refused', async () => {
  const book = createEncryptedBook('http://www.w3.org/2001/04/xmlenc#aes128-cbc');
  const viewer = await openEpubViewer(getBrowser(), book);

  expect((await viewer.waitForEvent('refused')).cause).toBe('protected');
});

test('a book whose contents inflate to 9 MB is refused', async () => {
  const book = createBook([''], { 'book/contents.xhtml': Buffer.alloc(9 * MEGABYTE, ' ') });
  const viewer = await openEpubViewer(getBrowser(), book);

  expect((await viewer.waitForEvent('refused')).cause).toBe('too-large');
});

test('a book with only an obfuscated font opens', async () => {
  const book = createEncryptedBook('http://www.idpf.org/2008/embedding');
  const { page } = await openEpubViewer(getBrowser(), book);

  expect(await page.getByText('Text').textContent()).toBe('Text');
});

describe('a chapter that inflates to 9 MB', () => {
  const createLargeBook = () =>
    createBook(['', ''], { 'book/chapter-0.xhtml': Buffer.alloc(9 * MEGABYTE, ' ') });

  test.each([
    ['declares it', createLargeBook(), 'the maximum is 8388608'],
    [
      'declares 100 bytes',
      understateEntrySize(createLargeBook(), 9 * MEGABYTE),
      'Invalid uncompressed size',
    ],
  ])('and %s is not read', async (_name, book, expectedReason) => {
    const viewer = await openEpubViewer(getBrowser(), book);

    await viewer.page.getByText('This chapter is damaged.').waitFor();

    expect((await viewer.waitForEvent('page-failed')).reason).toContain(expectedReason);
  });

  test('leaves the next chapter readable', async () => {
    const { page } = await openEpubViewer(getBrowser(), createLargeBook());

    await page.getByRole('button', { name: 'Next chapter' }).tap();

    expect(await page.getByRole('heading').textContent()).toBe('Chapter 2');
  });
});
