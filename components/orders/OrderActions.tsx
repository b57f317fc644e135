import { router } from 'expo-router';
import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { Order } from '@/domain/order';
import { canDeliverOrder, canMoveBooking } from '@/domain/orderRules';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';

import { ConnectionHint } from './ConnectionHint';
import { getRefundKind, type RefundKind } from './RefundDialog';
import { Button } from '../ui/Button';

interface OrderActionsProps {
  order: Order;
  /** Staff can only refund. */
  isSeller: boolean;
  onRefund: (kind: RefundKind) => void;
}

/** The delivery form opens offline too, because it keeps a draft. */
export function OrderActions({ order, isSeller, onRefund }: OrderActionsProps) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const refundKind = getRefundKind(order, useCurrentTime());

  return (
    <>
      <ConnectionHint message={translate('orderActions.offline')} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="danger"
          label={translate(`refunds.${refundKind}`)}
          isDisabled={!isOnline}
          onPress={() => onRefund(refundKind)}
          className="grow"
        />
        {isSeller && canDeliverOrder(order) && (
          <Button
            icon="checkmark"
            label={translate('orderActions.markDelivered')}
            onPress={() => router.push(`/orders/${order.id}/deliver`)}
            className="grow-[8]"
          />
        )}
        {isSeller && canMoveBooking(order) && (
          <Button
            icon="calendar-outline"
            label={translate('orderActions.move')}
            isDisabled={!isOnline}
            onPress={() => router.push(`/orders/${order.id}/move`)}
            className="grow-[8]"
          />
        )}
      </View>
    </>
  );
}
