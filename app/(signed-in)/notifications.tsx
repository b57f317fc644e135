import { router } from 'expo-router';

import { NotificationList } from '@/components/notifications/NotificationList';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { MAX_UNREAD_COUNT } from '@/domain/notification';
import { useNotificationList } from '@/hooks/notifications/useNotificationList';
import { useUnreadNotificationQuery } from '@/hooks/notifications/useNotificationState';

export default function NotificationListScreen() {
  const { translate } = useTranslation();
  const { writeQueue } = useSession();
  const listQuery = useNotificationList();
  const unread = useUnreadNotificationQuery().data ?? [];
  const unreadCount = unread.length < MAX_UNREAD_COUNT ? unread.length : `${MAX_UNREAD_COUNT - 1}+`;
  const [newestUnread] = unread;

  const markAllButton = newestUnread && (
    <IconButton
      icon="checkmark-done"
      label={translate('notifications.markAllRead')}
      onPress={() =>
        writeQueue.enqueue({ type: 'markAllNotificationsRead', readUntil: newestUnread.createdAt })
      }
    />
  );

  const emptyState = (
    <MessageState
      icon="notifications-outline"
      title={translate('notifications.emptyTitle')}
      message={translate('notifications.emptyMessage')}
    >
      <Button
        variant="secondary"
        label={translate('notifications.openSettings')}
        onPress={() => router.push('/settings')}
      />
    </MessageState>
  );

  return (
    <Screen>
      <ScreenHeader
        title={translate('notifications.title')}
        subtitle={newestUnread && translate('notifications.unreadCount', { unreadCount })}
        actions={markAllButton}
      />
      <QueryContent query={listQuery}>
        {({ items, hasMore }) =>
          items.length === 0 ? (
            emptyState
          ) : (
            <NotificationList
              notifications={items}
              isLoadingMore={hasMore && !listQuery.error}
              onEndReached={listQuery.loadMore}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
