import { readFile } from 'node:fs/promises';

import fontkit from '@cantoo/fontkit';
import { grayscale, PDFDocument, type PDFPage } from '@cantoo/pdf-lib';

import { formatStampText, type StampContent } from './formatStampText';

const FONT_PATH =
  require.resolve('@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf');

// All lengths are in points, for an A4 page.
const FONT_SIZE = 8;
const HEIGHT = 12;
const BASELINE = 3;
const SIDE_PADDING = 4;

/** Returns the stamp as the only page of a new document, which has a subset of the font. */
export async function createStampPage(content: StampContent): Promise<PDFPage> {
  const document = await PDFDocument.create();
  // The two packages' types differ only in whether a font's OS/2 table can be `null`.
  document.registerFontkit(fontkit as Parameters<PDFDocument['registerFontkit']>[0]);
  const font = await document.embedFont(await readFile(FONT_PATH), { subset: true });
  const text = formatStampText(content, new Set(font.getCharacterSet()));
  const width = font.widthOfTextAtSize(text, FONT_SIZE) + 2 * SIDE_PADDING;

  const page = document.addPage([width, HEIGHT]);
  // The background keeps the text legible on a dark page or a photograph.
  page.drawRectangle({ width, height: HEIGHT, color: grayscale(1), opacity: 0.9 });
  page.drawText(text, {
    x: SIDE_PADDING,
    y: BASELINE,
    font,
    size: FONT_SIZE,
    color: grayscale(0.25),
  });
  // Writes the font subset, which must exist before another document copies the page.
  await document.flush();
  return page;
}
