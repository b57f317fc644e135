import { useTranslation } from '@/contexts/language';
import type { Product, ProductType } from '@/domain/product';

import type { FormStep } from './formSteps';
import { NewProductHeader } from './NewProductHeader';
import { ProblemSheet } from './ProblemSheet';
import { FormActionsContext, ProductFormContext } from './productFormContext';
import { AssetsStep } from './steps/AssetsStep';
import { BookingStep } from './steps/BookingStep';
import { DetailsStep } from './steps/DetailsStep';
import { MembershipStep } from './steps/MembershipStep';
import { QuestionsStep } from './steps/QuestionsStep';
import { TypeStep } from './steps/TypeStep';
import { StepTabs } from './StepTabs';
import { useAssetImport } from './useAssetImport';
import { useFormNavigation } from './useFormNavigation';
import { useProductForm } from './useProductForm';
import { useProductSubmission } from './useProductSubmission';
import { LeaveConfirmation } from '../ui/LeaveConfirmation';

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
  const { translate } = useTranslation();
  const formState = useProductForm(productId, product);
  const { form, showUndoToast } = formState;
  const assetImport = useAssetImport(formState);
  const navigation = useFormNavigation({ isNew, isImporting: assetImport.isPending });
  const submission = useProductSubmission(formState, navigation.closeForm);

  return (
    <ProductFormContext value={{ ...formState, isNew, assetImport, navigation, submission }}>
      {isNew ? <NewProductHeader /> : <StepTabs />}
      <FormActionsContext value={{ form, showUndoToast }}>
        <StepContent step={navigation.position.step} type={formState.values.type} />
      </FormActionsContext>
      {submission.isProblemListOpen && <ProblemSheet />}
      <LeaveConfirmation
        isRequired={assetImport.isPending}
        message={translate('uploads.leaveMessage')}
      />
    </ProductFormContext>
  );
}
