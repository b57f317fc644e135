import { useTranslation } from '@/contexts/language';

import { RichTextField } from '../rich-text/RichTextField';
import { useFormField } from '../ui/useAppForm';

export function DescriptionField() {
  const { translate } = useTranslation();
  const { value, setValue, error } = useFormField<string>();

  return (
    <RichTextField
      label={translate('productForm.descriptionHtml')}
      placeholder={translate('productForm.descriptionPlaceholder')}
      initialHtml={value}
      error={error}
      onChangeHtml={setValue}
    />
  );
}
