import { type BillingProductId, isPlanProductId, PACK_VALUES_KRW } from '@/domain/billing';
import { formatKrw } from '@/domain/price';

import type { Translate } from './createTranslator';

export function formatGrantedPurchase(translate: Translate, productId: BillingProductId): string {
  return isPlanProductId(productId)
    ? translate('billing.planUpdated')
    : translate('billing.creditAdded', { amount: formatKrw(PACK_VALUES_KRW[productId]) });
}
