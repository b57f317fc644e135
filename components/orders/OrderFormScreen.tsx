import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useSession } from '@/contexts/session';
import type { Order } from '@/domain/order';
import { useOrder } from '@/hooks/orders/useOrders';

import { FormSkeleton } from '../ui/FormSkeleton';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface OrderFormScreenProps {
  title: string;
  /** Once this is false, as after a refund, the screen returns to the order. */
  isAllowed: (order: Order) => boolean;
  children: (order: Order) => ReactNode;
}

/** The frame of a form with which the seller changes the route's order. */
export function OrderFormScreen({ title, isAllowed, children }: OrderFormScreenProps) {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const { userId } = useSession();
  const isFocused = useIsFocused();
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;
  const shouldLeave = order ? order.sellerId !== userId || !isAllowed(order) : false;

  useEffect(() => {
    if (isFocused && shouldLeave) router.dismissTo(`/orders/${orderId}`);
  }, [isFocused, shouldLeave, orderId]);

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={order ? `${order.buyerName} · ${order.productTitle}` : undefined}
      />
      <QueryContent query={orderQuery} skeleton={<FormSkeleton fieldCount={2} />}>
        {children}
      </QueryContent>
    </Screen>
  );
}
