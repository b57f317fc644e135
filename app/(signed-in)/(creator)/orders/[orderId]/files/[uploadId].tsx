import { useLocalSearchParams } from 'expo-router';

import { FileQueryScreen } from '@/components/viewer/FileQueryScreen';
import { useTranslation } from '@/contexts/language';
import { findFileByUploadId } from '@/domain/library';
import { useOrder } from '@/hooks/orders/useOrders';

export default function OrderFileScreen() {
  const { translate } = useTranslation();
  const { orderId, uploadId } = useLocalSearchParams<{ orderId: string; uploadId: string }>();
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;

  return (
    <FileQueryScreen
      query={orderQuery}
      fallbackTitle={translate('orders.detailTitle')}
      file={findFileByUploadId(order?.delivery?.files, uploadId)}
      subtitle={order?.productTitle}
    />
  );
}
