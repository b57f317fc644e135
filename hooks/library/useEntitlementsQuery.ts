import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { Entitlement } from '@/domain/order';

import type { LiveQuery } from '../queries/useLiveQuery';

export interface EntitlementsQuery extends LiveQuery<Entitlement[]> {
  /** `settled` once the listener has reported the server's list or a failure. */
  status: 'starting' | 'refreshing' | 'settled';
  refresh: () => void;
}

export const EntitlementsContext = createContext<EntitlementsQuery | null>(null);

/** The server's list, newest first, without the queued progress. */
export function useEntitlementsQuery(): EntitlementsQuery {
  return useRequiredContext(EntitlementsContext, 'EntitlementsContext');
}
