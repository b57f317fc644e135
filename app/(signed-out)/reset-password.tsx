import { revalidateLogic } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { emailFieldProps } from '@/components/auth/emailFieldProps';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/components/ui/ScreenHeader';
import { useAppForm } from '@/components/ui/useAppForm';
import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { signInSchema } from '@/domain/account';

const resetSchema = signInSchema.pick({ email: true });

export default function PasswordResetScreen() {
  const { language, translate } = useTranslation();
  const { authService } = useServices().backend;
  const params = useLocalSearchParams<{ email?: string }>();
  const reset = useMutation({
    mutationFn: (email: string) => authService.sendPasswordReset(email, language),
  });
  const form = useAppForm({
    defaultValues: { email: params.email ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: resetSchema },
    onSubmit: ({ value }) => reset.mutate(resetSchema.parse(value).email),
  });
  const submitForm = () => void form.handleSubmit();

  if (reset.isSuccess) {
    return (
      <Screen>
        <MessageState
          icon="mail-open-outline"
          title={translate('auth.resetSentTitle')}
          message={translate('auth.resetSentMessage', { email: reset.variables })}
        >
          <Button label={translate('auth.backToSignIn')} onPress={navigateBack} />
        </MessageState>
      </Screen>
    );
  }

  return (
    <AuthScreen title={translate('auth.resetTitle')} subtitle={translate('auth.resetSubtitle')}>
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            {...emailFieldProps}
            label={translate('auth.email')}
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
        )}
      </form.AppField>
      <FailureNotice error={reset.error} onRetry={submitForm} />
      <Button
        label={translate('auth.sendLink')}
        isBusy={reset.isPending}
        onPress={submitForm}
        className="mt-2"
      />
    </AuthScreen>
  );
}
