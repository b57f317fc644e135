import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';
import { hasOpenRevision } from '@/domain/productChanges';
import { isProductPublic } from '@/domain/productStatus';

import { DiscardRevisionButton } from './DiscardRevisionButton';
import { HiddenNotice } from './HiddenNotice';
import { useProductFormContext } from './productFormContext';
import { TakedownNotice } from '../moderation/TakedownNotice';
import { RevisionChanges } from '../products/RevisionChanges';
import { Notice } from '../ui/Notice';

function ReviewNotice({ product }: { product: Product }) {
  const { translate } = useTranslation();

  if (product.reviewState === 'approved') {
    return <Notice tone="info" message={translate('productForm.approvedNote')} />;
  }
  if (hasOpenRevision(product) && isProductPublic(product)) {
    const key = product.reviewState === 'pending' ? 'revisionPending' : 'revisionRejected';
    const tone = product.reviewState === 'pending' ? 'warning' : 'info';
    return <Notice tone={tone} message={translate(`productForm.${key}`)} />;
  }
  if (product.reviewState !== 'pending') return null;
  return <Notice tone="warning" message={translate('productForm.inReviewNote')} />;
}

/** Explains where the product is in review. Only a rejection is repeated on every step. */
export function ProductStatusSection({ product }: { product: Product }) {
  const { translate } = useTranslation();
  const { step } = useProductFormContext().navigation.position;

  if (product.takedownReason !== null) {
    return step === 'details' && <TakedownNotice kind="product" reason={product.takedownReason} />;
  }
  return (
    <>
      {product.reviewState === 'rejected' && (
        <Notice
          tone="danger"
          message={translate('productForm.rejectedNote', { reason: product.rejectReason ?? '' })}
        />
      )}
      {step === 'details' && (
        <>
          {product.isHidden && <HiddenNotice productId={product.id} />}
          <ReviewNotice product={product} />
          <RevisionChanges product={product} />
          {hasOpenRevision(product) && <DiscardRevisionButton />}
        </>
      )}
    </>
  );
}
