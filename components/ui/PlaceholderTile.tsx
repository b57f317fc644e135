import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';

import { placeholderGradient } from '@/domain/pageThemes';

/** The gradient behind an avatar or a cover. `shape` gives its size and corner radius. */
export function PlaceholderTile({ shape, children }: PropsWithChildren<{ shape: ViewStyle }>) {
  return (
    <LinearGradient
      aria-hidden
      colors={placeholderGradient.colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ ...shape, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }}
    >
      {children}
    </LinearGradient>
  );
}
