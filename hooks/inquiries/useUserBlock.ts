import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { getUserBlockId } from '@/domain/inquiry';
import { queryKeys } from '@/services/account/queryKeys';

import { useLiveQuery } from '../queries/useLiveQuery';

export function useUserBlock(inquiryId: string) {
  const { dispatchAction, inquiriesRepository } = useServices().backend;
  const { userId, queryClient } = useSession();
  const queryKey = queryKeys.userBlock(getUserBlockId(inquiryId));
  const { data } = useLiveQuery({
    queryKey,
    source: inquiriesRepository.watchUserBlock(inquiryId),
  });
  const blockerIds = data?.blockerIds ?? [];
  const mutation = useMutation({
    mutationFn: (isBlocked: boolean) => dispatchAction('setUserBlocked', { inquiryId, isBlocked }),
    // Otherwise the screen would show the old state until the listener reports the new one.
    onSuccess: (_output, isBlocked) => {
      const otherIds = blockerIds.filter((id) => id !== userId);
      queryClient.setQueryData(queryKey, {
        blockerIds: isBlocked ? [...otherIds, userId] : otherIds,
      });
    },
  });

  return {
    isBlocked: blockerIds.length > 0,
    isBlockedByUser: blockerIds.includes(userId),
    isSaving: mutation.isPending,
    setBlocked: mutation.mutate,
  };
}

export type UserBlock = ReturnType<typeof useUserBlock>;
