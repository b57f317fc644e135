import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import { formatKrw } from '@/domain/price';
import type { PublishedProduct } from '@/domain/product';
import { calculatePromotionCostKrw } from '@/domain/promotion';
import { usePromotionStart } from '@/hooks/promotions/usePromotionActions';

import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { ModalSheet } from '../ui/ModalSheet';

interface StartPromotionSheetProps {
  product: PublishedProduct;
  dayCount: number;
  onClose: () => void;
}

export function StartPromotionSheet({ product, dayCount, onClose }: StartPromotionSheetProps) {
  const { translate } = useTranslation();
  const { mutate, isPending, error } = usePromotionStart(product.id, dayCount);
  const amount = formatKrw(calculatePromotionCostKrw(dayCount));

  function openPromotions() {
    onClose();
    router.dismissTo('/promotions');
  }

  function dismissSheet() {
    if (!isPending) onClose();
  }

  const startPromotion = () => mutate(undefined, { onSuccess: openPromotions });

  return (
    <ModalSheet
      title={translate('promotions.confirmTitle', { count: dayCount })}
      message={translate('promotions.confirmMessage', { title: product.title, amount })}
      onClose={dismissSheet}
    >
      <FailureNotice error={error} onRetry={startPromotion} />
      <Button label={translate('promotions.confirm')} isBusy={isPending} onPress={startPromotion} />
      <Button
        variant="secondary"
        label={translate('common.cancel')}
        isDisabled={isPending}
        onPress={onClose}
      />
    </ModalSheet>
  );
}
