import { useTranslation } from '@/contexts/language';
import type { Insights } from '@/domain/insights';
import { usePageWithBlocks } from '@/hooks/editor/usePageWithBlocks';
import { listTapTargets } from '@/hooks/insights/listTapTargets';

import { RankedList } from './RankedList';
import { TapRow } from './TapRow';
import { InlineQueryContent } from '../ui/InlineQueryContent';

/** Waits for the page's blocks, without which every block would seem deleted. */
export function TapList({ insights }: { insights: Insights }) {
  const { translate } = useTranslation();

  return (
    <InlineQueryContent query={usePageWithBlocks()}>
      {(content) => (
        <RankedList
          emptyMessage={translate('insights.noTaps')}
          rows={listTapTargets(insights, content?.blocks ?? []).map((target) => (
            <TapRow key={target.id} target={target} totalCount={insights.totals.tapCount} />
          ))}
        />
      )}
    </InlineQueryContent>
  );
}
