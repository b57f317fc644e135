import { router } from 'expo-router';

import { PublicProductRow } from '@/components/promotions/PublicProductRow';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { useRunningPromotions } from '@/hooks/promotions/usePromotions';
import { usePublicProductList } from '@/hooks/promotions/usePublicProducts';

export default function PromotionProductScreen() {
  const { translate } = useTranslation();
  const productsQuery = usePublicProductList();
  const promotedIds = useRunningPromotions().map(({ productId }) => productId);

  return (
    <Screen>
      <ScreenHeader
        title={translate('promotions.chooseTitle')}
        subtitle={translate('promotions.chooseSubtitle')}
        offlineMessage={translate('promotions.offline')}
      />
      <QueryContent query={productsQuery}>
        {({ items, hasMore }) =>
          items.length === 0 ? (
            <MessageState
              icon="cube-outline"
              title={translate('promotions.noProductsTitle')}
              message={translate('promotions.noProductsMessage')}
            >
              <Button
                label={translate('promotions.openProducts')}
                onPress={() => router.push('/products')}
              />
            </MessageState>
          ) : (
            <CardList
              data={items}
              keyExtractor={(product) => product.id}
              isLoadingMore={hasMore && !productsQuery.error}
              onEndReached={productsQuery.loadMore}
              renderItem={({ item: product }) => (
                <PublicProductRow
                  product={product}
                  isPromoted={promotedIds.includes(product.id)}
                  onPress={() => router.push(`/promotions/new/${product.id}`)}
                />
              )}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
