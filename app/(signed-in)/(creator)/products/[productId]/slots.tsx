import { useLocalSearchParams } from 'expo-router';

import { SlotSchedule } from '@/components/slots/SlotSchedule';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnsentBadge } from '@/components/ui/UnsentBadge';
import { useTranslation } from '@/contexts/language';
import { useProduct } from '@/hooks/products/useProducts';

export default function BookingSlotsScreen() {
  const { translate } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const productQuery = useProduct(productId);

  return (
    <Screen>
      <ScreenHeader
        title={translate('slots.title')}
        subtitle={translate('common.koreaTime')}
        offlineMessage={translate('productForm.offline')}
        actions={<UnsentBadge resource={`slots/${productId}`} />}
      />
      <QueryContent query={productQuery}>
        {(product) =>
          product.type === 'booking' ? <SlotSchedule product={product} /> : <NotFoundState />
        }
      </QueryContent>
    </Screen>
  );
}
