import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDay } from '@/domain/dates';
import { formatKrw } from '@/domain/price';
import type { SettlementEntry } from '@/domain/settlement';

import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

export function EntryRow({ entry }: { entry: SettlementEntry }) {
  const { language, translate } = useTranslation();
  const { orderId, kind } = entry;
  const isRefund = kind === 'refund';
  const amount = formatKrw(isRefund ? entry.refundsKrw : entry.grossKrw);

  return (
    <Card
      isDense
      onPress={() => router.push({ pathname: '/orders/[orderId]', params: { orderId } })}
      className="flex-row items-center gap-3"
    >
      <IconTile
        icon={isRefund ? 'arrow-undo-outline' : 'receipt-outline'}
        tone={isRefund ? 'danger' : 'accent'}
      />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="row" numberOfLines={1} className="flex-1">
            {entry.productTitle}
          </AppText>
          <AmountText amountKrw={entry.netKrw} color={isRefund ? 'danger' : 'primary'} />
        </View>
        <View className="flex-row items-center gap-2">
          <AppText variant="detail" color="secondary" numberOfLines={1} className="flex-1">
            {formatSeoulDay(entry.createdAt, language)} · {entry.buyerName}
          </AppText>
          <AppText variant="caption" color="secondary">
            {translate(`settlements.${kind}`)} {amount}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
