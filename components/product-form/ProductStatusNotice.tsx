import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';
import { isProductPublic } from '@/domain/productStatus';

import { Notice } from '../ui/Notice';

/** Explains where the product is in review, and what saving it does. */
export function ProductStatusNotice({ product }: { product: Product }) {
  const { translate } = useTranslation();
  const saleNote = isProductPublic(product) ? ` ${translate('productForm.staysOnSale')}` : '';

  switch (product.reviewState) {
    case 'draft':
      return null;
    case 'pending':
      return <Notice tone="warning" message={translate('productForm.inReviewNote') + saleNote} />;
    case 'approved':
      return <Notice tone="info" message={translate('productForm.approvedNote') + saleNote} />;
    case 'rejected':
      return (
        <>
          <Notice
            tone="danger"
            message={translate('productForm.rejectedNote', { reason: product.rejectReason ?? '' })}
          />
          {saleNote !== '' && <Notice tone="info" message={saleNote.trim()} />}
        </>
      );
  }
}
