import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';

import { LeaveConfirmation } from './LeaveConfirmation';
import { ProductFields } from './ProductFields';
import { ProductFormFooter } from './ProductFormFooter';
import { ProductStatusNotice } from './ProductStatusNotice';
import { useProductForm } from './useProductForm';
import { useProductSubmission } from './useProductSubmission';
import { VisibilityCard } from './VisibilityCard';
import { RefusedWriteNotice } from '../ui/RefusedWriteNotice';
import { ScrollContent } from '../ui/ScrollContent';

interface ProductFormProps {
  productId: string;
  /** `null` until the first save. */
  product: Product | null;
}

export function ProductForm({ productId, product }: ProductFormProps) {
  const { translate } = useTranslation();
  const formState = useProductForm(product);
  const submission = useProductSubmission(productId, formState);
  const { hasUnsavedInput, fileUploads } = formState;

  return (
    <>
      <ScrollContent
        footer={
          <ProductFormFooter
            product={product}
            submission={submission}
            hasUnsavedInput={hasUnsavedInput}
          />
        }
      >
        <RefusedWriteNotice resource={`product/${productId}`} />
        {product?.hasPublishedCopy && <VisibilityCard product={product} />}
        {product && <ProductStatusNotice product={product} />}
        <ProductFields formState={formState} missingFields={submission.missingFields} />
      </ScrollContent>
      <LeaveConfirmation
        isRequired={hasUnsavedInput}
        message={translate(
          fileUploads.uploads.length > 0
            ? 'productForm.leaveUploadMessage'
            : 'productForm.leaveMessage',
        )}
      />
    </>
  );
}
