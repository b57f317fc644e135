import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { SellerDetails } from '@/domain/seller';
import { queryKeys } from '@/services/account/queryKeys';

import { type LiveQuery, useLiveQuery } from '../queries/useLiveQuery';

const PRIVATE_DETAILS_LIFETIME_MS = 1_000;

/** All that the cache file, which is not encrypted, holds of a creator's details. */
type SellerSummary = Pick<SellerDetails['identity'], 'kind'>;

function summarizeDetails({ identity }: SellerDetails): SellerSummary {
  return { kind: identity.kind };
}

/** The data is `null` until the creator has given their details. Known offline too. */
export function useSellerDetails(): LiveQuery<SellerSummary | null> {
  const { usersRepository } = useServices().backend;
  const watchDetails = usersRepository.watchSellerDetails(useSession().userId);

  return useLiveQuery<SellerSummary | null>({
    queryKey: queryKeys.sellerDetails,
    source: ({ onValue, onError }) =>
      watchDetails({
        onValue: (details) => onValue(details && summarizeDetails(details)),
        onError,
      }),
  });
}

/** Held in memory only. Staff can read those of any creator. */
export function usePrivateSellerDetails(userId: string): LiveQuery<SellerDetails | null> {
  const { usersRepository } = useServices().backend;
  return useLiveQuery({
    queryKey: queryKeys.privateSellerDetails(userId),
    source: usersRepository.watchSellerDetails(userId),
    gcTime: PRIVATE_DETAILS_LIFETIME_MS,
  });
}

export function useSellerDetailsSave() {
  const { dispatchAction } = useServices().backend;
  const { queryClient } = useSession();

  return useMutation({
    mutationFn: (details: SellerDetails) => dispatchAction('saveSellerDetails', details),
    onSuccess(_output, details) {
      queryClient.setQueryData(queryKeys.sellerDetails, summarizeDetails(details));
    },
  });
}
