import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { queryKeys } from '@/services/account/queryKeys';
import { applyUserWrite } from '@/services/write-queue/applyWrites';

import { useLiveQuery } from '../queries/useLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

/** The data is `null` until the server has created the profile. */
export function useUser() {
  const { usersRepository } = useServices().backend;
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.user,
    source: usersRepository.watchUser(userId),
  });
  return useQueryWithWrites(query, applyUserWrite);
}
