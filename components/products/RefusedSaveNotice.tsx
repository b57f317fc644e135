import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { useWriteStatus } from '@/hooks/queries/useQueuedWrites';
import { removeAbsentProduct } from '@/services/account/deleteProduct';

import { RefusedWriteNotice } from '../ui/RefusedWriteNotice';

/** A save that was refused for its `expectedState` is sent again only without that condition. */
export function RefusedSaveNotice({ productId }: { productId: string }) {
  const { translate } = useTranslation();
  const session = useSession();
  const { writeQueue } = session;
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

  const saveAction = {
    label: translate(isDeleted ? 'products.restore' : 'products.saveAnyway'),
    onPress: saveUnconditionally,
  };
  return (
    <RefusedWriteNotice
      resource={resource}
      onDiscarded={() => removeAbsentProduct(session, productId, errorCode)}
      retryAction={isDeleted || errorCode === 'product-submitted' ? saveAction : undefined}
    />
  );
}
