import { useWindowDimensions } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { getResource, type QueuedWrite } from '@/services/write-queue/queuedWrites';

import { getWriteStatus, useQueueEntries } from '../queries/useQueuedWrites';

const PAGE_WRITE_TYPES: QueuedWrite['type'][] = [
  'updatePage',
  'saveBlock',
  'updateBlock',
  'deleteBlock',
];

/** In a narrower window, the header's buttons leave no room for the long label. */
const MIN_LONG_LABEL_WIDTH = 360;

/** Returns the header's subtitle. All queued writes to one block count as one change. */
export function useSaveStatus(): string {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const { width } = useWindowDimensions();
  const entries = useQueueEntries().filter(({ write }) => PAGE_WRITE_TYPES.includes(write.type));
  const unsentResources = new Set(
    entries
      .filter((entry) => getWriteStatus(entry, isOnline) !== 'saving')
      .map(({ write }) => getResource(write)),
  );

  if (unsentResources.size > 0) {
    const key = width < MIN_LONG_LABEL_WIDTH ? 'editor.unsentCount' : 'editor.unsentChanges';
    return translate(key, { count: unsentResources.size });
  }
  return translate(entries.length > 0 ? 'editor.saving' : 'editor.saved');
}
