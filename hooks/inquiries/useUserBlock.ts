import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { getUserBlockId } from '@/domain/inquiry';
import { queryKeys } from '@/services/account/queryKeys';

import { useAction } from '../queries/useAction';
import { useLiveQuery } from '../queries/useLiveQuery';

export function useUserBlock(inquiryId: string) {
  const { inquiriesRepository } = useServices().backend;
  const { userId } = useSession();
  const mutation = useAction('setUserBlocked');
  const { data } = useLiveQuery({
    queryKey: queryKeys.userBlock(getUserBlockId(inquiryId)),
    source: inquiriesRepository.watchUserBlock(inquiryId),
  });
  const blockerIds = data?.blockerIds ?? [];

  return {
    isBlocked: blockerIds.length > 0,
    isBlockedByUser: blockerIds.includes(userId),
    isSaving: mutation.isPending,
    setBlocked: (isBlocked: boolean, options: Parameters<typeof mutation.mutate>[1]) =>
      mutation.mutate({ inquiryId, isBlocked }, options),
  };
}

export type UserBlock = ReturnType<typeof useUserBlock>;
