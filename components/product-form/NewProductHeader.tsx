import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';

import { FORM_STEPS, getStepNameKey } from './formSteps';
import { useProductFormContext } from './productFormContext';
import { ScreenHeader } from '../ui/ScreenHeader';
import { UnsentBadge } from '../ui/UnsentBadge';

export function NewProductHeader() {
  const { translate } = useTranslation();
  const { productId, values, navigation } = useProductFormContext();
  const { step } = navigation.position;
  const stepNumber = FORM_STEPS.indexOf(step) + 1;
  const stepLabel = translate('productForm.stepOf', {
    number: stepNumber,
    total: FORM_STEPS.length,
    name: translate(getStepNameKey(step, values.type)),
  });

  return (
    <>
      <ScreenHeader
        title={translate(
          step === 'type' ? 'productForm.newProduct' : `productForm.${values.type}Header`,
        )}
        subtitle={stepLabel}
        offlineMessage={translate('productForm.offline')}
        actions={<UnsentBadge resource={`product/${productId}`} />}
      />
      <View
        accessible
        role="progressbar"
        aria-label={stepLabel}
        aria-valuemin={0}
        aria-valuemax={FORM_STEPS.length}
        aria-valuenow={stepNumber}
        className="flex-row gap-1.5 px-5 pb-1 pt-4"
      >
        {FORM_STEPS.map((name, index) => (
          <View
            key={name}
            className={`h-[5px] flex-1 rounded-full ${index < stepNumber ? 'bg-highlight' : 'bg-border'}`}
          />
        ))}
      </View>
    </>
  );
}
