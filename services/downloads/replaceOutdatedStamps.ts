import type { Entitlement } from '@/domain/order';

import type { DownloadManager } from './DownloadManager';

/**
 * Downloads again each file that is stamped with a refunded order, and that the buyer still has
 * through a repurchase or another product.
 */
export function replaceOutdatedStamps(
  downloadManager: DownloadManager,
  entitlements: Entitlement[],
): void {
  const orderIds = new Set(entitlements.map(({ orderId }) => orderId));
  for (const { file, productId, replacement, stampedCopy } of downloadManager.list()) {
    if (!stampedCopy || orderIds.has(stampedCopy.orderId)) continue;
    downloadManager.remove([file.storageKey]);
    downloadManager.add([replacement ?? file], productId);
  }
}
