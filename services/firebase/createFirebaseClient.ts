import { type FirebaseApp, type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, type FirestoreSettings, initializeFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/actions';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** `persistence` stores the session, so that it survives a restart. */
export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  firestoreSettings: FirestoreSettings = {},
): FirebaseClient {
  const app = initializeApp(options);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
