import { createContext, type PropsWithChildren, useState } from 'react';

import type { Entitlement } from '@/domain/order';
import { type LiveQuery, useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { queryKeys } from '@/services/account/queryKeys';
import { removeRevokedContent } from '@/services/downloads/removeRevokedContent';

import { useServices } from './services';
import { useSession } from './session';
import { useRequiredContext } from './useRequiredContext';

interface EntitlementsQuery extends LiveQuery<Entitlement[]> {
  /** `settled` once the listener has reported the server's list or a failure. */
  status: 'starting' | 'refreshing' | 'settled';
  refresh: () => void;
}

const EntitlementsContext = createContext<EntitlementsQuery | null>(null);

/** Holds the account's one listener to its purchases, whichever screen is open. */
export function EntitlementsProvider({ children }: PropsWithChildren) {
  const { libraryRepository } = useServices().backend;
  const session = useSession();
  const [status, setStatus] = useState<EntitlementsQuery['status']>('starting');

  const query = useLiveQuery<Entitlement[]>({
    queryKey: queryKeys.entitlements,
    source: ({ onValue, onError }) =>
      libraryRepository.watchEntitlements(session.userId)({
        onValue(entitlements) {
          onValue(entitlements);
          setStatus('settled');
          removeRevokedContent(session, session.userId, entitlements);
        },
        onError(error) {
          onError(error);
          setStatus('settled');
        },
      }),
  });

  function refresh() {
    setStatus('refreshing');
    query.retry();
  }

  return (
    <EntitlementsContext value={{ ...query, status, refresh }}>{children}</EntitlementsContext>
  );
}

/** The server's list, newest first, without the queued progress. */
export function useEntitlementsQuery(): EntitlementsQuery {
  return useRequiredContext(EntitlementsContext, 'EntitlementsContext');
}
