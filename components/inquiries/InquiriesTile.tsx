import { useTranslation } from '@/contexts/language';
import { useUnreadMessageCount } from '@/hooks/inquiries/useUnreadMessageCount';

import { OverviewTile } from '../sell/OverviewTile';

export function InquiriesTile() {
  const { translate } = useTranslation();
  const count = useUnreadMessageCount('seller');

  return (
    <OverviewTile
      href="/inquiries"
      icon="chatbubbles-outline"
      tone="warning"
      title={translate('inquiries.sellerTitle')}
      detail={
        count > 0
          ? translate('inquiries.unreadCount', { count })
          : translate('inquiries.tileDetail')
      }
      badgeCount={count}
    />
  );
}
