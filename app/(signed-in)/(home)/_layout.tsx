import { Tabs } from 'expo-router/js-tabs';

import { FloatingTabBar } from '@/components/ui/FloatingTabBar';
import { Icon } from '@/components/ui/Icon';
import { useTranslation } from '@/contexts/language';
import { useUnreadMessageCount } from '@/hooks/inquiries/useUnreadMessageCount';
import { useBadge } from '@/hooks/notifications/useBadge';

function createTabIcon(name: 'storefront' | 'library') {
  return function renderTabIcon({ focused }: { focused: boolean }) {
    return (
      <Icon name={focused ? name : `${name}-outline`} color={focused ? 'accent' : 'secondary'} />
    );
  };
}

export default function HomeTabs() {
  const { translate } = useTranslation();
  const newOrderCount = useBadge('orders').count ?? 0;
  const sellerMessageCount = useUnreadMessageCount('seller');
  const buyerMessageCount = useUnreadMessageCount('buyer');

  return (
    <Tabs
      initialRouteName="library"
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen
        name="sell"
        options={{
          title: translate('common.sellTab'),
          tabBarIcon: createTabIcon('storefront'),
          tabBarBadge: newOrderCount + sellerMessageCount,
        }}
      />
      <Tabs.Screen
        name="library"
        options={{
          title: translate('common.libraryTab'),
          tabBarIcon: createTabIcon('library'),
          tabBarBadge: buyerMessageCount,
        }}
      />
    </Tabs>
  );
}
