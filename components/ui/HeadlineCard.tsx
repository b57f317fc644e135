import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { radii } from '@/theme/tokens';

/** The one gradient card of a screen. Its content uses the `on-headline` colours. */
export function HeadlineCard({ children }: PropsWithChildren) {
  const { colors } = useAppearance();

  return (
    <LinearGradient
      colors={[colors.headline, colors['headline-end']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: radii.card }}
    >
      <View className="gap-3.5 p-4">{children}</View>
    </LinearGradient>
  );
}
