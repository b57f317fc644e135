import { useTranslation } from '@/contexts/language';

import { useBlurValidation } from './useBlurValidation';
import { TextField } from '../../ui/TextField';
import { useFormField } from '../../ui/useAppForm';

export function VideoLinkField() {
  const { translate } = useTranslation();
  const { value, setValue } = useFormField<string>();
  const validationProps = useBlurValidation('videoUrl');

  return (
    <TextField
      {...validationProps}
      label={translate('productForm.videoUrl')}
      hint={translate('productForm.videoUrlHint')}
      placeholder="youtube.com/watch?v=…"
      icon="play-circle-outline"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={setValue}
    />
  );
}
