import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/contexts/language';
import { useAndroidBack } from '@/hooks/editor/useAndroidBack';

const MENU_TOP_OFFSET = 60;

/** Not a modal, because its items open one, which iOS cannot do while another closes. */
export function MenuPopover({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  useAndroidBack(true, onClose);

  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      className="absolute inset-0 items-end px-5"
      style={{ paddingTop: insets.top + MENU_TOP_OFFSET, paddingBottom: insets.bottom }}
    >
      <Pressable
        role="button"
        aria-label={translate('common.close')}
        onPress={onClose}
        className="absolute inset-0 bg-scrim"
      />
      <View className="w-full max-w-80 shrink overflow-hidden rounded-card border border-border bg-card">
        <ScrollView contentContainerClassName="gap-2 p-3">{children}</ScrollView>
      </View>
    </View>
  );
}
