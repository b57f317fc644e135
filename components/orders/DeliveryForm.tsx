import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { Order } from '@/domain/order';

import { ConnectionHint } from './ConnectionHint';
import { OrderBrief } from './OrderBrief';
import { useDeliveryForm } from './useDeliveryForm';
import { AttachmentsField } from '../posts/AttachmentsField';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { LeaveConfirmation } from '../ui/LeaveConfirmation';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';

export function DeliveryForm({ order }: { order: Order }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const { form, fileImport, submission, unfinishedUploadCount } = useDeliveryForm(order);
  const isUploading = unfinishedUploadCount > 0;
  const submitForm = () => void form.handleSubmit();

  const footer = (
    <>
      <ConnectionHint message={translate('orderActions.deliverOffline')} />
      {isOnline && isUploading && (
        <Notice
          tone="warning"
          message={translate('orderActions.waitingForUploads', { count: unfinishedUploadCount })}
        />
      )}
      {!isUploading && <FailureNotice error={submission.error} onRetry={submitForm} />}
      <Button
        icon="paper-plane-outline"
        label={translate('orderActions.confirmDelivery')}
        isBusy={submission.isPending || submission.isSuccess}
        isDisabled={!isOnline || isUploading || fileImport.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <>
      <ScrollContent footer={footer}>
        <Notice
          tone="info"
          message={translate('orderActions.deliveryIntro', { buyer: order.buyerName })}
        />
        <form.AppField name="note">
          {(field) => (
            <field.TextField
              multiline
              label={translate('orderActions.note')}
              placeholder={translate('orderActions.notePlaceholder')}
            />
          )}
        </form.AppField>
        <form.AppField name="files">
          {() => <AttachmentsField fileImport={fileImport} />}
        </form.AppField>
        {order.answers.length > 0 && <OrderBrief answers={order.answers} />}
      </ScrollContent>
      <LeaveConfirmation
        isRequired={fileImport.isPending}
        message={translate('uploads.leaveMessage')}
      />
    </>
  );
}
