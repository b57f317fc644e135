import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { UserNotification } from '@/domain/notification';
import { getNotificationText } from '@/domain/notificationText';

import { notificationIcons } from './notificationIcons';
import { formatMessageTime } from '../inquiries/useDayFormatter';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

interface NotificationRowProps {
  notification: UserNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { language, translate } = useTranslation();
  const { kind, isRead, createdAt } = notification;
  const { title, body } = getNotificationText(notification, language);

  return (
    <Card isDense onPress={onPress} className="flex-row items-start gap-3">
      <IconTile {...notificationIcons[kind]} />
      <View className="flex-1 pr-1">
        <View className="flex-row items-baseline gap-2">
          <AppText variant={isRead ? 'body' : 'strong'} numberOfLines={2} className="flex-1">
            {title}
          </AppText>
          <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.5}>
            {formatMessageTime(createdAt)}
          </AppText>
        </View>
        <View className="flex-row gap-2">
          <AppText
            variant="detail"
            color={isRead ? 'secondary' : 'primary'}
            numberOfLines={4}
            className="flex-1"
          >
            {body}
          </AppText>
          {!isRead && (
            <View
              role="img"
              aria-label={translate('notifications.unread')}
              className="mt-[5px] size-2.5 rounded-full bg-highlight"
            />
          )}
        </View>
      </View>
    </Card>
  );
}
