import { router } from 'expo-router';

import { PromotionList } from '@/components/promotions/PromotionList';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/SkeletonBlock';
import { useTranslation } from '@/contexts/language';
import { formatKrw } from '@/domain/price';
import { DAILY_COST_KRW } from '@/domain/promotion';
import { usePromotionList } from '@/hooks/promotions/usePromotions';

export default function PromotionsScreen() {
  const { translate } = useTranslation();
  const promotionsQuery = usePromotionList();
  const isEmpty = promotionsQuery.data?.items.length === 0;
  const chooseProduct = () => router.push('/promotions/new');

  return (
    <Screen>
      <ScreenHeader
        title={translate('promotions.title')}
        offlineMessage={translate('promotions.offline')}
        actions={
          !isEmpty && (
            <Button
              isCompact
              icon="add"
              label={translate('promotions.new')}
              onPress={chooseProduct}
            />
          )
        }
      />
      <QueryContent
        query={promotionsQuery}
        skeleton={
          <SkeletonGroup>
            <SkeletonBlock className="h-56 rounded-card" />
            <SkeletonBlock className="h-44 rounded-card" />
          </SkeletonGroup>
        }
      >
        {({ items, hasMore }) =>
          isEmpty ? (
            <MessageState
              icon="megaphone-outline"
              title={translate('promotions.emptyTitle')}
              message={translate('promotions.emptyMessage', { price: formatKrw(DAILY_COST_KRW) })}
            >
              <Button label={translate('promotions.promoteProduct')} onPress={chooseProduct} />
            </MessageState>
          ) : (
            <PromotionList
              promotions={items}
              isLoadingMore={hasMore && !promotionsQuery.error}
              onEndReached={promotionsQuery.loadMore}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
