import { useSelector } from '@tanstack/react-form';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { SellerDetails } from '@/domain/seller';
import { useSellerDetailsSave } from '@/hooks/account/useSellerDetails';
import { toast } from '@/services/toast';

import { IdentityFields } from './IdentityFields';
import { PayoutFields } from './PayoutFields';
import { useSellerForm } from './useSellerForm';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { LeaveConfirmation } from '../ui/LeaveConfirmation';
import { Notice } from '../ui/Notice';
import { navigateBack } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';

export function SellerDetailsForm({ details }: { details: SellerDetails | null }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const save = useSellerDetailsSave();
  const form = useSellerForm(details, save.mutate);
  const isValid = useSelector(form.store, (state) => state.isValid);
  const hasEdits = useSelector(form.store, (state) => !state.isDefaultValue);
  const submitForm = () => void form.handleSubmit();

  // In an effect, so that `LeaveConfirmation` has rendered as no longer required.
  const leaveScreen = useEffectEvent(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    toast.success(translate('sellerDetails.saved'));
    navigateBack();
  });
  useEffect(() => {
    if (save.isSuccess) leaveScreen();
  }, [save.isSuccess]);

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
