import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { Product } from '@/domain/product';
import { toast } from '@/services/toast';

type Decision = { outcome: 'approved' } | { outcome: 'rejected'; reason: string };

/** Decides on `product` as it was at the first render, or at the last `acknowledgeChange`. */
export function useReviewDecision(product: Product) {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const [seenProduct, setSeenProduct] = useState(product);
  const input = { productId: seenProduct.id, revision: seenProduct.revision };

  const decision = useMutation({
    mutationFn: (choice: Decision) =>
      choice.outcome === 'approved'
        ? dispatchAction('approveProduct', input)
        : dispatchAction('rejectProduct', { ...input, reason: choice.reason }),
    onSuccess(_output, { outcome }) {
      void notificationAsync(NotificationFeedbackType.Success);
      toast.success(translate(`review.${outcome}`, { title: seenProduct.title }));
    },
  });

  function acknowledgeChange() {
    setSeenProduct(product);
    decision.reset();
  }

  return { decision, hasChanged: product.revision !== seenProduct.revision, acknowledgeChange };
}
