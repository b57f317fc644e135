import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { PageTheme } from '@/domain/pageThemes';

interface BlockCardProps extends PropsWithChildren {
  theme: PageTheme;
  isVisible: boolean;
}

/** A hidden block has a dashed border and no fill, because dimmed text would lose its contrast. */
export function BlockCard({ theme, isVisible, children }: BlockCardProps) {
  return (
    <View
      className="flex-row items-center gap-3 rounded-card border p-[9px] pr-3.5"
      style={
        isVisible
          ? { backgroundColor: theme.card, borderColor: theme.border }
          : { borderStyle: 'dashed', borderColor: theme.secondaryText }
      }
    >
      {children}
    </View>
  );
}
