import { use } from 'react';

import { useTranslation } from '@/contexts/language';
import { OVERVIEW_DAY_COUNT } from '@/domain/insights';
import type { PageTheme } from '@/domain/pageThemes';

import { BlockTapsContext } from './BlockTapsProvider';
import { AppText } from '../ui/AppText';

/** Hidden from screen readers, which use each row's actions instead. */
export function GestureHint({ theme }: { theme: PageTheme }) {
  const { translate } = useTranslation();
  const hasTaps = Boolean(use(BlockTapsContext)?.length);

  return (
    <AppText
      aria-hidden
      variant="caption"
      className="px-20 pt-3 text-center"
      style={{ color: theme.secondaryText }}
    >
      {translate('editor.gestureHint')}
      {hasTaps && `\n${translate('editor.tapsHint', { dayCount: OVERVIEW_DAY_COUNT })}`}
    </AppText>
  );
}
