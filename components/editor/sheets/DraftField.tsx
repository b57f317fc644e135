import { useRef } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { getLengthErrorCode } from '@/domain/pageText';
import type { DraftBinding } from '@/hooks/editor/useEditorState';

import { FieldFocusContext } from './SheetContent';
import { TextField, type TextFieldProps } from '../../ui/TextField';

/** An autosaved field, and a direct child of `SheetContent`. A length error replaces `error`. */
export function DraftField({ field, error, ...fieldProps }: DraftBinding & TextFieldProps) {
  const { translate } = useTranslation();
  const reportFocus = useRequiredContext(FieldFocusContext, 'FieldFocusContext');
  const offsetRef = useRef(0);
  const lengthErrorCode = getLengthErrorCode(field, fieldProps.value);

  return (
    <View onLayout={({ nativeEvent }) => (offsetRef.current = nativeEvent.layout.y)}>
      <TextField
        {...fieldProps}
        error={lengthErrorCode ? translate(`validation.${lengthErrorCode}`) : error}
        onFocus={() => reportFocus(offsetRef.current)}
      />
    </View>
  );
}
