import { useEffect } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import type { Entitlement } from '@/domain/order';

import { useAction } from '../queries/useAction';

/** Reports that a member has posts on screen. After a failure, the next visit reports it. */
export function useOpeningRecord({ id, openedAt }: Entitlement, isReading: boolean): void {
  const { mutate } = useAction('recordOpening');
  const shouldRecord = useIsOnline() && isReading && openedAt === null;

  useEffect(() => {
    if (shouldRecord) mutate({ entitlementId: id });
  }, [shouldRecord, id, mutate]);
}
