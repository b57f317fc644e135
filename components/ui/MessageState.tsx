import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { type Tone, tones } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useContentPadding } from './useContentPadding';

interface MessageStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** Fills a screen that is empty, has failed or has finished. Its child is the one action. */
export function MessageState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: MessageStateProps) {
  const { colors } = useAppearance();
  const { foreground, background } = tones[tone];
  const circleStyle = { backgroundColor: colors[background] };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...useContentPadding(), flexGrow: 1 }}
    >
      <View className="grow items-center justify-center gap-2 px-5 pb-10">
        <View className="mb-4 size-28 items-center justify-center">
          <View className="absolute size-28 rounded-full opacity-50" style={circleStyle} />
          <View className="size-20 items-center justify-center rounded-full" style={circleStyle}>
            <Icon name={icon} size={36} color={foreground} />
          </View>
        </View>
        <AppText role="heading" variant="total" className="text-center">
          {title}
        </AppText>
        <AppText color="secondary" className="text-center">
          {message}
        </AppText>
        {children && <View className="mt-4 gap-2 self-stretch">{children}</View>}
      </View>
    </ScrollView>
  );
}
