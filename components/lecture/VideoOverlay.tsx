import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { palettes } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { useAnnouncement } from '../ui/useAnnouncement';

/** A video has dark surroundings in both appearances. */
export const VIDEO_BACKGROUND_STYLE = { backgroundColor: palettes.dark.background };

interface VideoOverlayProps extends PropsWithChildren {
  icon?: IconName;
  caption?: string;
  title: string;
  message?: string;
}

/** A message in place of the picture. Its children are compact buttons. Scrolls with large text. */
export function VideoOverlay({ icon, caption, title, message, children }: VideoOverlayProps) {
  useAnnouncement(title);

  return (
    <View className="absolute inset-0" style={VIDEO_BACKGROUND_STYLE}>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-1 px-5 py-2">
        {icon && <Icon name={icon} size={28} color="on-headline-secondary" />}
        {caption && (
          <AppText variant="label" color="on-headline-secondary">
            {caption}
          </AppText>
        )}
        <AppText
          role="alert"
          variant={message ? 'strong' : 'heading'}
          color="on-headline"
          numberOfLines={2}
          className="text-center"
        >
          {title}
        </AppText>
        {message && (
          <AppText variant="detail" color="on-headline" className="text-center opacity-80">
            {message}
          </AppText>
        )}
        <View className="mt-2 flex-row flex-wrap justify-center gap-2">{children}</View>
      </ScrollView>
    </View>
  );
}
