import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useServices } from '@/contexts/services';
import { getPageUrl, removeUrlScheme } from '@/domain/storefrontUrls';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** The full public address, with the handle emphasized, and `children` at the right. */
export function PageAddress({ handle, children }: PropsWithChildren<{ handle: string }>) {
  const { storefrontUrl } = useServices();

  return (
    <View className="min-h-14 flex-row items-center gap-2.5 rounded-input bg-control py-2 pl-4 pr-2">
      <Icon name="link" color="accent" />
      <AppText color="secondary" className="flex-1">
        {removeUrlScheme(getPageUrl(storefrontUrl, ''))}
        <AppText variant="strong">{handle}</AppText>
      </AppText>
      {children}
    </View>
  );
}
