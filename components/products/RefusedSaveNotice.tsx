import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { useWriteStatus } from '@/hooks/queries/useQueuedWrites';
import { isProductCached } from '@/services/account/cachedProducts';
import { removeLocalProduct } from '@/services/account/deleteProduct';

import { RefusedWriteNotice } from '../ui/RefusedWriteNotice';

/** A save that was refused for its `expectedState` is sent again only without that condition. */
export function RefusedSaveNotice({ productId }: { productId: string }) {
  const { translate } = useTranslation();
  const session = useSession();
  const { writeQueue, queryClient } = session;
  const resource = `product/${productId}` as const;
  const { errorCode } = useWriteStatus(resource);
  const isDeleted = errorCode === 'product-deleted';

  function saveUnconditionally() {
    for (const { write } of writeQueue.store.getState().entries) {
      if (write.type !== 'saveProduct' || write.productId !== productId) continue;
      writeQueue.discard(resource);
      writeQueue.enqueue({ type: 'saveProduct', productId, draft: write.draft });
    }
  }

  // Without the product, no screen would show the queued writes of its slots and posts.
  function removeAbsentProduct() {
    if (isDeleted || !isProductCached(queryClient, productId))
      removeLocalProduct(session, productId);
  }

  const saveAction = {
    label: translate(isDeleted ? 'products.restore' : 'products.saveAnyway'),
    onPress: saveUnconditionally,
  };
  return (
    <RefusedWriteNotice
      resource={resource}
      onDiscarded={removeAbsentProduct}
      retryAction={isDeleted || errorCode === 'product-submitted' ? saveAction : undefined}
    />
  );
}
