import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Block } from '@/domain/block';
import type { PageTheme } from '@/domain/pageThemes';

import { BlockBadges } from './BlockBadges';

/** Taller than on the public page, to be a 44-point target. */
export function DividerBlockLine({ block, theme }: { block: Block; theme: PageTheme }) {
  const { translate } = useTranslation();

  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-end gap-1.5">
      <View
        aria-label={translate('editor.divider')}
        className="h-px min-w-10 flex-1 opacity-30"
        style={{ backgroundColor: theme.secondaryText }}
      />
      <BlockBadges block={block} />
    </View>
  );
}
