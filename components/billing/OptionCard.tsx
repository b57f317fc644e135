import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

interface OptionCardProps extends PropsWithChildren {
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
  className?: string;
}

/** A radio button the size of a card, whose label is its text. */
export function OptionCard(props: OptionCardProps) {
  const { isSelected, isDisabled, onSelect, className = '', children } = props;
  // The padding gives back the extra border, so that selecting moves nothing.
  const borderClass = isSelected ? 'border-2 border-accent p-[13px]' : 'border border-border p-3.5';

  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      className={`flex-row items-center gap-2.5 rounded-card bg-card ${borderClass} ${className}`}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'secondary'}
      />
      <View className="flex-1">{children}</View>
    </ScalePressable>
  );
}
