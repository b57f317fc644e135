import { type ReactNode, type Ref, use, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { FONT_FAMILY } from '@/theme/tokens';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { FieldFocusContext } from './SheetScrollView';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  ref?: Ref<TextInput>;
  label: string;
  icon?: IconName;
  /** Fixed text before the value, such as `@` or `₩`. */
  prefix?: string;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  /** Marks the field when its message is shown elsewhere. */
  isInvalid?: boolean;
}

export function TextField(props: TextFieldProps) {
  const { label, icon, prefix, trailing, hint, error, isInvalid, onFocus, onBlur, ...inputProps } =
    props;
  const { colors } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const reportFocus = use(FieldFocusContext);
  const fieldRef = useRef<View>(null);
  const idleBorderClass = isFocused ? 'border-accent' : 'border-border';

  return (
    <View ref={fieldRef} collapsable={false} className="gap-2">
      <AppText variant="label" color="secondary" aria-hidden>
        {label}
      </AppText>
      <View
        className={`flex-row items-center gap-2.5 rounded-input border bg-card px-4 ${error || isInvalid ? 'border-danger' : idleBorderClass}`}
      >
        {icon && <Icon name={icon} size={19} color="secondary" />}
        {prefix && (
          <AppText variant="row" color="secondary" aria-hidden>
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.highlight}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-0 py-3.5 text-[15px] font-medium text-primary outline-none ${inputProps.multiline ? 'max-h-40 min-h-24' : 'min-h-[52px]'}`}
          style={{ fontFamily: FONT_FAMILY }}
          onFocus={(event) => {
            setIsFocused(true);
            reportFocus?.(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            reportFocus?.(null);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
