import { DeliveryForm } from '@/components/orders/DeliveryForm';
import { OrderFormScreen } from '@/components/orders/OrderFormScreen';
import { useTranslation } from '@/contexts/language';
import { canDeliverOrder } from '@/domain/orderRules';

export default function DeliverCommissionScreen() {
  const { translate } = useTranslation();

  return (
    <OrderFormScreen title={translate('orderActions.markDelivered')} isAllowed={canDeliverOrder}>
      {(order) => <DeliveryForm key={order.id} order={order} />}
    </OrderFormScreen>
  );
}
