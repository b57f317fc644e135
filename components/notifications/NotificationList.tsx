import { View } from 'react-native';

import { getPushData, type UserNotification } from '@/domain/notification';
import { useNotificationOpener } from '@/hooks/notifications/useNotificationOpener';

import { NotificationRow } from './NotificationRow';
import { useDayFormatter } from '../inquiries/useDayFormatter';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/CardList';

interface NotificationListProps {
  notifications: UserNotification[];
  isLoadingMore: boolean;
  onEndReached: () => void;
}

/** `notifications` are newest first. The first one of each day carries the date heading. */
export function NotificationList({ notifications, ...listProps }: NotificationListProps) {
  const { formatDay } = useDayFormatter();
  const openNotification = useNotificationOpener();

  function getHeading(notification: UserNotification | undefined) {
    return notification && formatDay(notification.createdAt);
  }

  return (
    <CardList
      {...listProps}
      data={notifications}
      keyExtractor={({ id }) => id}
      renderItem={({ item: notification, index }) => (
        <View className="gap-2">
          {getHeading(notification) !== getHeading(notifications[index - 1]) && (
            <AppText role="heading" variant="label" color="secondary" className="pt-1">
              {getHeading(notification)}
            </AppText>
          )}
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(getPushData(notification))}
          />
        </View>
      )}
    />
  );
}
