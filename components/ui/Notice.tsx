import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { type Tone, tones } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const ICONS: Record<Tone, IconName> = {
  accent: 'checkmark-circle',
  warning: 'time',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};

interface NoticeProps extends PropsWithChildren {
  message: string;
  tone: Tone;
  icon?: IconName;
}

/** A tinted message. Its children are compact `on-tint` buttons, which wrap below long text. */
export function Notice({ message, tone, icon = ICONS[tone], children }: NoticeProps) {
  const { colors } = useAppearance();
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'info' || tone === 'neutral' ? undefined : message);

  return (
    <View
      className="flex-row flex-wrap items-center justify-end gap-2 rounded-input py-2 pl-3 pr-2"
      style={{ backgroundColor: colors[background] }}
    >
      <View className="shrink grow basis-40 flex-row gap-2 py-1">
        <Icon name={icon} size={18} color={foreground} />
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          variant="label"
          color={foreground}
          className="flex-1"
        >
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
