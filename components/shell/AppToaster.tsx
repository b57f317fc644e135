import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { useAppearance } from '@/contexts/appearance';
import { FONT_FAMILY, radii } from '@/theme/tokens';

const TOAST_DURATION_MS = 5_000;
/** Toasts appear below the header, so that they cover neither its buttons nor a pinned action. */
const HEADER_CLEARANCE = 76;

export function AppToaster() {
  const { colors, colorScheme } = useAppearance();
  const insets = useSafeAreaInsets();

  return (
    <Toaster
      theme={colorScheme}
      offset={insets.top + HEADER_CLEARANCE}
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
        actionButtonStyle: {
          minHeight: 44,
          justifyContent: 'center',
          borderWidth: 0,
          borderRadius: radii.tile,
          backgroundColor: colors['accent-tint'],
        },
        actionButtonTextStyle: { fontFamily: FONT_FAMILY, color: colors.accent },
      }}
    />
  );
}
