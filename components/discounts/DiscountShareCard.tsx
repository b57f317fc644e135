import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Share, View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { Discount } from '@/domain/discount';
import { getDiscountUrl } from '@/domain/discountUrls';
import { removeUrlScheme } from '@/domain/storefrontUrls';
import { toast } from '@/services/toast';

import { ShareAction } from '../page/ShareAction';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';

export function DiscountShareCard({ discount, handle }: { discount: Discount; handle: string }) {
  const { translate } = useTranslation();
  const url = getDiscountUrl(useServices().storefrontUrl, handle, discount);

  async function copyText(text: string, confirmation: string) {
    await setStringAsync(text);
    void notificationAsync(NotificationFeedbackType.Success);
    toast.success(confirmation);
  }

  const actions = {
    shareLink: async () => {
      await Share.share({ message: url });
    },
    copyLink: () => copyText(url, translate('discounts.linkCopied')),
    copyCode: () => copyText(discount.code, translate('discounts.codeCopied')),
  };
  const mutation = useMutation({
    mutationFn: (name: keyof typeof actions) => actions[name](),
    onError: () => toast.error(translate('discounts.shareFailed')),
  });

  function renderAction(name: keyof typeof actions, icon: IconName) {
    return (
      <ShareAction
        icon={icon}
        label={translate(`discounts.${name}`)}
        isBusy={mutation.isPending && mutation.variables === name}
        onPress={() => mutation.mutate(name)}
      />
    );
  }

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <AppText variant="detail" color="secondary">
          {translate('discounts.link')}
        </AppText>
        <AppText variant="row" numberOfLines={1} ellipsizeMode="middle">
          {decodeURI(removeUrlScheme(url))}
        </AppText>
      </View>
      <View className="flex-row gap-1">
        {renderAction('shareLink', 'share-outline')}
        {renderAction('copyLink', 'link-outline')}
        {renderAction('copyCode', 'copy-outline')}
      </View>
    </Card>
  );
}
