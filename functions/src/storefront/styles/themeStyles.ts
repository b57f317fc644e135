import { type PageTheme, pageThemes, placeholderGradient } from '@/domain/pageThemes';
import { productGradients } from '@/domain/productGradients';

/** The app's own colours, for the pages that belong to no creator. */
const platformTheme: PageTheme = {
  colorScheme: 'light',
  background: ['#F7F8FA', '#F7F8FA'],
  card: '#FFFFFF',
  border: '#E8EAED',
  text: '#111827',
  secondaryText: '#5B6472',
  accent: '#047857',
  onAccent: '#FFFFFF',
  accentTint: '#D1FAE5',
};

export const storefrontThemes = { ...pageThemes, platform: platformTheme };

const dangerColors = { light: '#B91C1C', dark: '#FCA5A5' };

const placeholderStyles = [
  `.placeholder{--gradient:${placeholderGradient.colors.join()};`,
  `background:linear-gradient(135deg,var(--gradient));color:${placeholderGradient.content}}`,
  ...Object.entries(productGradients).map(
    ([type, colors]) => `[data-type=${type}]{--gradient:${colors.join()}}`,
  ),
].join('');

export function createThemeVariables(theme: PageTheme): string {
  return `--top:${theme.background[0]};--bottom:${theme.background[1]};
--card:${theme.card};--border:${theme.border};--text:${theme.text};--muted:${theme.secondaryText};
--accent:${theme.accent};--on-accent:${theme.onAccent};--tint:${theme.accentTint}`;
}

export function createThemeStyles(theme: PageTheme): string {
  return `
:root{color-scheme:${theme.colorScheme};${createThemeVariables(theme)};
--danger:${dangerColors[theme.colorScheme]}}
${placeholderStyles}`;
}
