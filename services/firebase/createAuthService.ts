import {
  type Auth,
  type AuthCredential,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type UserCredential,
} from 'firebase/auth';

import { APPLE_PROVIDER_ID } from '@/domain/account';
import { getErrorCode } from '@/domain/errors';
import type { Language } from '@/domain/language';

import { getSignedInUser } from './getSignedInUser';
import type { AppleAuthorization } from '../AppleSignIn';
import { throwActionError } from './convertFirebaseError';

export interface Account {
  userId: string;
  displayName: string | null;
}

interface EmailCredentials {
  email: string;
  password: string;
}

function createAppleCredential({ identityToken, rawNonce }: AppleAuthorization): AuthCredential {
  return new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken: identityToken, rawNonce });
}

export function createAuthService(auth: Auth) {
  // Firebase reports a new account before its name is set, so listeners wait for this.
  let pendingSignIn: Promise<unknown> = Promise.resolve();

  async function signInWithName(signIn: Promise<UserCredential>, displayName: string | null) {
    const namedSignIn = signIn.then(async ({ user }) => {
      if (displayName) await updateProfile(user, { displayName });
    });
    pendingSignIn = Promise.allSettled([namedSignIn]);
    await namedSignIn.catch(throwActionError);
  }

  /** Returns an ID token whose `auth_time` is now. */
  async function reauthenticate(credential: AuthCredential): Promise<string> {
    const user = await getSignedInUser(auth);
    await reauthenticateWithCredential(user, credential).catch(throwActionError);
    return user.getIdToken().catch(throwActionError);
  }

  return {
    /** Calls `listener` with `null` while nobody is signed in. Returns the unsubscribe function. */
    watchAccount(listener: (account: Account | null) => void): () => void {
      return onAuthStateChanged(auth, (user) => {
        void pendingSignIn.then(() => {
          listener(user && { userId: user.uid, displayName: user.displayName });
        });
      });
    },

    signIn: async ({ email, password }: EmailCredentials): Promise<void> => {
      await signInWithEmailAndPassword(auth, email, password).catch(throwActionError);
    },

    signUp: ({ email, password, displayName }: EmailCredentials & { displayName: string }) => {
      return signInWithName(createUserWithEmailAndPassword(auth, email, password), displayName);
    },

    signInWithApple(authorization: AppleAuthorization) {
      const signIn = signInWithCredential(auth, createAppleCredential(authorization));
      return signInWithName(signIn, authorization.fullName);
    },

    async reauthenticateWithPassword(password: string): Promise<string> {
      const { email } = await getSignedInUser(auth);
      return reauthenticate(EmailAuthProvider.credential(email ?? '', password));
    },

    reauthenticateWithApple: (authorization: AppleAuthorization): Promise<string> =>
      reauthenticate(createAppleCredential(authorization)),

    /** Also succeeds for an unknown `email`, so that it does not reveal who has an account. */
    async sendPasswordReset(email: string, language: Language): Promise<void> {
      auth.languageCode = language;
      try {
        await sendPasswordResetEmail(auth, email).catch(throwActionError);
      } catch (error) {
        if (getErrorCode(error) !== 'wrong-credentials') throw error;
      }
    },

    getUserId: async (): Promise<string> => (await getSignedInUser(auth)).uid,

    async hasStaffClaim({ forceRefresh = false } = {}): Promise<boolean> {
      const user = await getSignedInUser(auth);
      const { claims } = await user.getIdTokenResult(forceRefresh).catch(throwActionError);
      return claims.staff === true;
    },

    signOut: () => signOut(auth),
  };
}
