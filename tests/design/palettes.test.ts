import { type ColorName, palettes, tones } from '@/theme/tokens';

import { getContrastRatio } from '../support/getContrastRatio';

const TEXT_COLORS: ColorName[] = ['primary', 'secondary', 'accent', 'danger'];
const SURFACES: ColorName[] = ['background', 'card', 'control'];

const colorPairs: ColorName[][] = [
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['on-accent', 'accent'],
  ['on-headline-secondary', 'headline-end'],
  ['card', 'danger'],
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
  test.each(colorPairs)('has AA contrast for %s on %s', (textColor, surface) => {
    expect(getContrastRatio(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
