import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useProductList } from '@/hooks/products/useProducts';
import { spacing } from '@/theme/tokens';

import { InlineSheet } from './InlineSheet';
import { ProductChoice } from './ProductChoice';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { MessageState } from '../../ui/MessageState';
import { QueryContent } from '../../ui/QueryContent';

interface ProductPickerSheetProps {
  isProductOnPage: (productId: string) => boolean;
  onChoose: (productId: string) => void;
  onBack: () => void;
  onClose: () => void;
}

export function ProductPickerSheet(props: ProductPickerSheetProps) {
  const { isProductOnPage, onChoose, onBack, onClose } = props;
  const { translate } = useTranslation();
  const productsQuery = useProductList(null);

  return (
    <InlineSheet
      title={translate('editor.chooseProduct')}
      onBack={onBack}
      onClose={onClose}
      isChoice
    >
      <View className="h-[370px] shrink overflow-hidden">
        <QueryContent query={productsQuery}>
          {({ items, hasMore }) =>
            items.length === 0 ? (
              <MessageState
                icon="cube-outline"
                title={translate('editor.noProductsTitle')}
                message={translate('editor.noProductsMessage')}
              />
            ) : (
              <CardList
                data={items}
                keyExtractor={(product) => product.id}
                contentContainerStyle={{ paddingHorizontal: spacing.screenEdge, paddingTop: 4 }}
                isLoadingMore={hasMore && !productsQuery.error}
                onEndReached={productsQuery.loadMore}
                renderItem={({ item: product }) => (
                  <ProductChoice
                    product={product}
                    isOnPage={isProductOnPage(product.id)}
                    onPress={() => onChoose(product.id)}
                  />
                )}
              />
            )
          }
        </QueryContent>
      </View>
      <View className="px-5 py-3">
        <Button
          icon="add"
          label={translate('editor.createProduct')}
          onPress={() => router.push('/products/new')}
        />
      </View>
    </InlineSheet>
  );
}
