import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { LinkBlock } from '@/domain/block';
import { linkUrlSchema } from '@/domain/link';
import type { PageTheme } from '@/domain/pageThemes';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { StatusBadge } from '../../ui/StatusBadge';
import { getLinkBlockLabel } from '../getLinkBlockLabel';
import { getLinkIcon } from '../getLinkIcon';
import { BlockBadges } from './BlockBadges';
import { BlockCard } from './BlockCard';
import { TapCount } from './TapCount';

export function LinkBlockCard({ block, theme }: { block: LinkBlock; theme: PageTheme }) {
  const { translate } = useTranslation();
  const url = linkUrlSchema.safeParse(block.url).data;
  const typedUrl = block.url.trim();
  const label = getLinkBlockLabel(block);

  return (
    <BlockCard theme={theme} isVisible={block.visible}>
      <View
        className="size-[42px] items-center justify-center rounded-tile"
        style={{ backgroundColor: theme.accentTint }}
      >
        <Icon name={getLinkIcon(block.url)} size={22} style={{ color: theme.accent }} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
        <AppText
          variant="row"
          className="shrink grow"
          style={{ color: label ? theme.text : theme.secondaryText }}
        >
          {label || translate('editor.newLink')}
        </AppText>
        {!url && (
          <StatusBadge
            tone={typedUrl ? 'danger' : 'warning'}
            label={translate(typedUrl ? 'editor.checkAddress' : 'editor.needsAddress')}
          />
        )}
        <BlockBadges block={block} />
        <TapCount blockId={block.id} theme={theme} />
      </View>
      {url && <Icon name="chevron-forward" size={16} style={{ color: theme.secondaryText }} />}
    </BlockCard>
  );
}
