import { useSelector } from '@tanstack/react-form';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { SellerDetails } from '@/domain/seller';
import { useSellerDetailsSave } from '@/hooks/account/useSellerDetails';

import { IdentityFields } from './IdentityFields';
import { PayoutFields } from './PayoutFields';
import { useSellerForm } from './useSellerForm';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { LeaveConfirmation } from '../ui/LeaveConfirmation';
import { Notice } from '../ui/Notice';
import { navigateBack } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';
import { useLeaveAfterSave } from '../ui/useLeaveAfterSave';

export function SellerDetailsForm({ details }: { details: SellerDetails | null }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const save = useSellerDetailsSave();
  const form = useSellerForm(details, save.mutate);
  const isValid = useSelector(form.store, (state) => state.isValid);
  const hasEdits = useSelector(form.store, (state) => !state.isDefaultValue);
  const submitForm = () => void form.handleSubmit();

  useLeaveAfterSave(save.isSuccess, translate('sellerDetails.saved'), navigateBack);

  const footer = (
    <>
      {!isValid && <Notice tone="danger" message={translate('sellerDetails.checkFields')} />}
      {isValid && <FailureNotice error={save.error} onRetry={submitForm} />}
      <Button
        label={translate('common.save')}
        isBusy={save.isPending || save.isSuccess}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </>
  );

  return (
    <>
      <ScrollContent footer={footer}>
        <IdentityFields form={form} />
        <PayoutFields form={form} />
      </ScrollContent>
      <LeaveConfirmation
        isRequired={hasEdits && !save.isSuccess}
        message={translate('sellerDetails.leaveMessage')}
      />
    </>
  );
}
