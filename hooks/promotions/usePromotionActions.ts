import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { formatKrw } from '@/domain/price';
import { toast } from '@/services/toast';

/** A retry uses the same id, and so is not charged again. */
export function usePromotionStart(productId: string, dayCount: number) {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const [promotionId] = useState(() => randomUUID());

  return useMutation({
    mutationFn: () => dispatchAction('startPromotion', { promotionId, productId, dayCount }),
    onSuccess() {
      void notificationAsync(NotificationFeedbackType.Success);
      toast.success(translate('promotions.started'));
    },
  });
}

/** Returns a function that stops the promotion, and names the amount that the server returned. */
export function usePromotionStop(promotionId: string) {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;

  return async function stopPromotion(): Promise<void> {
    const { returnedKrw } = await dispatchAction('stopPromotion', { promotionId });
    toast.success(
      returnedKrw > 0
        ? translate('promotions.stoppedToast', { amount: formatKrw(returnedKrw) })
        : translate('promotions.stoppedLastDayToast'),
    );
  };
}
