import { View } from 'react-native';

import { useServices } from '@/contexts/services';
import { removeUrlScheme } from '@/domain/storefrontUrls';

import { AppText, type AppTextProps } from '../ui/AppText';

type OneLineAddressProps = { handle: string } & Pick<AppTextProps, 'variant' | 'color'>;

/** Truncates the base address first, so that the handle stays visible. */
export function OneLineAddress({ handle, ...textProps }: OneLineAddressProps) {
  const { storefrontUrl } = useServices();

  return (
    <View accessible className="flex-row">
      <AppText {...textProps} numberOfLines={1} className="shrink">
        {removeUrlScheme(storefrontUrl)}
      </AppText>
      <AppText {...textProps} numberOfLines={1} className="max-w-[75%] shrink-0">
        /{handle}
      </AppText>
    </View>
  );
}
