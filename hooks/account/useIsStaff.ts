import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { queryKeys } from '@/services/account/queryKeys';

/** Decides only what the app shows. The rules and the dispatcher check the same claim. */
export function useIsStaff(): boolean {
  const { authService } = useServices().backend;
  const { data } = useQuery({
    queryKey: queryKeys.staffClaim,
    queryFn: () => authService.hasStaffClaim(),
  });
  return data === true;
}
