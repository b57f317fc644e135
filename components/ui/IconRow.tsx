import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface IconRowProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

/** An icon tile, two lines of text, and `children` at the right. */
export function IconRow({ icon, tone, title, detail, children }: IconRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color="secondary">
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}
