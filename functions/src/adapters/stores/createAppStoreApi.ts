import { createPrivateKey } from 'node:crypto';

import { SignJWT } from 'jose';

import type { Clock } from '../../context';

export interface AppStoreConfig {
  productionOrigin: string;
  sandboxOrigin: string;
  issuerId: string;
  keyId: string;
  bundleId: string;
  /** Returns the PEM text of the In-App Purchase key. */
  readPrivateKey(signal: AbortSignal): Promise<string>;
}

const TOKEN_LIFETIME_SECONDS = 300;
/** InvalidTransactionId, AccountNotFound, OriginalTransactionIdNotFound, TransactionIdNotFound. */
const UNKNOWN_TRANSACTION_PATTERN = /"errorCode"\s*:\s*(4000006|4040001|4040005|4040010)\b/;

/** Returns `null` for an unknown transaction. */
async function readResponse(response: Response): Promise<unknown> {
  if (response.ok) return response.json();
  const body = await response.text();
  if (UNKNOWN_TRANSACTION_PATTERN.test(body)) return null;
  throw new Error(`The App Store Server API returned status ${response.status}: ${body}`);
}

export function createAppStoreApi(config: AppStoreConfig, clock: Clock) {
  async function createToken(signal: AbortSignal): Promise<string> {
    const issuedAt = Math.floor(clock.getCurrentTime().getTime() / 1_000);
    return new SignJWT({ bid: config.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: config.keyId, typ: 'JWT' })
      .setIssuer(config.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + TOKEN_LIFETIME_SECONDS)
      .sign(createPrivateKey(await config.readPrivateKey(signal)));
  }

  return {
    /** Asks production and then the sandbox. Returns `null` if neither knows the transaction. */
    async getResource(path: string, signal: AbortSignal): Promise<unknown> {
      const options = { headers: { authorization: `Bearer ${await createToken(signal)}` }, signal };
      const readSandbox = async () =>
        readResponse(await fetch(`${config.sandboxOrigin}/inApps/v1/${path}`, options));

      const response = await fetch(`${config.productionOrigin}/inApps/v1/${path}`, options);
      // Production returns 401 until the app's first release, which App Review tests in the sandbox.
      if (response.status === 401) return (await readSandbox()) ?? readResponse(response);
      return (await readResponse(response)) ?? readSandbox();
    },
  };
}
