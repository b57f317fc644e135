import * as z from 'zod';

import type { signInSchema } from '@/domain/account';
import { ActionError, type ErrorCode } from '@/domain/errors';

import type { StorefrontConfig } from '../StorefrontConfig';

const SIGN_IN_TIMEOUT_MS = 10_000;

const REFUSAL_CODES: Record<string, ErrorCode> = {
  EMAIL_NOT_FOUND: 'wrong-credentials',
  INVALID_PASSWORD: 'wrong-credentials',
  INVALID_LOGIN_CREDENTIALS: 'wrong-credentials',
  USER_DISABLED: 'account-disabled',
  TOO_MANY_ATTEMPTS_TRY_LATER: 'rate-limited',
};

const successSchema = z.object({ idToken: z.string(), localId: z.string() });
const failureSchema = z.object({ error: z.object({ message: z.string() }) });

/** Calls the Auth REST API, because the Admin SDK cannot check a password. */
export async function verifyPassword(
  { authApiUrl, webApiKey }: StorefrontConfig,
  { email, password }: z.infer<typeof signInSchema>,
): Promise<{ idToken: string; userId: string }> {
  const response = await fetch(`${authApiUrl}/accounts:signInWithPassword?key=${webApiKey}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password, returnSecureToken: true }),
    signal: AbortSignal.timeout(SIGN_IN_TIMEOUT_MS),
  });
  if (response.ok) {
    const { idToken, localId } = successSchema.parse(await response.json());
    return { idToken, userId: localId };
  }

  // The message has the form "CODE" or "CODE : details".
  const { message } = failureSchema.parse(await response.json()).error;
  const code = REFUSAL_CODES[message.replace(/ .*/s, '')] ?? 'unexpected';
  throw new ActionError(code, `signInWithPassword returned ${response.status}: ${message}`);
}
