import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '@/assets/logo.png';
import { useTranslation } from '@/contexts/language';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';

interface AuthScreenProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** The first screen shows the logo, and the others a back button. */
  isFirst?: boolean;
}

export function AuthScreen({ title, subtitle, isFirst = false, children }: AuthScreenProps) {
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 overflow-hidden bg-background" style={{ paddingTop: insets.top }}>
      <View className="absolute -left-24 -top-28 size-[300px] rounded-full bg-highlight opacity-[0.08]" />
      <View className="absolute -right-40 top-24 size-[280px] rounded-full bg-highlight opacity-[0.12]" />
      <ScrollContent>
        {isFirst ? (
          <View className="mb-3 mt-8 flex-row items-center gap-2.5">
            <Image source={logo} style={{ width: 40, height: 40 }} />
            <AppText variant="title">{translate('common.appName')}</AppText>
          </View>
        ) : (
          <IconButton icon="arrow-back" label={translate('common.back')} onPress={navigateBack} />
        )}
        <View className="mb-2 mt-2 gap-1">
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          <AppText color="secondary">{subtitle}</AppText>
        </View>
        {children}
      </ScrollContent>
    </View>
  );
}
