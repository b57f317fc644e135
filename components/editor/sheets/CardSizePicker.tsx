import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { ProductBlock } from '@/domain/block';
import { usePageWrites } from '@/hooks/editor/usePageWrites';

import { AppText } from '../../ui/AppText';
import { ScalePressable } from '../../ui/ScalePressable';

/** The classes of each size's miniature card and of the cover in it. */
const CARD_SIZES = [
  { cardSize: 'compact', cardClass: 'flex-row items-center', coverClass: 'size-5' },
  { cardSize: 'large', cardClass: '', coverClass: 'h-6 w-full' },
] as const;

export function CardSizePicker({ block }: { block: ProductBlock }) {
  const { translate } = useTranslation();
  const { updateBlock } = usePageWrites();

  return (
    <View role="radiogroup" aria-label={translate('editor.cardSize')} className="flex-row gap-2">
      {CARD_SIZES.map(({ cardSize, cardClass, coverClass }) => {
        const isChecked = cardSize === block.cardSize;
        return (
          <ScalePressable
            key={cardSize}
            role="radio"
            aria-checked={isChecked}
            onPress={() => updateBlock(block.id, { cardSize })}
            className={`flex-1 items-center gap-1 rounded-input border p-2 ${isChecked ? 'border-accent bg-accent-tint' : 'border-border bg-card'}`}
          >
            <View className="h-12 justify-center">
              <View
                className={`w-16 gap-1 rounded-lg border border-border bg-card p-1 ${cardClass}`}
              >
                <View
                  className={`rounded ${coverClass} ${isChecked ? 'bg-accent' : 'bg-secondary'}`}
                />
                <View className="h-1 w-7 rounded-full bg-secondary" />
              </View>
            </View>
            <AppText variant="label" color={isChecked ? 'accent' : 'secondary'}>
              {translate(`editor.${cardSize}Card`)}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}
