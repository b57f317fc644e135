import { router } from 'expo-router';

import type { Entitlement } from '@/domain/order';

export function openPurchase({ id, productType }: Entitlement): void {
  router.push(productType === 'lecture' ? `/purchases/${id}/lecture` : `/purchases/${id}`);
}

export function openPurchaseDetails({ id }: Entitlement): void {
  router.push(`/purchases/${id}/details`);
}
