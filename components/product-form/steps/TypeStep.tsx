import { evaluate } from '@tanstack/react-form';
import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { type ProductType, productTypeSchema } from '@/domain/product';
import { convertValues } from '@/hooks/products/productFormValues';

import { ProductCover } from '../../products/ProductCover';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { Icon } from '../../ui/Icon';
import { ScrollContent } from '../../ui/ScrollContent';
import { getStepNameKey } from '../formSteps';
import { useProductFormContext } from '../productFormContext';
import { StepIntro } from '../StepIntro';

export function TypeStep() {
  const { translate } = useTranslation();
  const { values, isUntouched, changeType, navigation, submission } = useProductFormContext();
  const [unconfirmedType, setUnconfirmedType] = useState<ProductType | null>(null);

  function applyType(type: ProductType) {
    changeType(type);
    navigation.openStep('details');
  }

  function selectType(type: ProductType) {
    const losesSlots = values.type === 'booking' && type !== 'booking' && submission.slots?.length;
    const losesValues = !evaluate(convertValues(values, type), { ...values, type });
    if (losesSlots || losesValues) setUnconfirmedType(type);
    else applyType(type);
  }

  return (
    <ScrollContent>
      <StepIntro
        title={translate('productForm.typeTitle')}
        hint={translate('productForm.typeHint')}
      />
      {productTypeSchema.options.map((type) => {
        const isSelected = !isUntouched && type === values.type;
        return (
          <Card
            key={type}
            isDense
            onPress={() => selectType(type)}
            className="flex-row items-center gap-3"
          >
            <ProductCover type={type} coverKey={null} size={44} />
            <View className="flex-1">
              <AppText variant="row">{translate(`productTypes.${type}`)}</AppText>
              <AppText variant="detail" color="secondary">
                {translate(`productContent.${type}Summary`)}
              </AppText>
            </View>
            {isSelected ? (
              <Icon name="checkmark-circle" size={22} color="accent" />
            ) : (
              <Icon name="chevron-forward" size={16} color="secondary" />
            )}
          </Card>
        );
      })}
      {unconfirmedType && (
        <ConfirmationDialog
          title={translate('productForm.changeTypeTitle')}
          message={translate('productForm.changeTypeMessage', {
            step: translate(getStepNameKey('content', values.type)),
          })}
          confirmLabel={translate('productForm.changeType')}
          onConfirm={() => applyType(unconfirmedType)}
          onCancel={() => setUnconfirmedType(null)}
        />
      )}
    </ScrollContent>
  );
}
