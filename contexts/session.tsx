import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { type Session, watchSession } from '@/services/account/watchSession';

import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<Session | null>(null);

/** Renders nothing until the stored session and its cache are restored. Needs no connection. */
export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [session, setSession] = useState<Session | null>();

  useEffect(
    () => watchSession(services, { onSession: setSession, onError: showBoundary }),
    [services, showBoundary],
  );

  return session === undefined ? null : <SessionContext value={session}>{children}</SessionContext>;
}

/** Returns `null` while nobody is signed in. */
export function useOptionalSession(): Session | null {
  return use(SessionContext);
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
