import { router } from 'expo-router';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import { formatKrw } from '@/domain/price';
import type { PublishedProduct } from '@/domain/product';
import { useRunningPromotions } from '@/hooks/promotions/usePromotions';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface PromotionFormFooterProps {
  product: PublishedProduct;
  costKrw: number;
  balanceKrw: number;
  onContinue: () => void;
}

/** The form's main action, or the reason that the promotion cannot start and the next step. */
export function PromotionFormFooter(props: PromotionFormFooterProps) {
  const { product, costKrw, balanceKrw, onContinue } = props;
  const { language, translate } = useTranslation();
  const isOnline = useIsOnline();
  const runningPromotion = useRunningPromotions().find(({ productId }) => productId === product.id);

  if (!product.isVisible) {
    return <Notice tone="info" message={translate('errors.product-not-public')} />;
  }
  if (runningPromotion) {
    const time = formatSeoulDateTime(runningPromotion.endsAt, language);
    return (
      <>
        <Notice tone="info" message={translate('promotions.alreadyRunning', { time })} />
        <Button
          variant="secondary"
          label={translate('promotions.viewPromotions')}
          onPress={() => router.dismissTo('/promotions')}
        />
      </>
    );
  }
  if (costKrw > balanceKrw) {
    return (
      <Button
        icon="add"
        label={translate('promotions.topUp')}
        isDisabled={!isOnline}
        onPress={() => router.push('/ad-credit')}
      />
    );
  }
  return (
    <Button
      label={translate('promotions.continue', { amount: formatKrw(costKrw) })}
      isDisabled={!isOnline}
      onPress={onContinue}
    />
  );
}
