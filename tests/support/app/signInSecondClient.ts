import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, initializeFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { LOOPBACK_HOST, ports, PROJECT_ID } from '@/dev/addresses';
import { FUNCTIONS_REGION } from '@/domain/actions';
import { createBackend } from '@/services/firebase/createBackend';
import type { LiveSource } from '@/services/LiveSource';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

/** Starts a listener for the rest of the test. Returns the function that reads its last value. */
export function watchValue<Value>(source: LiveSource<Value>): () => Value | Error | undefined {
  let lastValue: Value | Error | undefined;
  const storeValue = (value: Value | Error) => (lastValue = value);
  cleanups.push(source({ onValue: storeValue, onError: storeValue }));
  return () => lastValue;
}

/** The app's backend without its screens, signed in beside the rendered app. */
export async function signInSecondClient(user: { email: string; password: string }) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, 'second-client');
  cleanups.push(() => deleteApp(app));
  const auth = initializeAuth(app, { persistence: [] });
  const firestore = initializeFirestore(app, { experimentalForceLongPolling: true });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);

  const backend = createBackend({ app, auth, firestore, functions });
  await backend.authService.signIn(user);
  return backend;
}
