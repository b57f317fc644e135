import { use } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { PageTheme } from '@/domain/pageThemes';
import { formatCount } from '@/i18n/formatInsights';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { BlockTapsContext } from '../BlockTapsProvider';

export function TapCount({ blockId, theme }: { blockId: string; theme: PageTheme }) {
  const { translate } = useTranslation();
  const tapCount = use(BlockTapsContext)?.find((taps) => taps.blockId === blockId)?.tapCount;
  if (!tapCount) return null;
  const style = { color: theme.secondaryText };

  return (
    <View className="flex-row items-center gap-1">
      <Icon name="stats-chart" size={11} style={style} />
      <AppText variant="caption" style={style}>
        {formatCount(translate, 'taps', tapCount)}
      </AppText>
    </View>
  );
}
