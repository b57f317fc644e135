import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { ProductForm } from '@/components/product-form/ProductForm';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnsentBadge } from '@/components/ui/UnsentBadge';
import { useTranslation } from '@/contexts/language';
import { useProduct } from '@/hooks/products/useProducts';

export default function NewProductScreen() {
  const { translate } = useTranslation();
  const [productId] = useState(() => randomUUID());
  // The form stays open after a save if an upload or the submission fails.
  const product = useProduct(productId).data ?? null;

  return (
    <Screen>
      <ScreenHeader
        title={translate('productForm.newHeader')}
        offlineMessage={translate('productForm.offline')}
        actions={<UnsentBadge resource={`product/${productId}`} />}
      />
      <ProductForm productId={productId} product={product} />
    </Screen>
  );
}
