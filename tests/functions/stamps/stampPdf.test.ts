import { deflateSync } from 'node:zlib';

import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import { stampPdf } from '@/functions/src/stamps/stampPdf';
import { extractPdfText } from '@/tests/support/server/extractPdfText';
import { createPdf, createStreamObject, serializePdf } from '@/tests/support/webviews/createPdf';

const CONTENT = { buyerName: '김서연', orderId: 'A1B2', language: 'en' } as const;
const STAMP_TEXT = 'Purchased by 김서연 · Order A1B2';
const A4_BOX = '/MediaBox [0 0 595 842]';

/** Has one empty page for each item of `pageEntries`. */
function createEmptyPdf(pageEntries: string[], inheritedEntries = ''): Buffer {
  const kids = pageEntries.map((_, index) => `${index + 3} 0 R`).join(' ');
  return serializePdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageEntries.length} /Kids [${kids}] ${inheritedEntries} >>`,
    ...pageEntries.map((entries) => `<< /Type /Page /Parent 2 0 R ${entries} >>`),
  ]);
}

/** Has one object stream for each item of `megabyteCounts`, which is its inflated size. */
function createCompressedPdf(megabyteCounts: number[]): Buffer {
  const objects = megabyteCounts.map((megabyteCount) =>
    createStreamObject(
      '/Type /ObjStm /N 1 /First 5 /Filter /FlateDecode',
      deflateSync('99 0 null'.padEnd(megabyteCount * BYTES_PER_MEGABYTE)),
    ),
  );
  return createPdf([{ content: '' }], { objects });
}

async function readStampedPages(original: Buffer, overrides = {}) {
  return extractPdfText((await stampPdf(original, { ...CONTENT, ...overrides }))!);
}

/** Returns the position of the page's only text, rounded to points. */
async function measureStamp(original: Buffer, overrides = {}) {
  const { width, height, runs } = (await readStampedPages(original, overrides))[0]!;
  const [firstRun, lastRun] = [runs[0]!, runs.at(-1)!];
  return {
    isUpright: firstRun.isUpright,
    leftMargin: Math.round(firstRun.left),
    isCentered: Math.abs(firstRun.left - (width - lastRun.right)) < 1,
    bottomMargin: Math.round(height - firstRun.baseline),
  };
}

describe('the text', () => {
  test('is on every page', async () => {
    const pages = await readStampedPages(createEmptyPdf([A4_BOX, '/MediaBox [0 0 842 595]']));

    expect(pages.map(({ text }) => text)).toEqual([STAMP_TEXT, STAMP_TEXT]);
  });

  test("follows the page's own text", async () => {
    const original = createPdf([{ content: 'BT /F1 12 Tf 20 200 Td (Etude) Tj ET' }]);

    expect(await readStampedPages(original)).toMatchObject([{ text: `Etude${STAMP_TEXT}` }]);
  });

  test('is in Korean for a Korean buyer', async () => {
    const pages = await readStampedPages(createEmptyPdf([A4_BOX]), { language: 'ko' });

    expect(pages).toMatchObject([{ text: '구매자 김서연 · 주문 번호 A1B2' }]);
  });

  test.each([
    ['decomposed Hangul', '김서연'.normalize('NFD'), '김서연'],
    ['rare syllables', '똠뷁쀍', '똠뷁쀍'],
    ['Hanja, kana and accents', '金瑞娟 さくら Zoë', '金瑞娟 さくら Zoë'],
    ['emoji', '🎹 서연 👩‍🎤', '서연'],
    ['decorative letters', '𝓜𝓲𝓷', 'Min'],
    ['letters that the font lacks', 'Kim ไทย', 'Kim □□□'],
    ['line breaks and direction marks', 'Min\n\u202Ejun', 'Min jun'],
    ['PDF syntax', ') Tj (\\', ') Tj (\\'],
    ['100 characters', '가'.repeat(100), `${'가'.repeat(40)}…`],
  ])('has a name with %s', async (_name, buyerName, expectedName) => {
    const pages = await readStampedPages(createEmptyPdf([A4_BOX]), { buyerName });

    expect(pages).toMatchObject([{ text: `Purchased by ${expectedName} · Order A1B2` }]);
  });

  test('has only the order number if no character of the name can be drawn', async () => {
    const pages = await readStampedPages(createEmptyPdf([A4_BOX]), { buyerName: '🎹' });

    expect(pages).toMatchObject([{ text: 'Order A1B2' }]);
  });
});

describe('the position', () => {
  const IN_BOTTOM_MARGIN = { isUpright: true, isCentered: true, bottomMargin: 16 };

  test.each([
    ['upright', A4_BOX],
    ['rotated by 90°', `${A4_BOX} /Rotate 90`],
    ['rotated by 180°', `${A4_BOX} /Rotate 180`],
    ['rotated by -90°', `${A4_BOX} /Rotate -90`],
    ['cropped', '/MediaBox [0 0 900 1200] /CropBox [100 200 695 1042]'],
    ['cropped and rotated', '/MediaBox [0 0 900 1200] /CropBox [100 200 695 1042] /Rotate 270'],
    ['smaller than its crop box', `${A4_BOX} /CropBox [-100 -100 900 1200]`],
    ['defined from its top right corner', '/MediaBox [495 742 -100 -100]'],
  ])('is the bottom margin of a page that is %s', async (_name, entries) => {
    expect(await measureStamp(createEmptyPdf([entries]))).toMatchObject(IN_BOTTOM_MARGIN);
  });

  test('follows an inherited size and rotation', async () => {
    const original = createEmptyPdf([''], `${A4_BOX} /Rotate 90`);

    expect(await measureStamp(original)).toMatchObject(IN_BOTTOM_MARGIN);
  });

  test("ignores a transformation that the page's content leaves active", async () => {
    const original = createPdf([{ content: '0 2 -2 0 50 50 cm' }]);

    expect(await measureStamp(original)).toMatchObject({ ...IN_BOTTOM_MARGIN, bottomMargin: 12 });
  });

  test('scales with a large page', async () => {
    const original = createEmptyPdf(['/MediaBox [0 0 2380 3368]']);

    expect(await measureStamp(original)).toMatchObject({ bottomMargin: 64 });
  });

  test('keeps a long name inside a narrow page', async () => {
    const original = createEmptyPdf(['/MediaBox [0 0 200 300]']);

    const { leftMargin } = await measureStamp(original, { buyerName: '가'.repeat(100) });

    expect(leftMargin).toBeGreaterThan(0);
  });
});

test('the stamp adds less than 10 KB of a 6 MB font', async () => {
  const original = createEmptyPdf([A4_BOX]);

  const stamped = await stampPdf(original, CONTENT);

  expect(stamped!.length - original.length).toBeLessThan(10 * 1024);
});

test('a file with small object streams is stamped', async () => {
  expect(await readStampedPages(createCompressedPdf([1, 1]))).toMatchObject([{ text: STAMP_TEXT }]);
});

test.each([
  ['inflates to 17 MB in one object stream', createCompressedPdf([17])],
  ['inflates to 18 MB in two object streams', createCompressedPdf([9, 9])],
  ['is encrypted', createPdf([{ content: '' }], { password: 'waltz' })],
  ['restricts editing without a password', createPdf([{ content: '' }], { password: '' })],
  ['has no objects', Buffer.from('%PDF-1.7\nno objects')],
  ['has no pages', createEmptyPdf([])],
  ['has an invalid object', createPdf([{ content: '' }], { objects: ['<< /Key ] >>'] })],
])('a file that %s cannot be stamped', async (_name, original) => {
  expect(await stampPdf(original, CONTENT)).toBeNull();
});
