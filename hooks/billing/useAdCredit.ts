import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { queryKeys } from '@/services/account/queryKeys';

import { type LiveQuery, useLiveQuery } from '../queries/useLiveQuery';
import { usePagedLiveQuery } from '../queries/usePagedLiveQuery';

/** In won. An account that never topped up has no document, and a balance of 0. */
export function useAdCreditBalance(): LiveQuery<number> {
  const { billingRepository } = useServices().backend;
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.adCreditBalance,
    source: billingRepository.watchAdCreditBalance(userId),
  });
  return { ...query, data: query.data === null ? 0 : query.data?.balanceKrw };
}

export function useAdCreditLedger() {
  const { billingRepository } = useServices().backend;
  const { userId } = useSession();
  return usePagedLiveQuery(queryKeys.adCreditLedger, (itemCount) =>
    billingRepository.watchAdCreditLedger(userId, itemCount),
  );
}
