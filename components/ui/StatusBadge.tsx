import { View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { type Tone, tones } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusBadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusBadge({ label, tone, icon }: StatusBadgeProps) {
  const { colors } = useAppearance();
  const { foreground, background } = tones[tone];

  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-[3px]"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="badge" color={foreground} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}
