import * as z from 'zod';

import { ActionError, type ErrorCode } from '@/domain/errors';

import { getLanguage, type RequestContext } from '../StorefrontEnv';

const AUTH_API_TIMEOUT_MS = 10_000;

const REFUSAL_CODES: Record<string, ErrorCode> = {
  EMAIL_NOT_FOUND: 'wrong-credentials',
  INVALID_PASSWORD: 'wrong-credentials',
  MISSING_PASSWORD: 'wrong-credentials',
  INVALID_LOGIN_CREDENTIALS: 'wrong-credentials',
  INVALID_IDP_RESPONSE: 'wrong-credentials',
  MISSING_OR_INVALID_NONCE: 'wrong-credentials',
  USER_DISABLED: 'account-disabled',
  TOO_MANY_ATTEMPTS_TRY_LATER: 'rate-limited',
  RESET_PASSWORD_EXCEED_LIMIT: 'rate-limited',
};

const failureSchema = z.object({ error: z.object({ message: z.string() }) });
const signedInAccountSchema = z.object({ idToken: z.string(), localId: z.string() });

export type SignedInAccount = z.infer<typeof signedInAccountSchema>;

/** Calls the Auth REST API, because the Admin SDK neither checks credentials nor sends email. */
export async function callAuthApi(c: RequestContext, method: string, body: object) {
  const { authApiUrl, webApiKey } = c.var.server.storefront;
  const response = await fetch(`${authApiUrl}/accounts:${method}?key=${webApiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Firebase-Locale': getLanguage(c) },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(AUTH_API_TIMEOUT_MS),
  });
  const result = await response.json();
  if (response.ok) return result;

  // The message has the form "CODE" or "CODE : details". The details can repeat a credential.
  const apiCode = failureSchema.parse(result).error.message.replace(/ : .*/s, '');
  const code = REFUSAL_CODES[apiCode] ?? 'unexpected';
  throw new ActionError(code, `${method} returned ${response.status}: ${apiCode}`);
}

export async function verifyCredentials(
  c: RequestContext,
  method: 'signInWithPassword' | 'signInWithIdp',
  credentials: object,
): Promise<SignedInAccount> {
  const result = await callAuthApi(c, method, { ...credentials, returnSecureToken: true });
  return signedInAccountSchema.parse(result);
}
