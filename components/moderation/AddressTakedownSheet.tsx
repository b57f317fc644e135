import { revalidateLogic } from '@tanstack/react-form';
import * as z from 'zod';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { takedownAddressSchema } from '@/domain/takedown';
import { useAction } from '@/hooks/queries/useAction';

import { TakedownSheet } from './TakedownSheet';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { Notice } from '../ui/Notice';
import { useAppForm } from '../ui/useAppForm';

const addressFormSchema = z.object({ address: takedownAddressSchema });

/** Looks an address up, then asks for the reason in the same sheet. */
export function AddressTakedownSheet({ onClose }: { onClose: () => void }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const lookup = useAction('findTakedownSubject');
  const subject = lookup.data;
  const form = useAppForm({
    defaultValues: { address: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: addressFormSchema },
    onSubmit: ({ value }) => lookup.mutate(addressFormSchema.parse(value)),
  });
  const submitForm = () => void form.handleSubmit();

  return (
    <TakedownSheet
      subjects={subject && !subject.isTakenDown ? [subject] : []}
      reportId={null}
      onClose={onClose}
      onTakenDown={onClose}
    >
      <form.AppField name="address">
        {(field) => (
          <field.TextField
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            inputMode="url"
            icon="link-outline"
            label={translate('staff.address')}
            hint={translate(isOnline ? 'staff.addressHint' : 'common.needsConnection')}
            onSubmitEditing={submitForm}
          />
        )}
      </form.AppField>
      {subject?.isTakenDown && (
        <Notice
          tone="info"
          message={translate('staff.alreadyTakenDown', { title: subject.title })}
        />
      )}
      <FailureNotice error={lookup.error} onRetry={submitForm} />
      <Button
        label={translate('staff.find')}
        isBusy={lookup.isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </TakedownSheet>
  );
}
