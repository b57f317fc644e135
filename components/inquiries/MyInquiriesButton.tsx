import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useUnreadMessageCount } from '@/hooks/inquiries/useUnreadMessageCount';

import { CountBadge } from '../ui/CountBadge';
import { IconButton } from '../ui/IconButton';

export function MyInquiriesButton() {
  const { translate } = useTranslation();
  const count = useUnreadMessageCount('buyer');
  const title = translate('inquiries.buyerTitle');

  return (
    <View>
      <IconButton
        icon="chatbubbles-outline"
        label={count > 0 ? `${title}, ${translate('inquiries.unreadCount', { count })}` : title}
        onPress={() => router.push('/my-inquiries')}
      />
      <View className="pointer-events-none absolute -right-1.5 -top-1.5">
        <CountBadge count={count} />
      </View>
    </View>
  );
}
