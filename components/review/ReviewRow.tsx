import { router } from 'expo-router';

import type { Product } from '@/domain/product';

import { ReviewActions } from './ReviewActions';
import { SubmissionSummary } from './SubmissionSummary';
import { ProductCover } from '../products/ProductCover';
import { Card } from '../ui/Card';
import { ScalePressable } from '../ui/ScalePressable';

export function ReviewRow({ product }: { product: Product }) {
  function openProduct() {
    router.push({ pathname: '/review/[productId]', params: { productId: product.id } });
  }

  return (
    <Card isDense className="gap-3">
      <ScalePressable onPress={openProduct} className="flex-row items-center gap-3">
        <ProductCover type={product.type} coverKey={product.coverKey} size={72} />
        <SubmissionSummary product={product} />
      </ScalePressable>
      {/* The list recycles rows, and the key keeps one product's decision from reaching another. */}
      <ReviewActions key={product.id} isCompact product={product} onReviewAgain={openProduct} />
    </Card>
  );
}
