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
      className="mx-5 mt-2 items-center gap-2 rounded-card border border-dashed px-5 py-8"
      style={{ borderColor: theme.accent, backgroundColor: theme.accentTint }}
    >
      <Icon name="add-circle-outline" size={32} style={{ color: theme.accent }} />
      <AppText variant="row" className="text-center" style={{ color: theme.text }}>
        {translate('editor.emptyPrompt')}
      </AppText>
    </ScalePressable>
  );
}
