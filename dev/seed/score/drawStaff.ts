import { degrees, grayscale, LineCapStyle, type PDFPage } from 'pdf-lib';

import type { Note } from './composeMeasure';

export type ScorePage = Pick<PDFPage, 'drawEllipse' | 'drawLine' | 'drawSvgPath' | 'drawText'>;

const INK = grayscale(0.08);
const LINE_GAP = 6.5;
const STEM_LENGTH = 22;
const MIDDLE_LINE_PITCH = 4;
export const STAFF_HEIGHT = 4 * LINE_GAP;

/** Stroked paths whose origin is on the staff's top line. */
const CLEF_PATHS = {
  treble:
    'M9 22C4 20 6 13 11 13.5C18 14 18 26 9 26C0 26 -2 16 5 9.5C11 4 14 0 12 -8C7 -5 6.5 1 8 8L12 30C13 37 5 37 5 32',
  bass: 'M3 7.5C-1 2 7 -2 11 2C16 9 9 17 1 21M17.5 3.2v.1M17.5 9.8v.1',
};

export function drawLine(
  page: ScorePage,
  from: [number, number],
  to: [number, number],
  thickness = 0.5,
) {
  const [start, end] = [
    { x: from[0], y: from[1] },
    { x: to[0], y: to[1] },
  ];
  page.drawLine({ start, end, thickness, color: INK });
}

export function drawStaff(
  page: ScorePage,
  clef: keyof typeof CLEF_PATHS,
  { left, right, bottom }: { left: number; right: number; bottom: number },
): void {
  for (let y = bottom; y <= bottom + STAFF_HEIGHT; y += LINE_GAP) {
    drawLine(page, [left, y], [right, y]);
  }
  page.drawSvgPath(CLEF_PATHS[clef], {
    x: left + 6,
    y: bottom + STAFF_HEIGHT,
    borderColor: INK,
    borderWidth: clef === 'bass' ? 2.2 : 1.5,
    borderLineCap: LineCapStyle.Round,
  });
}

/** Draws the notes of one measure, whose first beat is at `left`. */
export function drawNotes(
  page: ScorePage,
  notes: Note[],
  { left, bottom, beatWidth }: { left: number; bottom: number; beatWidth: number },
): void {
  let beamStart: { stemEnd: [number, number]; direction: number } | null = null;
  for (const { beat, beatCount, pitch } of notes) {
    const [x, y] = [left + beat * beatWidth, bottom + (pitch * LINE_GAP) / 2];
    const head = { x, y, xScale: 3.7, yScale: 2.5, rotate: degrees(22) };
    page.drawEllipse({
      ...head,
      borderColor: INK,
      borderWidth: 1,
      ...(beatCount < 2 && { color: INK }),
    });

    const direction: number = beamStart?.direction ?? (pitch < MIDDLE_LINE_PITCH ? 1 : -1);
    const stemEnd: [number, number] = [x + direction * 3.7, y + direction * STEM_LENGTH];
    drawLine(page, [stemEnd[0], y], stemEnd, 0.8);

    if (beamStart) drawLine(page, beamStart.stemEnd, stemEnd, 3);
    beamStart = beatCount < 1 && !beamStart ? { stemEnd, direction } : null;
  }
}
