import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { getErrorCode } from '@/domain/errors';

import { useProductFormContext } from './productFormContext';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { FieldMessage } from '../ui/FieldMessage';
import { Notice } from '../ui/Notice';

/** Says beside the buttons why a submission is waiting, has failed or is not possible. */
export function SubmissionMessage() {
  const { translate } = useTranslation();
  const { submit, sellerDetails, saveProduct } = useProductFormContext().submission;
  const isOnline = useIsOnline();
  const errorCode = submit.error && getErrorCode(submit.error);

  if (submit.isWaitingForUploads) {
    return (
      <Notice tone="info" icon="cloud-upload" message={translate('productForm.waitingForUploads')}>
        <Button
          isCompact
          variant="on-tint"
          label={translate('common.cancel')}
          onPress={submit.stopWaiting}
        />
      </Notice>
    );
  }
  if (!isOnline) return <FieldMessage hint={translate('productForm.submitNeedsConnection')} />;
  if (errorCode === 'upload-incomplete') {
    return <Notice tone="danger" message={translate('productForm.uploadsFailed')} />;
  }
  if (errorCode === 'seller-details-required') {
    return (
      <Notice tone="danger" message={translate('errors.seller-details-required')}>
        <Button
          isCompact
          variant="on-tint"
          label={translate('productForm.addSellerDetails')}
          onPress={sellerDetails.requestDetails}
        />
      </Notice>
    );
  }
  return <FailureNotice error={submit.error} onRetry={() => saveProduct('submit')} />;
}
