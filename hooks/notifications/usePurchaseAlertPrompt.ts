import { useEffect } from 'react';

import type { ProductType } from '@/domain/product';

import { usePushPermissionRequest } from './usePushPermission';

/** A purchase of these types leads to reminders, a delivery or posts. */
const TYPES_WITH_ALERTS: ProductType[] = ['booking', 'commission', 'membership'];

/** Asks for the permission when the buyer opens a purchase that will have alerts. */
export function usePurchaseAlertPrompt(productType: ProductType): void {
  const requestPermission = usePushPermissionRequest();

  useEffect(() => {
    if (TYPES_WITH_ALERTS.includes(productType)) requestPermission();
  }, [productType, requestPermission]);
}
