import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useBadge } from '@/hooks/notifications/useBadge';

import { CountBadge } from '../ui/CountBadge';
import { IconButton } from '../ui/IconButton';

export function NotificationsButton() {
  const { translate } = useTranslation();
  const { count = 0 } = useBadge('all');

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={translate(count > 0 ? 'notifications.unreadLabel' : 'notifications.title', {
          count,
        })}
        onPress={() => router.push('/notifications')}
      />
      <View className="pointer-events-none absolute -right-1.5 -top-1.5">
        <CountBadge count={count} />
      </View>
    </View>
  );
}
