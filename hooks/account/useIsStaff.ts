import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services';
import { queryKeys } from '@/services/account/queryKeys';

import { useUser } from './useUser';

/** Decides only what the app shows. The rules and the dispatcher check the same claim. */
export function useIsStaff(): boolean {
  const { authService } = useServices().backend;
  const hasStaffRole = useUser().data?.roles.includes('staff') ?? false;

  /** The role arrives live, and the claim only with a new ID token. */
  async function readStaffClaim(): Promise<boolean> {
    const hasClaim = await authService.hasStaffClaim();
    return hasClaim === hasStaffRole ? hasClaim : authService.hasStaffClaim({ forceRefresh: true });
  }

  const { data, refetch } = useQuery({ queryKey: queryKeys.staffClaim, queryFn: readStaffClaim });
  useEffect(() => void refetch(), [hasStaffRole, refetch]);
  return data === true;
}
