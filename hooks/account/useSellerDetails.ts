import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { SellerDetails } from '@/domain/seller';
import { queryKeys } from '@/services/account/queryKeys';

import { type LiveQuery, useLiveQuery } from '../queries/useLiveQuery';

/** All that the cache file, which is not encrypted, holds of a creator's details. */
type SellerSummary = Pick<SellerDetails['identity'], 'kind'>;

/** The data is `null` until the creator has given their details. Known offline too. */
export function useSellerDetails(): LiveQuery<SellerSummary | null> {
  const { usersRepository } = useServices().backend;
  const watchDetails = usersRepository.watchSellerDetails(useSession().userId);

  return useLiveQuery<SellerSummary | null>({
    queryKey: queryKeys.sellerDetails,
    source: ({ onValue, onError }) =>
      watchDetails({
        onValue: (details) => onValue(details && { kind: details.identity.kind }),
        onError,
      }),
  });
}
