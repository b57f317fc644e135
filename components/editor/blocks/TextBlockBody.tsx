import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { TextBlock } from '@/domain/block';
import type { PageTheme } from '@/domain/pageThemes';

import { BlockBadges } from './BlockBadges';
import { AppText } from '../../ui/AppText';

export function TextBlockBody({ block, theme }: { block: TextBlock; theme: PageTheme }) {
  const { translate } = useTranslation();
  const body = block.body.trim();

  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 gap-y-1 px-2 py-1.5">
      <AppText
        className="w-full text-center"
        style={{ color: body && block.visible ? theme.text : theme.secondaryText }}
      >
        {body || translate('editor.newText')}
      </AppText>
      <BlockBadges block={block} />
    </View>
  );
}
