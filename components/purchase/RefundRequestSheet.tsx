import { revalidateLogic } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import * as z from 'zod';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { Entitlement } from '@/domain/order';
import { refundReasonSchema } from '@/domain/orderInputs';
import { useFormDraft } from '@/hooks/queries/useFormDraft';
import { toast } from '@/services/toast';

import { ConnectionHint } from '../orders/ConnectionHint';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { ModalSheet } from '../ui/ModalSheet';
import { useAppForm } from '../ui/useAppForm';

const valuesSchema = z.object({ reason: z.string() });
const formSchema = z.object({ reason: refundReasonSchema });
const EMPTY_VALUES = { reason: '' };

interface RefundRequestSheetProps {
  entitlement: Entitlement;
  onClose: () => void;
}

/** The reason is kept as a draft until it has been sent. */
export function RefundRequestSheet({ entitlement, onClose }: RefundRequestSheetProps) {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const isOnline = useIsOnline();
  const form = useAppForm({
    defaultValues: EMPTY_VALUES,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }): void => request.mutate(formSchema.parse(value).reason),
  });
  const { removeDraft } = useFormDraft({
    form,
    resource: `refund-request/${entitlement.id}`,
    schema: valuesSchema,
    savedValues: EMPTY_VALUES,
  });
  const request = useMutation({
    mutationFn: (reason: string) =>
      dispatchAction('requestRefund', { entitlementId: entitlement.id, reason }),
    onSuccess() {
      removeDraft();
      toast.success(translate('refunds.sent'));
      onClose();
    },
  });
  const submitForm = () => void form.handleSubmit();

  return (
    <ModalSheet
      title={translate('refunds.request')}
      message={translate('refunds.requestMessage', { seller: entitlement.sellerName })}
      onClose={onClose}
    >
      <form.AppField name="reason">
        {(field) => <field.TextField multiline autoFocus label={translate('refunds.reason')} />}
      </form.AppField>
      <FailureNotice error={request.error} onRetry={submitForm} />
      <ConnectionHint message={translate('refunds.requestOffline')} />
      <Button
        label={translate('refunds.send')}
        isBusy={request.isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
      <Button variant="secondary" label={translate('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}
