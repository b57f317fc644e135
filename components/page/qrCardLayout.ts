import { encode } from 'uqr';

/** The light margin in modules that ISO/IEC 18004 requires. */
const QUIET_ZONE_MODULES = 4;

/** Upper bounds of glyph widths in em, first match wins. SVG text cannot wrap or be measured. */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[ijl.,:'! ]/, 0.32],
  [/[frt/1-]/, 0.48],
  [/[mwMW@%]/, 1.05],
  [/[A-Z0&]/, 0.8],
  [/[!-~]/, 0.66],
  [/\p{Extended_Pictographic}/u, 1.3],
];
const FULL_WIDTH = 1;

/** Returns the dark modules as an SVG path on a grid of `size` × `size`, quiet zone included. */
export function getQrCodePath(url: string): { size: number; path: string } {
  const { size, data } = encode(url, { ecc: 'M', border: QUIET_ZONE_MODULES });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { size, path: squares.join('') };
}

function estimateWidthEm(text: string): number {
  return Array.from(text).reduce(
    (sum, glyph) =>
      sum + (GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? FULL_WIDTH),
    0,
  );
}

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits in `width`. */
export function getFittedFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, width / estimateWidthEm(text));
}

/** Ends `text` with an ellipsis if it is wider than `width` at `fontSize`. */
export function truncateText(text: string, width: number, fontSize: number): string {
  const glyphs = Array.from(text.normalize('NFC'));
  let line = glyphs.join('');
  while (estimateWidthEm(line) * fontSize > width && glyphs.pop()) {
    line = `${glyphs.join('').trimEnd()}…`;
  }
  return line;
}
