import { useTranslation } from '@/contexts/language';
import { getLengthErrorCode } from '@/domain/pageText';
import type { DraftBinding } from '@/hooks/editor/useEditorState';

import { TextField, type TextFieldProps } from '../../ui/TextField';

/** An autosaved field. A length error replaces `error`. */
export function DraftField({ field, error, ...fieldProps }: DraftBinding & TextFieldProps) {
  const { translate } = useTranslation();
  const lengthErrorCode = getLengthErrorCode(field, fieldProps.value);

  return (
    <TextField
      {...fieldProps}
      error={lengthErrorCode ? translate(`validation.${lengthErrorCode}`) : error}
    />
  );
}
