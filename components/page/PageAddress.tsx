import { View } from 'react-native';

import { useServices } from '@/contexts/services';
import { getPageUrl, removeUrlScheme } from '@/domain/storefrontUrls';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** The full public address, with the handle emphasized. */
export function PageAddress({ handle }: { handle: string }) {
  const { storefrontUrl } = useServices();

  return (
    <View className="flex-row items-center gap-2.5 rounded-input bg-control px-4 py-3.5">
      <Icon name="link" color="accent" />
      <AppText color="secondary" className="min-w-0 flex-1">
        {removeUrlScheme(getPageUrl(storefrontUrl, ''))}
        <AppText variant="strong">{handle}</AppText>
      </AppText>
    </View>
  );
}
