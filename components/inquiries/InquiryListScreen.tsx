import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import type { InquiryRole } from '@/domain/inquiry';
import { useInquiryList } from '@/hooks/inquiries/useInquiryList';

import { InquiryRow } from './InquiryRow';
import { formatMessageTime, useDayFormatter } from './useDayFormatter';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { MessageState } from '../ui/MessageState';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Inquiries for a seller, and My Inquiries for a buyer. */
export function InquiryListScreen({ userRole }: { userRole: InquiryRole }) {
  const { translate } = useTranslation();
  const { formatDay, isToday } = useDayFormatter();
  const query = useInquiryList(userRole);
  const formatTime = (date: Date) => (isToday(date) ? formatMessageTime(date) : formatDay(date));

  const emptyState = (
    <MessageState
      icon="chatbubbles-outline"
      title={translate('inquiries.emptyTitle')}
      message={translate(`inquiries.${userRole}EmptyMessage`)}
    >
      <Button
        variant="secondary"
        label={translate(`inquiries.${userRole}EmptyAction`)}
        onPress={() =>
          userRole === 'seller' ? router.push('/orders') : router.dismissTo('/library')
        }
      />
    </MessageState>
  );

  return (
    <Screen>
      <ScreenHeader title={translate(`inquiries.${userRole}Title`)} />
      <QueryContent query={query}>
        {({ items, hasMore }) =>
          items.length === 0 ? (
            emptyState
          ) : (
            <CardList
              data={items}
              keyExtractor={(summary) => summary.id}
              isLoadingMore={hasMore && !query.error}
              onEndReached={query.loadMore}
              renderItem={({ item }) => (
                <InquiryRow summary={item} timeText={formatTime(item.lastMessageAt)} />
              )}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
