import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';

import { useAppearance } from '@/contexts/appearance';
import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { FONT_FAMILY, radii } from '@/theme/tokens';

import { useAnnouncement } from '../ui/useAnnouncement';

const TOAST_DURATION_MS = 5_000;
/** Toasts appear above the tab bar or a pinned action, so that they cover no control. */
const FOOTER_CLEARANCE = 96;

/** sonner-native's own overlay is modal, which hides the screen from VoiceOver during a toast. */
function NonModalOverlay({ children }: PropsWithChildren) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function AppToaster() {
  const { colors, colorScheme } = useAppearance();
  const insets = useSafeAreaInsets();
  const { translate } = useTranslation();
  // Not in `ScreenHeader`, of which every screen in the stack has one.
  useAnnouncement(useIsOnline() ? undefined : translate('common.offline'));

  return (
    <Toaster
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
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
