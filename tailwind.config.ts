import type { Config } from 'tailwindcss';

import { palettes, radii } from './theme/tokens';

const colorNames = Object.keys(palettes.light);

export default {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module typings.
  presets: [require('nativewind/preset') as Config],
  darkMode: 'class',
  theme: {
    // `ThemeScope` sets these variables from the palette of the current colour scheme.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
} satisfies Config;
