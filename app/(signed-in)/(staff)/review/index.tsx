import { ReviewRow } from '@/components/review/ReviewRow';
import { CardList } from '@/components/ui/CardList';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { useReviewQueue } from '@/hooks/review/useReviewQueue';

export default function ReviewQueueScreen() {
  const { translate } = useTranslation();
  const queueQuery = useReviewQueue();

  return (
    <Screen>
      <ScreenHeader
        title={translate('review.title')}
        subtitle={translate('review.subtitle')}
        offlineMessage={translate('review.offline')}
      />
      <QueryContent query={queueQuery}>
        {({ items, hasMore }) =>
          items.length === 0 ? (
            <MessageState
              icon="checkmark-done-outline"
              title={translate('review.emptyTitle')}
              message={translate('review.emptyMessage')}
            />
          ) : (
            <CardList
              data={items}
              keyExtractor={(product) => product.id}
              isLoadingMore={hasMore && !queueQuery.error}
              onEndReached={queueQuery.loadMore}
              renderItem={({ item }) => <ReviewRow product={item} />}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
