import { router } from 'expo-router';
import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useOrderQueueCounts } from '@/hooks/orders/useOrderQueueCounts';

import { QUEUE_APPEARANCE } from './queueAppearance';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FailureNotice } from '../ui/FailureNotice';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ScalePressable } from '../ui/ScalePressable';

/** Links to each queue that has an order. */
export function OrderQueueLinks() {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const { data: counts, error, retry } = useOrderQueueCounts();

  if (!counts && error && isOnline) {
    return (
      <View className="pb-3">
        <FailureNotice error={error} onRetry={retry} />
      </View>
    );
  }
  if (!counts?.length) return null;
  return (
    <Card isDense className="mb-3 gap-2">
      {counts.map(({ queue, count }) => (
        <ScalePressable
          key={queue}
          onPress={() => router.push(`/orders/queues/${queue}`)}
          className="min-h-11 flex-row items-center gap-3"
        >
          <IconTile {...QUEUE_APPEARANCE[queue]} />
          <AppText variant="row" className="flex-1">
            {translate(`orders.${queue}Title`)}
          </AppText>
          <AppText variant="strong">{count}</AppText>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </ScalePressable>
      ))}
    </Card>
  );
}
