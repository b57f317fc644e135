import { useLocalSearchParams } from 'expo-router';

import { ProductForm } from '@/components/product-form/ProductForm';
import { ProductFormSkeleton } from '@/components/product-form/ProductFormSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnsentBadge } from '@/components/ui/UnsentBadge';
import { useTranslation } from '@/contexts/language';
import { useProduct } from '@/hooks/products/useProducts';

export default function SavedProductScreen() {
  const { translate } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const productQuery = useProduct(productId);
  const status = productQuery.data?.status;

  return (
    <Screen>
      <ScreenHeader
        title={translate('productForm.editHeader')}
        subtitle={status && translate(`products.${status}`)}
        offlineMessage={translate('productForm.offline')}
        actions={<UnsentBadge resource={`product/${productId}`} />}
      />
      <QueryContent query={productQuery} skeleton={<ProductFormSkeleton />}>
        {(product) => <ProductForm key={productId} productId={productId} product={product} />}
      </QueryContent>
    </Screen>
  );
}
