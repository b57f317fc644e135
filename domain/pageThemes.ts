import * as z from 'zod';

/** `firestore.rules` repeats the names. */
export const pageThemeNameSchema = z.enum([
  'paper',
  'snow',
  'mint',
  'blossom',
  'sky',
  'midnight',
  'forest',
  'ink',
]);
export type PageThemeName = z.infer<typeof pageThemeNameSchema>;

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
  snow: {
    colorScheme: 'light',
    background: ['#F7F8FA', '#F7F8FA'],
    card: '#FFFFFF',
    border: '#E3E5EA',
    text: '#111827',
    secondaryText: '#555E6C',
    accent: '#111827',
    onAccent: '#FFFFFF',
    accentTint: '#EEF0F3',
  },
  mint: {
    colorScheme: 'light',
    background: ['#DDF5EA', '#F4FBF7'],
    card: '#FFFFFF',
    border: '#C9E7D8',
    text: '#10281E',
    secondaryText: '#46604F',
    accent: '#046B4E',
    onAccent: '#FFFFFF',
    accentTint: '#E1F5EB',
  },
  blossom: {
    colorScheme: 'light',
    background: ['#FFE3EC', '#FFF6F3'],
    card: '#FFFFFF',
    border: '#F5D0DB',
    text: '#35141F',
    secondaryText: '#74495A',
    accent: '#B0184F',
    onAccent: '#FFFFFF',
    accentTint: '#FDE8EF',
  },
  sky: {
    colorScheme: 'light',
    background: ['#DCEBFF', '#F5F3FF'],
    card: '#FFFFFF',
    border: '#CFDDF5',
    text: '#12203A',
    secondaryText: '#495877',
    accent: '#1D4ED8',
    onAccent: '#FFFFFF',
    accentTint: '#E5EDFF',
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
  forest: {
    colorScheme: 'dark',
    background: ['#143A2C', '#0A1D16'],
    card: '#16332A',
    border: '#2A4D40',
    text: '#F1F8F3',
    secondaryText: '#B2CBBD',
    accent: '#F2D27A',
    onAccent: '#1D2A14',
    accentTint: '#2B4535',
  },
  ink: {
    colorScheme: 'dark',
    background: ['#111113', '#111113'],
    card: '#1D1D21',
    border: '#323238',
    text: '#FAFAFA',
    secondaryText: '#B0B0B8',
    accent: '#FF8F66',
    onAccent: '#21100A',
    accentTint: '#382823',
  },
};

/** Diagonal gradient of an avatar or cover that has no image. */
export const placeholderGradient = { colors: ['#E08A55', '#B4451F'], content: '#FFFFFF' } as const;
