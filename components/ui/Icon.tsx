import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import type { ColorName } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For a colour of a page theme, which is not in the app's palette. */
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'primary', style }: IconProps) {
  const { colors } = useAppearance();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
