import { useTranslation } from '@/contexts/language';
import { usePage } from '@/hooks/page/usePage';

import { ShareButton } from '../page/ShareButton';
import { MessageState } from '../ui/MessageState';

export function NoActivityState({ dayCount }: { dayCount: number }) {
  const { translate } = useTranslation();
  const page = usePage().data;

  return (
    <MessageState
      icon="stats-chart-outline"
      title={translate('insights.emptyTitle')}
      message={translate('insights.emptyMessage', { dayCount })}
    >
      {page?.takedownReason === null && <ShareButton handle={page.handle} />}
    </MessageState>
  );
}
