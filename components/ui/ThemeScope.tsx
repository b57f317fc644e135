import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';

/** Defines the colour variables that Tailwind classes read. Each native modal needs its own. */
export function ThemeScope({ children }: PropsWithChildren) {
  const { colors } = useAppearance();
  const variables = Object.entries(colors).map(
    ([name, color]) => [`--color-${name}`, color] as const,
  );

  return (
    <View className="flex-1" style={vars(Object.fromEntries(variables))}>
      {children}
    </View>
  );
}
