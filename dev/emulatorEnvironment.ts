import { LOOPBACK_HOST, ports, PROJECT_ID } from './addresses';

/** The variables that point the Admin SDK at the local emulators. */
export const emulatorEnvironment = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  // Google's auth library otherwise probes the Compute Engine metadata server.
  METADATA_SERVER_DETECTION: 'none',
};
