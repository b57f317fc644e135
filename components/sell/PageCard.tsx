import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { getPageTitle, type Page } from '@/domain/page';

import { TakedownNotice } from '../moderation/TakedownNotice';
import { OneLineAddress } from '../page/OneLineAddress';
import { ShareButton } from '../page/ShareButton';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { HeadlineCard } from '../ui/HeadlineCard';

export function PageCard({ page }: { page: Page }) {
  const { translate } = useTranslation();
  const title = getPageTitle(page);

  return (
    <HeadlineCard>
      <View className="flex-row items-center gap-3">
        <Avatar name={title} avatarKey={page.avatarKey} size={46} />
        <View className="flex-1">
          <AppText variant="row" color="on-headline" numberOfLines={1}>
            {title}
          </AppText>
          <OneLineAddress handle={page.handle} variant="detail" color="on-headline-secondary" />
        </View>
      </View>
      {page.takedownReason !== null && <TakedownNotice kind="page" reason={page.takedownReason} />}
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="on-headline"
          icon="create-outline"
          label={translate('sell.editPage')}
          onPress={() => router.push('/editor')}
          className="flex-1"
        />
        {page.takedownReason === null && (
          <ShareButton
            handle={page.handle}
            isCompact
            variant="on-headline-secondary"
            className="flex-1"
          />
        )}
      </View>
    </HeadlineCard>
  );
}
