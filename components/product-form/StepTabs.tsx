import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';

import { FORM_STEPS, getFieldStep, getStepNameKey } from './formSteps';
import { useProductFormContext } from './productFormContext';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

/** The parts of an existing product. The type is fixed after the first submission. */
export function StepTabs() {
  const { translate } = useTranslation();
  const { product, values, navigation, submission } = useProductFormContext();
  const steps = FORM_STEPS.filter((step) => step !== 'type' || product?.reviewState === 'draft');

  return (
    <View role="tablist" className="flex-row border-b border-border bg-card px-5">
      {steps.map((step) => {
        const isSelected = step === navigation.position.step;
        const hasProblem = submission.problems.some(({ field }) => getFieldStep(field) === step);
        return (
          <ScalePressable
            key={step}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.openStep(step)}
            className={`min-h-11 flex-1 flex-row items-center justify-center gap-1 border-b-2 ${isSelected ? 'border-accent' : 'border-transparent'}`}
          >
            <AppText variant="row" color={isSelected ? 'accent' : 'secondary'} className="shrink">
              {translate(getStepNameKey(step, values.type))}
            </AppText>
            {hasProblem && <Icon name="alert-circle" size={16} color="danger" />}
          </ScalePressable>
        );
      })}
    </View>
  );
}
