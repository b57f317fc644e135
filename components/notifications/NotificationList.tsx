import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDate } from '@/domain/dates';
import { getPushData, type UserNotification } from '@/domain/notification';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';
import { useNotificationOpener } from '@/hooks/notifications/useNotificationOpener';

import { NotificationRow } from './NotificationRow';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/CardList';

interface NotificationListProps {
  notifications: UserNotification[];
  isLoadingMore: boolean;
  onEndReached: () => void;
}

/** `notifications` are newest first. The first one of each day carries the date heading. */
export function NotificationList({ notifications, ...listProps }: NotificationListProps) {
  const { language, translate } = useTranslation();
  const openNotification = useNotificationOpener();
  const today = formatSeoulDate(useCurrentTime(), language);

  function getHeading(notification: UserNotification | undefined) {
    const date = notification && formatSeoulDate(notification.createdAt, language);
    return date === today ? translate('notifications.today') : date;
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
