import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { normalizeHandle } from '@/domain/handle';
import type { HandleFormState } from '@/hooks/page/useHandleForm';

import { HandleField } from './HandleField';
import { PageAddress } from '../page/PageAddress';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { ScrollContent } from '../ui/ScrollContent';

interface HandleFormProps extends PropsWithChildren {
  form: HandleFormState;
  title: string;
  subtitle: string;
  submitLabel: string;
  onSubmit: (handle: string) => void;
}

/** The handle field and the address that it gives, with `children` below. */
export function HandleForm(props: HandleFormProps) {
  const { form, title, subtitle, submitLabel, onSubmit, children } = props;
  const { translate } = useTranslation();

  function submitHandle() {
    if (form.savableHandle && !form.isSaving) onSubmit(form.savableHandle);
  }

  return (
    <ScrollContent
      footer={
        <>
          <FailureNotice error={form.saveError} onRetry={submitHandle} />
          <Button
            label={submitLabel}
            isDisabled={!form.savableHandle && !form.isSaving}
            isBusy={form.isSaving}
            onPress={submitHandle}
          />
        </>
      }
    >
      <View className="my-2 gap-1">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="secondary">{subtitle}</AppText>
      </View>
      <HandleField
        value={form.input}
        availability={form.availability}
        onChangeText={form.changeInput}
        onRetry={form.refetchAvailability}
        onSubmit={submitHandle}
      />
      <View className="mt-2 gap-2">
        <AppText variant="label" color="secondary">
          {translate('handle.address')}
        </AppText>
        <PageAddress handle={normalizeHandle(form.input) || translate('handle.placeholder')} />
      </View>
      {children}
    </ScrollContent>
  );
}
