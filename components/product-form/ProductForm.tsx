import type { Product, ProductType } from '@/domain/product';

import type { FormStep } from './formSteps';
import { NewProductHeader } from './NewProductHeader';
import { ProblemSheet } from './ProblemSheet';
import { ProductFormContext } from './productFormContext';
import { AssetsStep } from './steps/AssetsStep';
import { BookingStep } from './steps/BookingStep';
import { DetailsStep } from './steps/DetailsStep';
import { MembershipStep } from './steps/MembershipStep';
import { QuestionsStep } from './steps/QuestionsStep';
import { TypeStep } from './steps/TypeStep';
import { StepTabs } from './StepTabs';
import { useFormNavigation } from './useFormNavigation';
import { useProductForm } from './useProductForm';
import { useProductSubmission } from './useProductSubmission';

function StepContent({ step, type }: { step: FormStep; type: ProductType }) {
  if (step === 'type') return <TypeStep />;
  if (step === 'details') return <DetailsStep />;
  if (type === 'membership') return <MembershipStep />;
  if (type === 'booking') return <BookingStep />;
  if (type === 'commission') return <QuestionsStep />;
  return <AssetsStep type={type} />;
}

interface ProductFormProps {
  productId: string;
  /** `null` until the first save. */
  product: Product | null;
  isNew?: boolean;
}

export function ProductForm({ productId, product, isNew = false }: ProductFormProps) {
  const formState = useProductForm(productId, product);
  const navigation = useFormNavigation({ isNew });
  const submission = useProductSubmission(formState, navigation.closeForm);

  return (
    <ProductFormContext value={{ ...formState, isNew, navigation, submission }}>
      {isNew ? <NewProductHeader /> : <StepTabs />}
      <StepContent step={navigation.position.step} type={formState.values.type} />
      {submission.isProblemListOpen && <ProblemSheet />}
    </ProductFormContext>
  );
}
