import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '@/theme/tokens';

const FONTS_BY_WEIGHT = {
  400: PlusJakartaSans_400Regular,
  500: PlusJakartaSans_500Medium,
  600: PlusJakartaSans_600SemiBold,
  700: PlusJakartaSans_700Bold,
};

/** A native build embeds the font, and falls back to the system's sans-serif font for Hangul. */
export function registerPreviewFonts(): void {
  for (const [weight, font] of Object.entries(FONTS_BY_WEIGHT)) {
    document.fonts.add(
      new FontFace(FONT_FAMILY, `url("${Asset.fromModule(font).uri}")`, { weight }),
    );
  }
}
