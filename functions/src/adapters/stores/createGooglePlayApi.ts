import { createPrivateKey } from 'node:crypto';

import { SignJWT } from 'jose';
import * as z from 'zod';

import type { Clock } from '../../context';

export interface GooglePlayConfig {
  apiOrigin: string;
  tokenUrl: string;
  packageName: string;
  /** Returns the JSON key file of a service account that can manage the app's orders. */
  readServiceAccountKey(signal: AbortSignal): Promise<string>;
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const ASSERTION_LIFETIME_SECONDS = 3_600;
const EXPIRY_MARGIN_SECONDS = 60;

/** 410 is a subscription that expired more than 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** These have the same statuses, but a wrong `packageName` causes them for every valid token. */
const WRONG_PACKAGE_PATTERN = /applicationNotFound|purchaseTokenDoesNotMatchPackageName/;

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });
const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

function createResponseError(status: number, body: string): Error {
  return new Error(`Google returned status ${status}: ${body}`);
}

export function createGooglePlayApi(config: GooglePlayConfig, clock: Clock) {
  const purchasesUrl = `${config.apiOrigin}/androidpublisher/v3/applications/${config.packageName}/purchases`;
  let cachedToken: { value: string; expiresAtSeconds: number } | undefined;

  async function getAccessToken(signal: AbortSignal): Promise<string> {
    const nowSeconds = Math.floor(clock.getCurrentTime().getTime() / 1_000);
    if (cachedToken && nowSeconds < cachedToken.expiresAtSeconds) return cachedToken.value;

    const key = serviceAccountSchema.parse(JSON.parse(await config.readServiceAccountKey(signal)));
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(key.client_email)
      .setAudience(config.tokenUrl)
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + ASSERTION_LIFETIME_SECONDS)
      .sign(createPrivateKey(key.private_key));
    const body = new URLSearchParams({ grant_type: GRANT_TYPE, assertion });
    const response = await fetch(config.tokenUrl, { method: 'POST', body, signal });
    if (!response.ok) throw createResponseError(response.status, await response.text());

    const token = tokenResponseSchema.parse(await response.json());
    const expiresAtSeconds = nowSeconds + token.expires_in - EXPIRY_MARGIN_SECONDS;
    cachedToken = { value: token.access_token, expiresAtSeconds };
    return cachedToken.value;
  }

  async function sendRequest(path: string, signal: AbortSignal, options?: RequestInit) {
    const authorization = `Bearer ${await getAccessToken(signal)}`;
    const headers = { authorization, 'content-type': 'application/json' };
    return fetch(`${purchasesUrl}/${path}`, { ...options, headers, signal });
  }

  return {
    /** Returns `null` for an unknown purchase token. */
    async getResource(path: string, signal: AbortSignal): Promise<unknown> {
      const response = await sendRequest(path, signal);
      if (response.ok) return response.json();
      const { status } = response;
      const body = await response.text();
      if (UNKNOWN_TOKEN_STATUSES.includes(status) && !WRONG_PACKAGE_PATTERN.test(body)) return null;
      throw createResponseError(status, body);
    },
    async postCommand(path: string, signal: AbortSignal, body?: object): Promise<void> {
      const options = { method: 'POST', body: body && JSON.stringify(body) };
      const response = await sendRequest(path, signal, options);
      if (!response.ok) throw createResponseError(response.status, await response.text());
    },
  };
}
