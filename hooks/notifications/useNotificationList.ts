import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { queryKeys } from '@/services/account/queryKeys';
import { applyNotificationListWrite } from '@/services/write-queue/applyNotificationWrites';

import { usePagedLiveQuery } from '../queries/usePagedLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

/** Every notification of the account, newest first. */
export function useNotificationList() {
  const { notificationsRepository } = useServices().backend;
  const { userId } = useSession();
  const query = usePagedLiveQuery(queryKeys.notificationList, (itemCount) =>
    notificationsRepository.watchNotifications(userId, itemCount),
  );
  return { ...useQueryWithWrites(query, applyNotificationListWrite), loadMore: query.loadMore };
}
