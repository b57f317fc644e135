import { View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { type Tone, tones } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone }: { icon: IconName; tone: Tone }) {
  const { colors } = useAppearance();
  const { foreground, background } = tones[tone];

  return (
    <View
      className="size-10 items-center justify-center rounded-tile"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} color={foreground} />
    </View>
  );
}
