import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { type MissingField, productDraftSchema } from '@/domain/productDraft';

import { CoverField } from './CoverField';
import { DescriptionField } from './DescriptionField';
import { FilesField } from './FilesField';
import { PriceField } from './PriceField';
import type { ProductFormState } from './useProductForm';

interface ProductFieldsProps {
  formState: ProductFormState;
  missingFields: MissingField[];
}

export function ProductFields({ formState, missingFields }: ProductFieldsProps) {
  const { translate } = useTranslation();
  const { form, fileUploads, descriptionVersion } = formState;
  // A save that waits for an upload would otherwise send half-typed text and close the form.
  const textListeners = { onChange: fileUploads.stopWaiting };

  function getMissingMessage(name: MissingField['field']) {
    const code = missingFields.find(({ field }) => field === name)?.code;
    return code && translate(`validation.${code}`);
  }

  return (
    <View className="gap-5">
      <form.AppField
        name="title"
        listeners={textListeners}
        validators={{ onChange: productDraftSchema.shape.title }}
      >
        {(field) => (
          <field.TextField
            label={translate('productForm.title')}
            placeholder={translate('productForm.titlePlaceholder')}
            enterKeyHint="done"
            error={getMissingMessage('title')}
          />
        )}
      </form.AppField>
      <form.AppField
        name="descriptionHtml"
        listeners={textListeners}
        validators={{ onChange: productDraftSchema.shape.descriptionHtml }}
      >
        {() => <DescriptionField key={descriptionVersion} />}
      </form.AppField>
      <form.AppField name="price" listeners={textListeners}>
        {() => <PriceField missingMessage={getMissingMessage('price')} />}
      </form.AppField>
      <form.AppField name="coverKey">
        {() => <CoverField fileUploads={fileUploads} />}
      </form.AppField>
      <form.AppField name="assets">
        {() => (
          <FilesField fileUploads={fileUploads} missingMessage={getMissingMessage('assets')} />
        )}
      </form.AppField>
    </View>
  );
}
