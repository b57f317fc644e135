import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Replaces the general sentence of the offline bar. */
  offlineMessage?: string;
}

/** A screen that a link opened can have no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The title row, then `children` such as filter chips, then the offline bar. */
export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, subtitle, isTab = false, leading, actions, offlineMessage, children } = props;
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();

  return (
    <>
      <View className="border-b border-border bg-card" style={{ paddingTop: insets.top }}>
        <View
          className={`flex-row items-center gap-3 px-5 py-2.5 ${isTab ? 'min-h-[72px]' : 'min-h-16'}`}
        >
          {!isTab && (
            <IconButton icon="arrow-back" label={translate('common.back')} onPress={navigateBack} />
          )}
          {leading}
          <View className="flex-1">
            <AppText
              role="heading"
              variant={isTab ? 'title' : 'heading'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </AppText>
            {subtitle && (
              <AppText
                variant={isTab ? 'detail' : 'caption'}
                color="secondary"
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
      {!isOnline && (
        <View className="flex-row items-center gap-2 bg-warning-tint px-5 py-2">
          <Icon name="cloud-offline-outline" size={16} color="warning" />
          <AppText role="alert" variant="label" color="warning" className="flex-1">
            {offlineMessage ?? translate('common.offline')}
          </AppText>
        </View>
      )}
    </>
  );
}
