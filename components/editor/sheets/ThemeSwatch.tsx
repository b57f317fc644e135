import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { type PageTheme, type PageThemeName, pageThemes } from '@/domain/pageThemes';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ScalePressable } from '../../ui/ScalePressable';

function MiniatureCard({ theme }: { theme: PageTheme }) {
  return (
    <View
      className="w-full flex-row items-center gap-1 rounded-md border p-[3px] pr-2"
      style={{ backgroundColor: theme.card, borderColor: theme.border }}
    >
      <View className="size-2 rounded-sm" style={{ backgroundColor: theme.accent }} />
      <View
        className="h-0.5 flex-1 rounded-full"
        style={{ backgroundColor: theme.secondaryText }}
      />
    </View>
  );
}

interface ThemeSwatchProps {
  name: PageThemeName;
  isChecked: boolean;
  onPress: () => void;
}

/** A miniature page in the theme, a quarter of its parent wide. */
export function ThemeSwatch({ name, isChecked, onPress }: ThemeSwatchProps) {
  const { translate } = useTranslation();
  const theme = pageThemes[name];

  return (
    <ScalePressable
      role="radio"
      aria-checked={isChecked}
      onPress={onPress}
      className="w-1/4 gap-0.5"
    >
      <View
        className={`rounded-[18px] border-2 p-0.5 ${isChecked ? 'border-accent' : 'border-card'}`}
      >
        <View className="items-center gap-1 overflow-hidden rounded-input border border-border p-2">
          <LinearGradient colors={theme.background} style={StyleSheet.absoluteFill} />
          <View
            className="size-6 items-center justify-center rounded-full"
            style={{ backgroundColor: theme.accent }}
          >
            {isChecked && <Icon name="checkmark" size={16} style={{ color: theme.onAccent }} />}
          </View>
          <View className="mb-0.5 h-1 w-8 rounded-full" style={{ backgroundColor: theme.text }} />
          <MiniatureCard theme={theme} />
          <MiniatureCard theme={theme} />
        </View>
      </View>
      <AppText variant="caption" color={isChecked ? 'accent' : 'secondary'} className="text-center">
        {translate(`editor.${name}Theme`)}
      </AppText>
    </ScalePressable>
  );
}
