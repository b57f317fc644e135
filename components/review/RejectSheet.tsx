import { revalidateLogic } from '@tanstack/react-form';
import * as z from 'zod';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { rejectReasonSchema } from '@/domain/product';

import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { ModalSheet } from '../ui/ModalSheet';
import { useAppForm } from '../ui/useAppForm';

const rejectionSchema = z.object({ reason: rejectReasonSchema });

interface RejectSheetProps {
  productTitle: string;
  initialReason: string;
  isBusy: boolean;
  error: Error | null;
  /** Lets the parent keep the text while the sheet is closed. */
  onChangeReason: (reason: string) => void;
  onReject: (reason: string) => void;
  onClose: () => void;
}

export function RejectSheet(props: RejectSheetProps) {
  const { productTitle, initialReason, isBusy, error, onChangeReason, onReject, onClose } = props;
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const form = useAppForm({
    defaultValues: { reason: initialReason },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: rejectionSchema },
    onSubmit: ({ value }) => onReject(rejectionSchema.parse(value).reason),
  });
  const submitForm = () => void form.handleSubmit();

  return (
    <ModalSheet title={translate('review.rejectTitle')} message={productTitle} onClose={onClose}>
      <form.AppField name="reason" listeners={{ onChange: ({ value }) => onChangeReason(value) }}>
        {(field) => (
          <field.TextField
            multiline
            autoFocus
            label={translate('review.reason')}
            hint={translate(isOnline ? 'review.reasonHint' : 'common.needsConnection')}
          />
        )}
      </form.AppField>
      <FailureNotice error={error} onRetry={submitForm} />
      <Button
        variant="danger"
        label={translate('review.confirmReject')}
        isBusy={isBusy}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
      <Button variant="secondary" label={translate('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}
