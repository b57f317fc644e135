import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, type FirestoreSettings } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  createFirebaseClient,
  type FirebaseClient,
} from '@/services/firebase/createFirebaseClient';

import { ports, PROJECT_ID } from '../addresses';

export function createEmulatorClient(
  host: string,
  persistence: Persistence,
  firestoreSettings?: FirestoreSettings,
): FirebaseClient {
  const client = createFirebaseClient(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    persistence,
    firestoreSettings,
  );
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
