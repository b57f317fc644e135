import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useAction } from '@/hooks/queries/useAction';
import { useWriteStatus } from '@/hooks/queries/useQueuedWrites';
import { toast } from '@/services/toast';

import { useProductFormContext } from './productFormContext';
import { Button } from '../ui/Button';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { FieldMessage } from '../ui/FieldMessage';

export function DiscardRevisionButton() {
  const { translate, translateError } = useTranslation();
  const { productId, discardEdits } = useProductFormContext();
  const isOnline = useIsOnline();
  // A queued write that is sent after the action would create the revision again.
  const isSent = useWriteStatus(`product/${productId}`).status === 'saved';
  const discard = useAction('discardRevision');
  const [isConfirming, setIsConfirming] = useState(false);
  const onlineHint = isSent ? undefined : translate('productForm.discardAfterSending');

  // The action unmounts this button, which would skip the callbacks of `mutate`.
  async function discardRevision() {
    setIsConfirming(false);
    try {
      await discard.mutateAsync({ productId });
      discardEdits();
      toast.success(translate('productForm.revisionDiscarded'));
    } catch (error) {
      toast.error(translateError(error));
    }
  }

  return (
    <>
      <Button
        variant="danger"
        icon="arrow-undo-outline"
        label={translate('productForm.discardRevision')}
        isBusy={discard.isPending}
        isDisabled={!isOnline || !isSent}
        onPress={() => setIsConfirming(true)}
      />
      <FieldMessage hint={isOnline ? onlineHint : translate('common.needsConnection')} />
      {isConfirming && (
        <ConfirmationDialog
          title={translate('productForm.discardRevisionTitle')}
          message={translate('productForm.discardRevisionMessage')}
          confirmLabel={translate('common.discard')}
          onConfirm={() => void discardRevision()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
