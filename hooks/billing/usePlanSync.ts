import { useEffect } from 'react';

import { useIsOnline } from '@/contexts/connectivity';

import { useAction } from '../queries/useAction';

/**
 * Has the server ask the store about the plan, which the user can change outside the app. After a
 * failure the screen keeps the store's last answer.
 */
export function usePlanSync(): void {
  const { mutate: syncPlan } = useAction('syncPlan');
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) syncPlan({});
  }, [isOnline, syncPlan]);
}
