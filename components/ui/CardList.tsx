import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';

import { useContentPadding } from './useContentPadding';

interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Shows a spinner below the last item, while `onEndReached` loads the next page. */
  isLoadingMore?: boolean;
}

function CardGap() {
  return <View className="h-3" />;
}

export function CardList<Item>({ isLoadingMore = false, ...listProps }: CardListProps<Item>) {
  const { colors } = useAppearance();
  const { translate } = useTranslation();

  return (
    <FlashList
      contentContainerStyle={useContentPadding()}
      ItemSeparatorComponent={CardGap}
      keyboardShouldPersistTaps="handled"
      // By default the first visible item stays in position, which would hide a new one above it.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0.1 }}
      ListFooterComponent={
        isLoadingMore ? (
          <ActivityIndicator
            aria-label={translate('common.loading')}
            color={colors.accent}
            className="py-5"
          />
        ) : null
      }
      {...listProps}
    />
  );
}
