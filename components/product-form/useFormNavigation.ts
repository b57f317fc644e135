import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { FormProblem } from '@/hooks/products/listFormProblems';

import { FORM_STEPS, type FormStep, getFieldStep } from './formSteps';
import { navigateBack } from '../ui/ScreenHeader';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface FormPosition {
  step: FormStep;
  /** The field to scroll to. */
  field?: FormProblem['field'];
}

/** For a new product, the back tile, Android's back button and the back swipe go one step back. */
export function useFormNavigation({
  isNew,
  isImporting,
}: {
  isNew: boolean;
  isImporting: boolean;
}) {
  const navigation = useNavigation();
  const [position, setPosition] = useState<FormPosition>({ step: isNew ? 'type' : 'details' });
  const isClosingRef = useRef(false);
  const previousStep = isNew ? FORM_STEPS[FORM_STEPS.indexOf(position.step) - 1] : undefined;

  function openStep(step: FormStep) {
    void KeyboardController.dismiss();
    setPosition({ step });
  }

  // During an import, the form's `LeaveConfirmation` handles the action.
  usePreventRemove(previousStep !== undefined && !isImporting, ({ data: { action } }) => {
    const isStepBack = BACK_ACTION_TYPES.includes(action.type) && !isClosingRef.current;
    if (isStepBack && previousStep) openStep(previousStep);
    else navigation.dispatch(action);
  });

  return {
    position,
    openStep,
    openField: (field: FormProblem['field']) => setPosition({ step: getFieldStep(field), field }),
    closeForm: () => {
      isClosingRef.current = true;
      navigateBack();
    },
  };
}

export type FormNavigation = ReturnType<typeof useFormNavigation>;
