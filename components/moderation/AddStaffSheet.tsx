import { revalidateLogic, useSelector } from '@tanstack/react-form';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { staffEmailInputSchema } from '@/domain/staff';
import { useStaffChange } from '@/hooks/moderation/useStaffMembers';

import { FormSheet } from './FormSheet';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { useAppForm } from '../ui/useAppForm';

export function AddStaffSheet({ onClose }: { onClose: () => void }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const addition = useStaffChange('addStaffMember');
  const form = useAppForm({
    defaultValues: { email: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: staffEmailInputSchema },
    onSubmit: ({ value }) =>
      addition.mutate(staffEmailInputSchema.parse(value).email, { onSuccess: onClose }),
  });
  const hasText = useSelector(form.store, ({ values }) => values.email !== '');
  const submitForm = () => void form.handleSubmit();

  return (
    <FormSheet
      title={translate('staff.addMember')}
      message={translate('staff.addMemberMessage')}
      hasText={hasText}
      onClose={onClose}
    >
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            inputMode="email"
            icon="mail-outline"
            label={translate('staff.email')}
            hint={translate(isOnline ? 'staff.emailHint' : 'common.needsConnection')}
            onSubmitEditing={submitForm}
          />
        )}
      </form.AppField>
      <FailureNotice error={addition.error} onRetry={submitForm} />
      <Button
        label={translate('staff.confirmAdd')}
        isBusy={addition.isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </FormSheet>
  );
}
