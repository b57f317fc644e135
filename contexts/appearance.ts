import { useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, palettes } from '@/theme/tokens';

import { usePreferences } from './preferences';

/** Follows the choice in Settings, which by default is the system's appearance. */
export function useAppearance(): { colorScheme: ColorScheme; colors: Palette } {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = usePreferences().appearance;
  const colorScheme = choice === 'system' ? systemScheme : choice;
  return { colorScheme, colors: palettes[colorScheme] };
}
