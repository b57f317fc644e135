import { PageSizes, PDFDocument, StandardFonts, type PDFFont, type PDFPage } from 'pdf-lib';

import { composeMeasure } from './composeMeasure';
import { drawLine, drawNotes, drawStaff, type ScorePage, STAFF_HEIGHT } from './drawStaff';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const [LEFT, RIGHT] = [50, PAGE_WIDTH - 50];
const CLEF_WIDTH = 44;
const STAFF_DISTANCE = 64;
export const SYSTEM_DISTANCE = 132;
const SYSTEMS_PER_PAGE = 5;
const MEASURES_PER_SYSTEM = 4;
const MEASURE_WIDTH = (RIGHT - LEFT - CLEF_WIDTH) / MEASURES_PER_SYSTEM;

/** The standard PDF fonts have no Hangul, so both strings must be in Latin script. */
interface Score {
  title: string;
  composer: string;
  pageCount: number;
}

interface System {
  index: number;
  trebleBottom: number;
  variation: number;
  font?: PDFFont;
}

export function drawSystem(page: ScorePage, { index, trebleBottom, variation, font }: System) {
  const bassBottom = trebleBottom - STAFF_DISTANCE;
  const top = trebleBottom + STAFF_HEIGHT;
  drawStaff(page, 'treble', { left: LEFT, right: RIGHT, bottom: trebleBottom });
  drawStaff(page, 'bass', { left: LEFT, right: RIGHT, bottom: bassBottom });
  drawLine(page, [LEFT, bassBottom], [LEFT, top], 1.6);
  if (index === 0) {
    for (const y of [trebleBottom, bassBottom].flatMap((bottom) => [bottom, bottom + 13])) {
      page.drawText('4', { x: LEFT + 31, y: y + 0.5, size: 18, font });
    }
  }

  for (let column = 0; column < MEASURES_PER_SYSTEM; column += 1) {
    const measure = composeMeasure(index * MEASURES_PER_SYSTEM + column, variation);
    const start = LEFT + CLEF_WIDTH + column * MEASURE_WIDTH;
    const layout = { left: start + 13, beatWidth: (MEASURE_WIDTH - 16) / 4 };
    page.drawText(measure.chordName, { x: start + 8, y: top + 13, size: 10, font });
    drawNotes(page, measure.trebleNotes, { ...layout, bottom: trebleBottom });
    drawNotes(page, measure.bassNotes, { ...layout, bottom: bassBottom });
    drawLine(page, [start + MEASURE_WIDTH, bassBottom], [start + MEASURE_WIDTH, top], 0.8);
  }
}

function drawCenteredText(page: PDFPage, text: string, y: number, font: PDFFont, size: number) {
  page.drawText(text, { x: (PAGE_WIDTH - font.widthOfTextAtSize(text, size)) / 2, y, font, size });
}

export async function createScorePdf({ title, composer, pageCount }: Score): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  document.setTitle(title);
  const boldFont = await document.embedFont(StandardFonts.TimesRomanBold);
  const italicFont = await document.embedFont(StandardFonts.TimesRomanItalic);

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = document.addPage(PageSizes.A4);
    if (pageIndex === 0) {
      drawCenteredText(page, title, PAGE_HEIGHT - 72, boldFont, 26);
      drawCenteredText(page, `Music by ${composer}`, PAGE_HEIGHT - 94, italicFont, 12);
    }
    const firstBottom = PAGE_HEIGHT - (pageIndex === 0 ? 170 : 135);
    for (let row = 0; row < SYSTEMS_PER_PAGE; row += 1) {
      drawSystem(page, {
        font: boldFont,
        index: pageIndex * SYSTEMS_PER_PAGE + row,
        trebleBottom: firstBottom - row * SYSTEM_DISTANCE,
        variation: title.length,
      });
    }
    drawCenteredText(page, `${title}  ·  ${pageIndex + 1}`, 34, italicFont, 10);
  }
  return document.save();
}
