import { router } from 'expo-router';
import { useState } from 'react';

import { ProductRow } from '@/components/products/ProductRow';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { FilterChips } from '@/components/ui/FilterChips';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { type ProductStatus, productStatusSchema } from '@/domain/product';
import { useMarkProductNotificationsRead } from '@/hooks/notifications/useProductNotifications';
import { useProductList } from '@/hooks/products/useProducts';

export default function OwnProductsScreen() {
  const { translate } = useTranslation();
  const [status, setStatus] = useState<ProductStatus | null>(null);
  const productsQuery = useProductList(status);
  const hasNoProducts = status === null && productsQuery.data?.items.length === 0;
  const openNewProduct = () => router.push('/products/new');
  useMarkProductNotificationsRead();

  const emptyState = hasNoProducts ? (
    <MessageState
      icon="cube-outline"
      title={translate('products.emptyTitle')}
      message={translate('products.emptyMessage')}
    >
      <Button icon="add" label={translate('products.create')} onPress={openNewProduct} />
    </MessageState>
  ) : (
    <MessageState
      icon="filter-outline"
      title={translate('products.noMatchTitle')}
      message={translate('products.noMatchMessage')}
    >
      <Button
        variant="secondary"
        label={translate('products.showAll')}
        onPress={() => setStatus(null)}
      />
    </MessageState>
  );

  return (
    <Screen>
      <ScreenHeader
        title={translate('products.title')}
        actions={
          !hasNoProducts && (
            <Button
              isCompact
              icon="add"
              label={translate('products.new')}
              onPress={openNewProduct}
            />
          )
        }
      >
        {!hasNoProducts && (
          <FilterChips
            values={productStatusSchema.options}
            selectedValue={status}
            getLabel={(value) => translate(`products.${value}`)}
            onSelect={setStatus}
          />
        )}
      </ScreenHeader>
      <QueryContent key={status} query={productsQuery}>
        {({ items, hasMore }) =>
          items.length === 0 ? (
            emptyState
          ) : (
            <CardList
              data={items}
              keyExtractor={(product) => product.id}
              isLoadingMore={hasMore && !productsQuery.error}
              onEndReached={productsQuery.loadMore}
              renderItem={({ item }) => <ProductRow product={item} />}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
