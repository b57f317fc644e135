import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { SellerDetails } from '@/domain/seller';
import { queryKeys } from '@/services/account/queryKeys';
import { mapSource } from '@/services/firebase/deriveSources';

import { useLiveQuery } from '../queries/useLiveQuery';

const VISIBLE_DIGIT_COUNT = 4;

/** The cache file is not encrypted, so it never holds the whole number. */
function maskAccount({ payoutAccount: { bankName, accountNumber } }: SellerDetails) {
  return { bankName, lastDigits: accountNumber.slice(-VISIBLE_DIGIT_COUNT) };
}

/** The data is `null` until the creator has given their details. */
export function useMaskedPayoutAccount() {
  const { usersRepository } = useServices().backend;
  const watchDetails = usersRepository.watchSellerDetails(useSession().userId);
  return useLiveQuery({
    queryKey: queryKeys.maskedPayoutAccount,
    source: mapSource(watchDetails, (details) => details && maskAccount(details)),
  });
}
