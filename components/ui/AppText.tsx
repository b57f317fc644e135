import { StyleSheet, Text, type TextProps } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { type ColorName, FONT_FAMILY } from '@/theme/tokens';

const VARIANT_CLASSES = {
  display: 'text-[30px] font-bold leading-[39px] tracking-[-0.6px]',
  title: 'text-[24px] font-bold leading-[31px] tracking-[-0.4px]',
  total: 'text-[20px] font-bold leading-[27px]',
  heading: 'text-[18px] font-semibold leading-[25px]',
  strong: 'text-[15px] font-bold leading-[22px]',
  row: 'text-[15px] font-semibold leading-[22px]',
  body: 'text-[15px] font-normal leading-[22px]',
  label: 'text-[13px] font-semibold leading-[19px]',
  detail: 'text-[13px] font-normal leading-[19px]',
  caption: 'text-[12px] font-medium leading-[17px]',
  badge: 'text-[12px] font-bold leading-[17px]',
};

/** Layouts hold up to 200%, and iOS's accessibility sizes exceed 300%. */
export const MAX_FONT_SCALE = 2;
/** At 200%, an amount of ₩10,000,000 would break across lines. */
const MAX_DISPLAY_FONT_SCALE = 1.4;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function AppText(props: AppTextProps) {
  const { variant = 'body', color = 'primary', className = '', style, ...textProps } = props;
  const { colors } = useAppearance();

  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={StyleSheet.flatten([{ color: colors[color], fontFamily: FONT_FAMILY }, style])}
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
    />
  );
}
