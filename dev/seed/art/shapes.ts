import { repeatShape } from './svg';

/** Indexes, within an octave, of the white keys that have a black key to their right. */
const BLACK_KEY_INDEXES = [0, 1, 3, 4, 5];

export function drawKeyboard(top: number, height: number, keyWidth: number): string {
  const keyCount = Math.ceil(1200 / keyWidth);
  const whiteKeys = repeatShape(keyCount, (index) => {
    return `<rect x="${index * keyWidth + 2}" y="${top}" width="${keyWidth - 4}" height="${height + 20}" rx="10" fill="#FFFAF0"/>`;
  });
  const blackKeys = repeatShape(keyCount, (index) => {
    if (!BLACK_KEY_INDEXES.includes(index % 7)) return '';
    return `<rect x="${(index + 0.7) * keyWidth}" y="${top}" width="${keyWidth * 0.6}" height="${height * 0.62}" rx="7" fill="#2B2118"/>`;
  });
  return whiteKeys + blackKeys;
}

/** `x` and `y` are the centre of the note head. */
export function drawNote(x: number, y: number, scale: number, color: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="${color}">
    <ellipse rx="46" ry="33" transform="rotate(-22)"/>
    <rect x="32" y="-200" width="12" height="194" rx="6"/></g>`;
}

/** Places `count` dots by multiples of two irrational numbers, which spreads them evenly. */
export function drawScatteredDots(count: number, height: number, maxRadius: number): string {
  return repeatShape(count, (index) => {
    const x = ((index * 0.754878) % 1) * 1200;
    const y = ((index * 0.56984) % 1) * height;
    const radius = (maxRadius * (2 + (index % 4))) / 5;
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="#FFFFFF" opacity="${0.4 + (index % 3) * 0.25}"/>`;
  });
}

export function drawCrescent(x: number, y: number, scale: number): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="#FEF3C7"
    d="M20 -98A100 100 0 1 0 94 34A84 84 0 0 1 20 -98Z"/>`;
}
