import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { queryKeys } from '@/services/account/queryKeys';
import { applyNotificationPrefsWrite } from '@/services/write-queue/applyNotificationWrites';

import { useLiveQuery } from '../queries/useLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

/** The data is `null` until the user first changes a toggle. */
export function useNotificationPrefs() {
  const { notificationsRepository } = useServices().backend;
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.notificationPrefs,
    source: notificationsRepository.watchPrefs(userId),
  });
  return useQueryWithWrites(query, applyNotificationPrefsWrite);
}
