import { useLocalSearchParams } from 'expo-router';

import { ProductForm } from '@/components/product-form/ProductForm';
import { ProductMenu } from '@/components/products/ProductMenu';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { navigateBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnsentBadge } from '@/components/ui/UnsentBadge';
import { useTranslation } from '@/contexts/language';
import { useMarkProductNotificationsRead } from '@/hooks/notifications/useProductNotifications';
import { useProduct } from '@/hooks/products/useProducts';
import { getProductStatusKey } from '@/i18n/getProductStatusKey';

export default function SavedProductScreen() {
  const { translate } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const productQuery = useProduct(productId);
  const product = productQuery.data;
  useMarkProductNotificationsRead(productId);

  return (
    <Screen>
      <ScreenHeader
        title={product?.title || translate('productForm.editHeader')}
        subtitle={
          product
            ? `${translate(`productTypes.${product.type}`)} · ${translate(getProductStatusKey(product))}`
            : undefined
        }
        offlineMessage={translate('productForm.offline')}
        actions={
          <>
            <UnsentBadge resource={`product/${productId}`} />
            {product && <ProductMenu product={product} onDeleted={navigateBack} />}
          </>
        }
      />
      <QueryContent query={productQuery} skeleton={<FormSkeleton fieldCount={4} />}>
        {(loadedProduct) => (
          <ProductForm key={productId} productId={productId} product={loadedProduct} />
        )}
      </QueryContent>
    </Screen>
  );
}
