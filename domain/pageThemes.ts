import * as z from 'zod';

export const pageThemeNameSchema = z.enum(['paper', 'midnight']);
type PageThemeName = z.infer<typeof pageThemeNameSchema>;

export const DEFAULT_PAGE_THEME: PageThemeName = 'paper';

export interface PageTheme {
  colorScheme: 'light' | 'dark';
  /** Top and bottom colour of the vertical background gradient. */
  background: readonly [string, string];
  card: string;
  border: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  accentTint: string;
}

/** The editor and the storefront both draw from these values. */
export const pageThemes: Record<PageThemeName, PageTheme> = {
  paper: {
    colorScheme: 'light',
    background: ['#FBF6EE', '#FBF6EE'],
    card: '#FFFFFF',
    border: '#EADFCD',
    text: '#2B2118',
    secondaryText: '#6B5B4B',
    accent: '#B4451F',
    onAccent: '#FFFFFF',
    accentTint: '#F8EBE6',
  },
  midnight: {
    colorScheme: 'dark',
    background: ['#1E1B4B', '#0B1020'],
    card: '#1E2140',
    border: '#33365E',
    text: '#F5F5FF',
    secondaryText: '#B9BBDB',
    accent: '#C4B5FD',
    onAccent: '#1E1B4B',
    accentTint: '#31325A',
  },
};

/** Diagonal gradient of an avatar or cover that has no image. */
export const placeholderGradient = { colors: ['#E08A55', '#B4451F'], content: '#FFFFFF' } as const;
