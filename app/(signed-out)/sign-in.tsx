import { revalidateLogic } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { AppleSignInButton } from '@/components/auth/AppleSignInButton';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { emailFieldProps } from '@/components/auth/emailFieldProps';
import { PolicyLinks } from '@/components/auth/PolicyLinks';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { TextLink } from '@/components/ui/TextLink';
import { useAppForm } from '@/components/ui/useAppForm';
import { useTranslation } from '@/contexts/language';
import { usePendingPurchase } from '@/contexts/pendingPurchase';
import { useServices } from '@/contexts/services';
import { signInSchema } from '@/domain/account';
import { getErrorCode } from '@/domain/errors';

export default function EmailSignInScreen() {
  const { translate, translateError } = useTranslation();
  const { appleSignIn, backend } = useServices();
  const [pendingEntitlementId] = usePendingPurchase();
  const passwordRef = useRef<TextInput>(null);
  const signIn = useMutation({ mutationFn: backend.authService.signIn });
  const form = useAppForm({
    defaultValues: { email: '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: signInSchema },
    onSubmit: ({ value }) => signIn.mutate(signInSchema.parse(value)),
  });
  const submitForm = () => void form.handleSubmit();
  const isRefused = getErrorCode(signIn.error) === 'wrong-credentials';

  function openPasswordReset() {
    router.push({ pathname: '/reset-password', params: { email: form.getFieldValue('email') } });
  }

  return (
    <AuthScreen
      isFirst
      title={translate('auth.signInTitle')}
      subtitle={translate(pendingEntitlementId ? 'purchase.signInFirst' : 'auth.signInSubtitle')}
    >
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            {...emailFieldProps}
            label={translate('auth.email')}
            enterKeyHint="next"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.AppField>
      <View>
        <form.AppField name="password">
          {(field) => (
            <field.PasswordField
              ref={passwordRef}
              label={translate('auth.password')}
              isInvalid={isRefused}
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={submitForm}
            />
          )}
        </form.AppField>
        <View className="flex-row flex-wrap items-center justify-end gap-x-3">
          <View className="shrink grow">
            <FieldMessage error={isRefused ? translateError(signIn.error) : undefined} />
          </View>
          <TextLink isSmall label={translate('auth.forgotPassword')} onPress={openPasswordReset} />
        </View>
      </View>
      <FailureNotice error={isRefused ? null : signIn.error} onRetry={submitForm} />
      <Button label={translate('auth.signIn')} isBusy={signIn.isPending} onPress={submitForm} />
      {appleSignIn && <AppleSignInButton appleSignIn={appleSignIn} />}
      <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
        <AppText color="secondary">{translate('auth.newHere')}</AppText>
        <TextLink
          label={translate('auth.createAccountLink')}
          onPress={() => router.push('/sign-up')}
        />
      </View>
      {appleSignIn && (
        <View className="mt-auto">
          <AppText variant="caption" color="secondary" className="-mb-2 text-center">
            {translate('auth.appleTerms')}
          </AppText>
          <PolicyLinks />
        </View>
      )}
    </AuthScreen>
  );
}
