import { type PropsWithChildren, useState } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { Entitlement } from '@/domain/order';
import { EntitlementsContext, type EntitlementsQuery } from '@/hooks/library/useEntitlementsQuery';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { queryKeys } from '@/services/account/queryKeys';
import { removeRevokedContent } from '@/services/downloads/removeRevokedContent';

/** Holds the account's one listener to its purchases, whichever screen is open. */
export function EntitlementsProvider({ children }: PropsWithChildren) {
  const { backend, crashReporter, mediaStore } = useServices();
  const session = useSession();
  const [status, setStatus] = useState<EntitlementsQuery['status']>('starting');

  const query = useLiveQuery<Entitlement[]>({
    queryKey: queryKeys.entitlements,
    source: ({ onValue, onError }) =>
      backend.libraryRepository.watchEntitlements(session.userId)({
        onValue(entitlements) {
          onValue(entitlements);
          setStatus('settled');
          removeRevokedContent(session, mediaStore, entitlements).catch(crashReporter.reportError);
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
