import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { PageTheme } from '@/domain/pageThemes';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

export function EmptyPagePrompt({ theme, onPress }: { theme: PageTheme; onPress: () => void }) {
  const { translate } = useTranslation();

  return (
    <ScalePressable
      onPress={onPress}
      className="mx-5 mt-2 items-center gap-3 rounded-card border px-5 py-7"
      style={{ borderColor: theme.border, backgroundColor: theme.card }}
    >
      <View
        className="size-14 items-center justify-center rounded-full"
        style={{ backgroundColor: theme.accentTint }}
      >
        <Icon name="add" size={28} style={{ color: theme.accent }} />
      </View>
      <AppText variant="row" className="text-center" style={{ color: theme.text }}>
        {translate('editor.emptyPrompt')}
      </AppText>
    </ScalePressable>
  );
}
