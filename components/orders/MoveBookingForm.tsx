import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import type { Order } from '@/domain/order';
import type { Slot } from '@/domain/slot';
import { useFreeSlots } from '@/hooks/orders/useFreeSlots';
import { useAction } from '@/hooks/queries/useAction';
import { toast } from '@/services/toast';

import { ConnectionHint } from './ConnectionHint';
import { FreeSlotList } from './FreeSlotList';
import { OrderSlot } from './OrderSlot';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { MessageState } from '../ui/MessageState';
import { PinnedFooter } from '../ui/PinnedFooter';
import { QueryContent } from '../ui/QueryContent';
import { SectionTitle } from '../ui/SectionTitle';

export function MoveBookingForm({ order }: { order: Order }) {
  const { language, translate } = useTranslation();
  const isOnline = useIsOnline();
  const slotsQuery = useFreeSlots(order);
  const move = useAction('moveBooking');
  const [selectedSlotId, setSelectedSlotId] = useState<string | null>(null);
  const selectedSlot = slotsQuery.data?.find(({ id }) => id === selectedSlotId);
  const time = selectedSlot && formatSeoulDateTime(selectedSlot.startsAt, language);

  function returnToOrder() {
    toast.success(translate('orderActions.moved', { buyer: order.buyerName }));
    router.dismissTo(`/orders/${order.id}`);
  }

  function moveBooking() {
    if (!selectedSlotId) return;
    move.mutate({ orderId: order.id, slotId: selectedSlotId }, { onSuccess: returnToOrder });
  }

  const header = (
    <View className="gap-3 pb-3">
      {order.slotTime && <OrderSlot slotTime={order.slotTime} />}
      <View>
        <SectionTitle title={translate('orderActions.chooseTime')} />
        <AppText variant="detail" color="secondary">
          {translate('orderActions.moveIntro', { buyer: order.buyerName })}
        </AppText>
      </View>
    </View>
  );

  function renderSlots(slots: Slot[]) {
    // While a move is running, its own slot leaves the list.
    if (slots.length === 0 && move.isIdle) {
      return (
        <MessageState
          icon="calendar-outline"
          title={translate('orderActions.noSlotsTitle')}
          message={translate('orderActions.noSlotsMessage')}
        >
          <Button
            label={translate('orderActions.addTimes')}
            onPress={() => router.push(`/products/${order.productId}/slots`)}
          />
        </MessageState>
      );
    }
    return (
      <>
        <FreeSlotList
          slots={slots}
          selectedSlotId={selectedSlotId}
          header={header}
          onSelect={setSelectedSlotId}
        />
        <PinnedFooter>
          <ConnectionHint message={translate('common.needsConnection')} />
          <FailureNotice error={move.error} onRetry={moveBooking} />
          <Button
            label={
              time
                ? translate('orderActions.moveTo', { time })
                : translate('orderActions.moveTitle')
            }
            isBusy={move.isPending}
            isDisabled={!isOnline || (!selectedSlot && !move.isPending)}
            onPress={moveBooking}
          />
        </PinnedFooter>
      </>
    );
  }

  return <QueryContent query={slotsQuery}>{renderSlots}</QueryContent>;
}
