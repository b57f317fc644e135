import { ActivityIndicator } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import type { ColorName } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'on-accent' },
  secondary: { className: 'bg-control', color: 'primary' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  'on-tint': { className: 'bg-card', color: 'primary' },
  'on-headline': { className: 'bg-on-headline', color: 'headline' },
  'on-headline-secondary': { className: 'bg-headline-control', color: 'on-headline' },
} satisfies Record<string, { className: string; color: ColorName }>;

const DISABLED_VARIANT = { className: 'bg-control', color: 'secondary' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For headers and rows. Its touch target is still 44 points high. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, className = '' } = props;
  const { isCompact = false, isBusy = false, isDisabled = false } = props;
  const { colors } = useAppearance();
  const { className: variantClass, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-10 rounded-tile px-3.5' : 'min-h-[52px] rounded-button px-4';

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      hitSlop={2}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-1.5 ${sizeClass} ${variantClass} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={color} size={isCompact ? 17 : 20} />}
      <AppText
        variant={isCompact ? 'label' : 'strong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}
