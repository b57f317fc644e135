import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { useAppearance } from '@/contexts/appearance';
import { FONT_FAMILY, radii } from '@/theme/tokens';

const TOAST_DURATION_MS = 5_000;
/** Toasts appear above the tab bar or a pinned action, so that they cover no control. */
const FOOTER_CLEARANCE = 96;

export function AppToaster() {
  const { colors, colorScheme } = useAppearance();
  const insets = useSafeAreaInsets();

  return (
    <Toaster
      theme={colorScheme}
      position="bottom-center"
      offset={insets.bottom + FOOTER_CLEARANCE}
      duration={TOAST_DURATION_MS}
      toastOptions={{
        style: {
          backgroundColor: colors.card,
          borderColor: colors.border,
          borderWidth: 1,
          borderRadius: radii.card,
        },
        titleStyle: { fontFamily: FONT_FAMILY, color: colors.primary },
        descriptionStyle: { fontFamily: FONT_FAMILY, color: colors.secondary },
      }}
    />
  );
}
