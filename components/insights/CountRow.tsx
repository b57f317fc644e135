import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber, formatPercent } from '@/i18n/formatInsights';

import { AppText } from '../ui/AppText';

interface CountRowProps {
  /** An icon tile or a cover. */
  leading: ReactNode;
  label: string;
  count: number;
  totalCount: number;
}

/** One part of a total, with a bar as long as its share. */
export function CountRow({ leading, label, count, totalCount }: CountRowProps) {
  const fraction = count / totalCount;
  const percent = formatPercent(fraction);

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}, ${formatNumber(count)}, ${percent}`}
      className="flex-row items-center gap-3"
    >
      {leading}
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="label" numberOfLines={2} className="flex-1">
            {label}
          </AppText>
          <AppText variant="label">{formatNumber(count)}</AppText>
          <AppText variant="caption" color="secondary" className="min-w-8 text-right">
            {percent}
          </AppText>
        </View>
        <View className="h-1.5 rounded-full bg-control">
          <View
            className="h-full min-w-1.5 rounded-full bg-highlight"
            style={{ width: `${fraction * 100}%` }}
          />
        </View>
      </View>
    </View>
  );
}
