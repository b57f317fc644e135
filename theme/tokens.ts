const lightPalette = {
  background: '#F7F8FA',
  card: '#FFFFFF',
  control: '#EFF0F3',
  border: '#E8EAED',
  primary: '#111827',
  secondary: '#5B6472',
  accent: '#047857',
  'on-accent': '#FFFFFF',
  'accent-tint': '#D1FAE5',
  warning: '#92400E',
  'warning-tint': '#FEF3C7',
  danger: '#B91C1C',
  'danger-tint': '#FEE2E2',
  info: '#1D4ED8',
  'info-tint': '#DBEAFE',
  /** For progress bars and outlines. Its contrast is too low for text. */
  highlight: '#10B981',
  headline: '#064E3B',
  'headline-end': '#047857',
  'headline-control': '#FFFFFF24',
  'on-headline': '#FFFFFF',
  'on-headline-secondary': '#D1FAE5',
  glass: '#FFFFFFE6',
  scrim: '#0F111780',
  shadow: '#064E3B29',
};

export type ColorName = keyof typeof lightPalette;
export type ColorScheme = 'light' | 'dark';
export type Palette = Record<ColorName, string>;

/** Each name is also a Tailwind colour, as in `bg-card` and `border-border`. */
export const palettes: Record<ColorScheme, Palette> = {
  light: lightPalette,
  dark: {
    ...lightPalette,
    background: '#0F1117',
    card: '#1A1D27',
    control: '#252836',
    border: '#2C3040',
    primary: '#F9FAFB',
    secondary: '#A6ADBA',
    accent: '#34D399',
    'on-accent': '#052E22',
    'accent-tint': '#0B3B2E',
    warning: '#FBBF24',
    'warning-tint': '#3B2F0B',
    danger: '#F87171',
    'danger-tint': '#401A1A',
    info: '#93C5FD',
    'info-tint': '#172B4D',
    glass: '#1A1D27E6',
    scrim: '#000000A6',
    shadow: '#00000066',
  },
};

export type Tone = 'accent' | 'warning' | 'danger' | 'info' | 'neutral';

/** A foreground colour and the tinted background that it is legible on. */
export const tones: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accent', background: 'accent-tint' },
  warning: { foreground: 'warning', background: 'warning-tint' },
  danger: { foreground: 'danger', background: 'danger-tint' },
  info: { foreground: 'info', background: 'info-tint' },
  neutral: { foreground: 'secondary', background: 'control' },
};

export const radii = { card: 20, button: 15, input: 14, tile: 12, sheet: 28 };

export const spacing = { screenEdge: 20, cardGap: 12 };

/** Embedded at build time as one family, so that Hangul falls back in the same weight. */
export const FONT_FAMILY = 'Plus Jakarta Sans';
