import { skipToken, useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/session';
import { queryKeys } from '@/services/account/queryKeys';

/** A fact about the checklist that no document holds, so the account's cache stores it. */
export function useSetupFlag(name: 'has-shared' | 'is-dismissed') {
  const { queryClient } = useSession();
  const queryKey = queryKeys.setup(name);
  const { data: isSet = false } = useQuery<boolean>({ queryKey, queryFn: skipToken });
  return { isSet, setFlag: () => void queryClient.setQueryData(queryKey, true) };
}
