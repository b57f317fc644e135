import { createFormHook, createFormHookContexts, useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { getValidationCode } from '@/domain/validation';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { TextField, type TextFieldProps } from './TextField';

const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

/** Returns the enclosing `form.AppField`'s value, its setter and its translated error. */
export function useFormField<Value>() {
  const field = useFieldContext<Value>();
  const { translate } = useTranslation();
  const value = useSelector(field.store, (state) => state.value);
  const code = useSelector(field.store, (state) =>
    getValidationCode(state.meta.errors as { message: string }[]),
  );
  return { value, setValue: field.handleChange, error: code && translate(`validation.${code}`) };
}

function FormTextField(props: TextFieldProps) {
  const { value, setValue, error } = useFormField<string>();
  return (
    <TextField {...props} value={value} onChangeText={setValue} error={error ?? props.error} />
  );
}

function FormPasswordField(props: TextFieldProps) {
  const { translate } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormTextField
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <ScalePressable
          aria-label={translate(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          className="-mr-3 size-11 items-center justify-center"
        >
          <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} color="secondary" />
        </ScalePressable>
      }
      {...props}
    />
  );
}

function FormCheckbox({ label }: { label: string }) {
  const { value: isChecked, setValue, error } = useFormField<boolean>();

  return (
    <View>
      <ScalePressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => setValue(!isChecked)}
        className="min-h-11 flex-row items-center gap-3"
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'accent' : 'secondary'}
        />
        <AppText variant="label" className="flex-1">
          {label}
        </AppText>
      </ScalePressable>
      <FieldMessage error={error} />
    </View>
  );
}

/** TanStack Form with the design system's fields, which translate a domain schema's issues. */
export const { useAppForm, withFieldGroup } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    TextField: FormTextField,
    PasswordField: FormPasswordField,
    Checkbox: FormCheckbox,
  },
  formComponents: {},
});
