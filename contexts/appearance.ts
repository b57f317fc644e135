import { useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, palettes } from '@/theme/tokens';

/** Follows the device's setting. */
export function useAppearance(): { colorScheme: ColorScheme; colors: Palette } {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return { colorScheme, colors: palettes[colorScheme] };
}
