import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  createFirebaseClient,
  type FirebaseClient,
} from '@/services/firebase/createFirebaseClient';

import { ports, PROJECT_ID } from '../addresses';

export function createEmulatorClient(host: string, persistence: Persistence): FirebaseClient {
  const client = createFirebaseClient({ projectId: PROJECT_ID, apiKey: 'emulator' }, persistence);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
