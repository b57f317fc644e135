import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ScalePressable } from '../ui/ScalePressable';

/** Starts the list. The header has no space for these controls at 320 points. */
export function LibraryToolbar({ onOpenSearch }: { onOpenSearch: () => void }) {
  const { translate } = useTranslation();

  return (
    <View className="flex-row items-center gap-3 pb-2">
      <ScalePressable
        aria-label={translate('library.search')}
        hitSlop={2}
        onPress={() => onOpenSearch()}
        className="min-h-10 flex-1 flex-row items-center gap-2.5 rounded-tile bg-control px-3.5"
      >
        <Icon name="search" size={18} color="secondary" />
        <AppText color="secondary">{translate('library.search')}</AppText>
      </ScalePressable>
      <IconButton
        icon="download-outline"
        label={translate('downloads.title')}
        onPress={() => router.push('/downloads')}
      />
    </View>
  );
}
