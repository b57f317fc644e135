import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { type AccountStore, openAccountStore } from '@/services/account/openAccountStore';
import type { Account } from '@/services/firebase/createAuthService';

import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

type Session = Account & AccountStore;

const SessionContext = createContext<Session | null>(null);

/** Renders nothing until the stored session and its cache are restored. Needs no connection. */
export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [session, setSession] = useState<Session | null>();

  useEffect(() => {
    let latestSession: Promise<Session | null> = Promise.resolve(null);

    async function closeLatestSession() {
      await (await latestSession)?.close();
    }

    const unsubscribe = services.backend.authService.watchAccount((account) => {
      latestSession = closeLatestSession().then(
        async () =>
          account && { ...account, ...(await openAccountStore(services, account.userId)) },
      );
      latestSession.then(setSession, showBoundary);
    });

    return () => {
      unsubscribe();
      closeLatestSession().catch(services.crashReporter.reportError);
    };
  }, [services, showBoundary]);

  return session === undefined ? null : <SessionContext value={session}>{children}</SessionContext>;
}

/** Returns `null` while nobody is signed in. */
export function useOptionalSession(): Session | null {
  return use(SessionContext);
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
