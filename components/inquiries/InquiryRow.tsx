import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { InquirySummary } from '@/hooks/inquiries/inquirySummaries';

import { CounterpartAvatar } from './CounterpartAvatar';
import { openInquiry } from './openInquiry';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { UnsentBadge } from '../ui/UnsentBadge';

export function InquiryRow({ summary, timeText }: { summary: InquirySummary; timeText: string }) {
  const { translate } = useTranslation();
  const { id, counterpartName, productTitle, avatarKey, isOwnPreview, unreadCount } = summary;
  const name = counterpartName || translate('inquiries.deletedAccount');
  const preview = summary.preview || translate('inquiries.photo');
  const isUnread = unreadCount > 0;

  return (
    <Card
      isDense
      onPress={() => openInquiry(id, { counterpartName, productTitle })}
      className="flex-row items-center gap-3"
    >
      <CounterpartAvatar name={counterpartName} avatarKey={avatarKey} size={48} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant={isUnread ? 'strong' : 'row'} numberOfLines={1} className="flex-1">
            {name}
          </AppText>
          <AppText variant="caption" color={isUnread ? 'accent' : 'secondary'}>
            {timeText}
          </AppText>
        </View>
        <AppText variant="caption" color="accent" numberOfLines={1}>
          {productTitle}
        </AppText>
        <View className="mt-0.5 flex-row items-center gap-2">
          <AppText
            variant={isUnread ? 'label' : 'detail'}
            color={isUnread ? 'primary' : 'secondary'}
            numberOfLines={1}
            className="flex-1"
          >
            {isOwnPreview ? translate('inquiries.ownPreview', { preview }) : preview}
          </AppText>
          <UnsentBadge resource={`messages/${id}`} />
          {isUnread && (
            <View aria-label={translate('inquiries.unreadCount', { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}
