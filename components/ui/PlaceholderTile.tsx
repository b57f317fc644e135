import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';

import { placeholderGradient } from '@/domain/pageThemes';

interface PlaceholderTileProps extends PropsWithChildren {
  /** The size and the corner radius. */
  shape: ViewStyle;
  colors?: readonly [string, string];
}

/** The gradient behind an avatar or a cover. */
export function PlaceholderTile(props: PlaceholderTileProps) {
  const { shape, colors = placeholderGradient.colors, children } = props;

  return (
    <LinearGradient
      aria-hidden
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ ...shape, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }}
    >
      {children}
    </LinearGradient>
  );
}
