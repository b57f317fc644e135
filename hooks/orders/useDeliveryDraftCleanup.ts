import { useEffect } from 'react';

import { useSession } from '@/contexts/session';
import type { Order } from '@/domain/order';
import { cancelUploads } from '@/services/account/cancelUploads';
import type { DraftKey } from '@/services/account/openDraftStore';

export function getDeliveryDraftKey(orderId: string): DraftKey {
  return `delivery/${orderId}`;
}

/** Removes the delivery draft of an order that is no longer `paid`, and cancels its uploads. */
export function useDeliveryDraftCleanup({ id, status }: Order): void {
  const { draftStore, uploadQueue } = useSession();

  useEffect(() => {
    const draftKey = getDeliveryDraftKey(id);
    const draft = draftStore.store.getState().drafts[draftKey];
    if (status === 'paid' || draft === undefined) return;
    cancelUploads(uploadQueue, draft);
    draftStore.removeDraft(draftKey);
  }, [draftStore, uploadQueue, id, status]);
}
