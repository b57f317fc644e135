import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { ActionError } from '@/domain/errors';
import type { StaffMember } from '@/domain/staff';
import { queryKeys } from '@/services/account/queryKeys';
import { toast } from '@/services/toast';

import type { LiveQuery } from '../queries/useLiveQuery';

/** Staff cannot read `users`, so the list comes from an action and not a listener. */
export function useStaffMembers(): LiveQuery<StaffMember[]> {
  const { dispatchAction } = useServices().backend;
  const { data, error, refetch } = useQuery<StaffMember[], ActionError>({
    queryKey: queryKeys.staffMembers,
    queryFn: () => dispatchAction('listStaffMembers', {}),
  });
  return { data, error, retry: () => void refetch() };
}

/** The mutation takes the member's email. */
export function useStaffChange(action: 'addStaffMember' | 'removeStaffMember') {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const queryClient = useQueryClient();
  const messageKey = action === 'addStaffMember' ? 'staff.memberAdded' : 'staff.memberRemoved';
  return useMutation({
    mutationFn: (email: string) => dispatchAction(action, { email }),
    async onSuccess(_output, email) {
      await queryClient.invalidateQueries({ queryKey: queryKeys.staffMembers });
      toast.success(translate(messageKey, { email }));
    },
  });
}
