import { revalidateLogic } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { emailFieldProps } from '@/components/auth/emailFieldProps';
import { PolicyLinks } from '@/components/auth/PolicyLinks';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { useAppForm } from '@/components/ui/useAppForm';
import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { signUpSchema } from '@/domain/account';

export default function AccountCreationScreen() {
  const { translate } = useTranslation();
  const { authService } = useServices().backend;
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const signUp = useMutation({ mutationFn: authService.signUp });
  const form = useAppForm({
    defaultValues: { displayName: '', email: '', password: '', hasAcceptedTerms: false },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: signUpSchema },
    onSubmit: ({ value }) => signUp.mutate(signUpSchema.parse(value)),
  });
  const submitForm = () => void form.handleSubmit();

  return (
    <AuthScreen title={translate('auth.signUpTitle')} subtitle={translate('auth.signUpSubtitle')}>
      <form.AppField name="displayName">
        {(field) => (
          <field.TextField
            label={translate('auth.displayName')}
            hint={translate('auth.displayNameHint')}
            icon="person-outline"
            autoComplete="name"
            enterKeyHint="next"
            onSubmitEditing={() => emailRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            {...emailFieldProps}
            ref={emailRef}
            label={translate('auth.email')}
            enterKeyHint="next"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.PasswordField
            ref={passwordRef}
            label={translate('auth.password')}
            hint={translate('auth.passwordHint')}
            autoComplete="new-password"
          />
        )}
      </form.AppField>
      <form.AppField name="hasAcceptedTerms">
        {(field) => <field.Checkbox label={translate('auth.acceptTerms')} />}
      </form.AppField>
      <FailureNotice error={signUp.error} onRetry={submitForm} />
      <Button
        label={translate('auth.createAccount')}
        isBusy={signUp.isPending}
        onPress={submitForm}
      />
      <PolicyLinks />
    </AuthScreen>
  );
}
