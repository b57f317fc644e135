import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { productDraftSchema } from '@/domain/productDraft';

import { FormRichTextField } from '../../rich-text/FormRichTextField';
import { ScrollContent } from '../../ui/ScrollContent';
import { FieldAnchor } from '../FieldAnchor';
import { CoverField } from '../fields/CoverField';
import { PreviewImagesField } from '../fields/PreviewImagesField';
import { PriceField } from '../fields/PriceField';
import { VideoLinkField } from '../fields/VideoLinkField';
import { useProductFormContext } from '../productFormContext';
import { ProductFormFooter } from '../ProductFormFooter';
import { StepIntro } from '../StepIntro';

export function DetailsStep() {
  const { translate } = useTranslation();
  const { form, submission } = useProductFormContext();

  return (
    <ScrollContent footer={<ProductFormFooter />}>
      <StepIntro
        title={translate('productForm.detailsTitle')}
        hint={translate('productForm.detailsHint')}
      />
      <View className="gap-5">
        <FieldAnchor field="title">
          <form.AppField name="title" validators={{ onChange: productDraftSchema.shape.title }}>
            {(field) => (
              <field.TextField
                label={translate('productForm.title')}
                placeholder={translate('productForm.titlePlaceholder')}
                enterKeyHint="done"
                error={submission.getError('title')}
              />
            )}
          </form.AppField>
        </FieldAnchor>
        <FieldAnchor field="descriptionHtml">
          <form.AppField
            name="descriptionHtml"
            validators={{ onChange: productDraftSchema.shape.descriptionHtml }}
          >
            {() => (
              <FormRichTextField
                label={translate('productForm.descriptionHtml')}
                placeholder={translate('productForm.descriptionPlaceholder')}
                error={submission.getError('descriptionHtml')}
              />
            )}
          </form.AppField>
        </FieldAnchor>
        <FieldAnchor field="price">
          <form.AppField name="price">{() => <PriceField />}</form.AppField>
        </FieldAnchor>
        <form.AppField name="coverKey">{() => <CoverField />}</form.AppField>
        <form.AppField name="previewKeys">{() => <PreviewImagesField />}</form.AppField>
        <FieldAnchor field="videoUrl">
          <form.AppField name="videoUrl">{() => <VideoLinkField />}</form.AppField>
        </FieldAnchor>
      </View>
    </ScrollContent>
  );
}
