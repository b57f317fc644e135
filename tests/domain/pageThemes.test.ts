import { pageThemes } from '@/domain/pageThemes';

import { getContrastRatio } from '../support/getContrastRatio';

describe.each(Object.entries(pageThemes))('the %s page theme', (_name, theme) => {
  const surfaces = [...theme.background, theme.card];
  const colorPairs = [
    ...[theme.text, theme.secondaryText, theme.accent].flatMap((textColor) =>
      surfaces.map((surface) => [textColor, surface]),
    ),
    [theme.onAccent, theme.accent],
  ];

  test.each(colorPairs)('has AA contrast for %s on %s', (textColor, surface) => {
    expect(getContrastRatio(textColor, surface)).toBeGreaterThanOrEqual(4.5);
  });
});
