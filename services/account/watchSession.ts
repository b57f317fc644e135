import { getErrorCode } from '@/domain/errors';

import type { AppServices } from '../AppServices';
import { type AccountStore, openAccountStore } from './openAccountStore';
import { removeDataIfDeleted } from './removeDataIfDeleted';
import type { Account } from '../firebase/createAuthService';

export type Session = Account & AccountStore;

interface SessionObserver {
  /** Receives `null` while nobody is signed in. */
  onSession: (session: Session | null) => void;
  /** A session has ended because its account is deleted, and its data has been removed. */
  onAccountDeleted: () => void;
  onError: (error: unknown) => void;
}

/** Holds the signed-in user's id, or no text. */
const USER_ID_PATH = 'user-id.txt';

/**
 * Firebase reports its stored session only after a request, which can stall for a minute. The last
 * account therefore opens at once, and is closed if Firebase then reports another or none.
 */
export function watchSession(services: AppServices, observer: SessionObserver): () => void {
  const { backend, crashReporter, fileStorage } = services;

  async function openSession(account: Account): Promise<Session> {
    return { ...account, ...(await openAccountStore(services, account.userId)) };
  }

  async function restoreSession(): Promise<Session | null> {
    const userId = await fileStorage.readText(USER_ID_PATH);
    const session = userId ? await openSession({ userId, displayName: null }) : null;
    if (session) observer.onSession(session);
    return session;
  }

  async function checkEndedSession({ userId }: Session): Promise<void> {
    try {
      if (await removeDataIfDeleted(services, userId)) observer.onAccountDeleted();
    } catch (error) {
      if (getErrorCode(error) !== 'unreachable') crashReporter.reportError(error);
    }
  }

  async function switchSession(session: Session | null, account: Account | null) {
    if (session && session.userId === account?.userId) return session;
    await session?.close();
    if (session) void checkEndedSession(session);
    await fileStorage
      .writeText(USER_ID_PATH, account?.userId ?? '')
      .catch(crashReporter.reportError);
    return account && openSession(account);
  }

  let latestSession = restoreSession();
  latestSession.catch(observer.onError);

  const unsubscribe = backend.authService.watchAccount((account) => {
    latestSession = latestSession.then((session) => switchSession(session, account));
    latestSession.then(observer.onSession, observer.onError);
  });

  return () => {
    unsubscribe();
    // `onError` has already received a failure to open.
    latestSession.then((session) => session?.close()).catch(() => undefined);
  };
}
