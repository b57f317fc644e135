import { MoveBookingForm } from '@/components/orders/MoveBookingForm';
import { OrderFormScreen } from '@/components/orders/OrderFormScreen';
import { useTranslation } from '@/contexts/language';
import { canMoveBooking } from '@/domain/orderRules';

export default function MoveBookingScreen() {
  const { translate } = useTranslation();

  return (
    <OrderFormScreen title={translate('orderActions.moveTitle')} isAllowed={canMoveBooking}>
      {(order) => <MoveBookingForm key={order.id} order={order} />}
    </OrderFormScreen>
  );
}
