import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { ScalePressable } from './ScalePressable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, whose label is its text. */
  onPress?: () => void;
  /** For a row that starts with a thumbnail. */
  isDense?: boolean;
  className?: string;
}

export function Card({ onPress, isDense = false, className = '', children }: CardProps) {
  const cardClass = `rounded-card border border-border bg-card ${isDense ? 'p-3' : 'p-4'} ${className}`;

  if (!onPress) return <View className={cardClass}>{children}</View>;
  return (
    <ScalePressable onPress={() => onPress()} className={cardClass}>
      {children}
    </ScalePressable>
  );
}

export function CardDivider() {
  return <View className="h-px bg-border" />;
}
