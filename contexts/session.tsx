import {
  createContext,
  type PropsWithChildren,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { type Session, watchSession } from '@/services/account/watchSession';
import { toast } from '@/services/toast';

import { useTranslation } from './language';
import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<Session | null>(null);

/** Renders nothing until the stored session and its cache are restored. Needs no connection. */
export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const { translate } = useTranslation();
  const [session, setSession] = useState<Session | null>();
  const announceDeletion = useEffectEvent(() =>
    toast.success(translate('accountDeletion.deleted')),
  );

  useEffect(
    () =>
      watchSession(services, {
        onSession: setSession,
        onAccountDeleted: () => announceDeletion(),
        onError: showBoundary,
      }),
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
