import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { PageTheme } from '@/domain/pageThemes';

interface BlockCardProps extends PropsWithChildren {
  theme: PageTheme;
  isVisible: boolean;
  /** Fills the card's width, above `children`. */
  banner?: ReactNode;
}

/** A hidden block has a dashed border and no fill, because dimmed text would lose its contrast. */
export function BlockCard({ theme, isVisible, banner, children }: BlockCardProps) {
  return (
    <View
      className="overflow-hidden rounded-card border"
      style={
        isVisible
          ? { backgroundColor: theme.card, borderColor: theme.border }
          : { borderStyle: 'dashed', borderColor: theme.secondaryText }
      }
    >
      {banner}
      <View
        className={`flex-row items-center gap-3 ${banner ? 'flex-wrap p-3 pl-4' : 'p-[9px] pr-3.5'}`}
      >
        {children}
      </View>
    </View>
  );
}
