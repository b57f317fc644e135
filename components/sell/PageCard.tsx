import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { getPageTitle, type Page } from '@/domain/page';
import { removeUrlScheme } from '@/domain/storefrontUrls';

import { ShareButton } from '../page/ShareButton';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { HeadlineCard } from '../ui/HeadlineCard';

export function PageCard({ page }: { page: Page }) {
  const { translate } = useTranslation();
  const { storefrontUrl } = useServices();
  const title = getPageTitle(page);

  return (
    <HeadlineCard>
      <View className="flex-row items-center gap-3">
        <Avatar name={title} avatarKey={page.avatarKey} size={46} />
        <View className="flex-1">
          <AppText variant="row" color="on-headline" numberOfLines={1}>
            {title}
          </AppText>
          {/* Only the base address is truncated, so that the handle stays visible. */}
          <View accessible className="flex-row">
            <AppText
              variant="detail"
              color="on-headline-secondary"
              numberOfLines={1}
              className="shrink"
            >
              {removeUrlScheme(storefrontUrl)}
            </AppText>
            <AppText
              variant="detail"
              color="on-headline-secondary"
              numberOfLines={1}
              className="max-w-[75%] shrink-0"
            >
              /{page.handle}
            </AppText>
          </View>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="on-headline"
          icon="create-outline"
          label={translate('sell.editPage')}
          onPress={() => router.push('/editor')}
          className="flex-1"
        />
        <ShareButton
          handle={page.handle}
          isCompact
          variant="on-headline-secondary"
          className="flex-1"
        />
      </View>
    </HeadlineCard>
  );
}
