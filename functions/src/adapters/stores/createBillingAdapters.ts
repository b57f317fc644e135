import * as z from 'zod';

import { createAppStoreVerifier } from './createAppStoreVerifier';
import { createGooglePlayVerifier } from './createGooglePlayVerifier';
import type { BillingAdapters, Clock } from '../../context';
import type { SecretReader } from '../createSecretReader';

const APP_STORE_VARIABLES = [
  'APP_STORE_ISSUER_ID',
  'APP_STORE_KEY_ID',
  'APP_STORE_BUNDLE_ID',
] as const;

const optionalTextSchema = z.string().trim().default('');

const environmentSchema = z.object({
  APP_STORE_ISSUER_ID: optionalTextSchema,
  APP_STORE_KEY_ID: optionalTextSchema,
  APP_STORE_BUNDLE_ID: optionalTextSchema,
  GOOGLE_PLAY_PACKAGE_NAME: optionalTextSchema,
  BILLING_TESTER_USER_IDS: optionalTextSchema,
});

/** A store whose variables are all empty gets no verifier, and so sells nothing. */
export function createBillingAdapters(
  environment: Record<string, string | undefined>,
  readSecret: SecretReader,
  clock: Clock,
): BillingAdapters {
  const variables = environmentSchema.parse(environment);
  const verifiers: BillingAdapters['verifiers'] = {};

  const missingNames = APP_STORE_VARIABLES.filter((name) => !variables[name]);
  if (missingNames.length === 0) {
    verifiers['app-store'] = createAppStoreVerifier(
      {
        productionOrigin: 'https://api.storekit.apple.com',
        sandboxOrigin: 'https://api.storekit-sandbox.apple.com',
        issuerId: variables.APP_STORE_ISSUER_ID,
        keyId: variables.APP_STORE_KEY_ID,
        bundleId: variables.APP_STORE_BUNDLE_ID,
        readPrivateKey: (signal) => readSecret('APP_STORE_PRIVATE_KEY', signal),
      },
      clock,
    );
  } else if (missingNames.length < APP_STORE_VARIABLES.length) {
    throw new Error(`Invalid billing configuration: ${missingNames.join(', ')} must be set too.`);
  }

  if (variables.GOOGLE_PLAY_PACKAGE_NAME) {
    verifiers['google-play'] = createGooglePlayVerifier(
      {
        apiOrigin: 'https://androidpublisher.googleapis.com',
        tokenUrl: 'https://oauth2.googleapis.com/token',
        packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
        readServiceAccountKey: (signal) => readSecret('GOOGLE_PLAY_SERVICE_ACCOUNT_KEY', signal),
      },
      clock,
    );
  }

  const testerUserIds = variables.BILLING_TESTER_USER_IDS.split(/[\s,]+/).filter(Boolean);
  return { verifiers, testerUserIds };
}
