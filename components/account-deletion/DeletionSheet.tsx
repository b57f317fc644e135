import { revalidateLogic } from '@tanstack/react-form';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { signInSchema } from '@/domain/account';
import { getErrorCode } from '@/domain/errors';
import { useUser } from '@/hooks/account/useUser';
import { useAccountDeletion } from '@/hooks/account-deletion/useAccountDeletion';

import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { ModalSheet } from '../ui/ModalSheet';
import { useAppForm } from '../ui/useAppForm';

const passwordFormSchema = signInSchema.pick({ password: true });

interface DeletionSheetProps {
  hasAppleSignIn: boolean;
  onClose: () => void;
}

/** Prefers Apple to a password, because only a new authorization lets the server revoke Apple's token. */
export function DeletionSheet({ hasAppleSignIn, onClose }: DeletionSheetProps) {
  const { translate } = useTranslation();
  const services = useServices();
  const email = useUser().data?.email ?? '';
  const { mutate: deleteAccount, data: isDeleted, isPending, error } = useAccountDeletion();
  const form = useAppForm({
    defaultValues: { password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: passwordFormSchema },
    onSubmit: ({ value }) => deleteAccount(value),
  });
  // A deleted account's sheet stays busy until the sign-out removes it.
  const isBusy = isPending || isDeleted === true;
  const appleSignIn = hasAppleSignIn ? services.appleSignIn : null;
  const isPasswordWrong = !appleSignIn && getErrorCode(error) === 'wrong-credentials';

  function submitDeletion() {
    if (appleSignIn) deleteAccount({ appleSignIn });
    else void form.handleSubmit();
  }

  function dismissSheet() {
    if (!isBusy) onClose();
  }

  return (
    <ModalSheet
      title={translate('accountDeletion.confirmTitle')}
      message={translate(`accountDeletion.${appleSignIn ? 'apple' : 'password'}Message`, { email })}
      onClose={dismissSheet}
    >
      {!appleSignIn && (
        <form.AppField name="password">
          {(field) => (
            <field.PasswordField
              label={translate('auth.password')}
              error={isPasswordWrong ? translate('accountDeletion.wrongPassword') : undefined}
              autoComplete="current-password"
              enterKeyHint="done"
            />
          )}
        </form.AppField>
      )}
      <FailureNotice error={isPasswordWrong ? null : error} onRetry={submitDeletion} />
      <Button
        variant="danger"
        label={translate('accountDeletion.confirm')}
        isBusy={isBusy}
        onPress={submitDeletion}
      />
      <Button
        variant="secondary"
        label={translate('common.cancel')}
        isDisabled={isBusy}
        onPress={onClose}
      />
    </ModalSheet>
  );
}
