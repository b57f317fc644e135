import { useTranslation } from '@/contexts/language';
import { useQueueEntries } from '@/hooks/queries/useQueuedWrites';
import { getResource } from '@/services/write-queue/queuedWrites';
import { isRefused } from '@/services/write-queue/WriteQueue';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { RefusedWriteNotice } from '../ui/RefusedWriteNotice';

/** A deleted block has no row that could show the refusal. */
export function RefusedDeletes() {
  const { translate } = useTranslation();

  return useQueueEntries()
    .filter((entry) => entry.write.type === 'deleteBlock' && isRefused(entry))
    .map(({ id, write }) => (
      <Card key={id} isDense className="mx-5 my-1.5 gap-2">
        <AppText variant="label">{translate('editor.refusedDelete')}</AppText>
        <RefusedWriteNotice
          resource={getResource(write)}
          discardLabel={translate('editor.keepBlock')}
        />
      </Card>
    ));
}
