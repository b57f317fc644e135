import sharp from 'sharp';

import { drawSystem, SYSTEM_DISTANCE } from './createScorePdf';
import type { ScorePage } from './drawStaff';

const WIDTH = 595;
const INK = '#141414';

/** Collects SVG elements. Like a PDF page, it measures y upwards from its bottom edge. */
function createSvgPage(height: number, elements: string[]): ScorePage {
  return {
    drawLine: ({ start, end, thickness }) =>
      elements.push(
        `<path d="M${start.x} ${height - start.y}L${end.x} ${height - end.y}" stroke="${INK}" stroke-width="${thickness}"/>`,
      ),
    drawEllipse: ({ x, y = 0, xScale, yScale, color } = {}) =>
      elements.push(
        `<ellipse transform="translate(${x} ${height - y}) rotate(-22)" rx="${xScale}" ry="${yScale}" stroke="${INK}" fill="${color ? INK : 'none'}"/>`,
      ),
    drawSvgPath: (path, { x, y = 0, borderWidth } = {}) =>
      elements.push(
        `<path transform="translate(${x} ${height - y})" d="${path}" fill="none" stroke="${INK}" stroke-width="${borderWidth}" stroke-linecap="round"/>`,
      ),
    drawText: (text, { x, y = 0, size } = {}) =>
      elements.push(`<text x="${x}" y="${height - y}" font-size="${size}">${text}</text>`),
  };
}

/** Draws `systemCount` systems of the score that `createScorePdf` gives for `title`, as a PNG. */
export function createScoreImage(title: string, firstIndex: number, systemCount: number) {
  const height = 80 + systemCount * SYSTEM_DISTANCE;
  const elements = [
    `<text x="${WIDTH / 2}" y="44" font-size="20" text-anchor="middle">${title}</text>`,
  ];
  const page = createSvgPage(height, elements);
  for (let row = 0; row < systemCount; row += 1) {
    const trebleBottom = height - 112 - row * SYSTEM_DISTANCE;
    drawSystem(page, { index: firstIndex + row, trebleBottom, variation: title.length });
  }
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}" font-family="serif" font-weight="bold">
    <rect width="100%" height="100%" fill="#FFFDF8"/>${elements.join('')}</svg>`;
  return sharp(Buffer.from(svg), { density: 144 }).png().toBuffer();
}
