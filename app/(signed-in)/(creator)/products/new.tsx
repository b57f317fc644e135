import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { ProductForm } from '@/components/product-form/ProductForm';
import { Screen } from '@/components/ui/Screen';
import { useProduct } from '@/hooks/products/useProducts';

export default function NewProductScreen() {
  const [productId] = useState(() => randomUUID());
  const product = useProduct(productId).data ?? null;

  return (
    <Screen>
      <ProductForm isNew productId={productId} product={product} />
    </Screen>
  );
}
