import { useTranslation } from '@/contexts/language';
import type { PageTheme } from '@/domain/pageThemes';

import { AppText } from '../ui/AppText';

/** Hidden from screen readers, which use each row's actions instead. */
export function GestureHint({ theme }: { theme: PageTheme }) {
  const { translate } = useTranslation();

  return (
    <AppText
      aria-hidden
      variant="caption"
      className="px-20 pt-3 text-center"
      style={{ color: theme.secondaryText }}
    >
      {translate('editor.gestureHint')}
    </AppText>
  );
}
