import { ActivityIndicator } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import type { Tone } from '@/theme/tokens';

import type { IconName } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { ScalePressable } from '../ui/ScalePressable';

interface MenuItemProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  /** Disables the item, and replaces its detail. */
  disabledReason?: string;
  isBusy?: boolean;
  onPress: () => void;
}

export function MenuItem(props: MenuItemProps) {
  const { icon, tone = 'accent', title, detail, disabledReason, isBusy = false, onPress } = props;
  const { colors } = useAppearance();

  return (
    <ScalePressable
      aria-busy={isBusy}
      disabled={isBusy || disabledReason !== undefined}
      onPress={() => onPress()}
      className="py-1"
    >
      <IconRow
        icon={icon}
        tone={disabledReason ? 'neutral' : tone}
        title={title}
        detail={disabledReason ?? detail}
      >
        {isBusy && <ActivityIndicator color={colors.accent} aria-hidden />}
      </IconRow>
    </ScalePressable>
  );
}
