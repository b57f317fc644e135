import { appleSignInCheckSchema } from '@/domain/account';
import { accountStatusSchema } from '@/domain/accountDeletion';
import { ActionError } from '@/domain/errors';

const ACCOUNT_API_TIMEOUT_MS = 30_000;

async function requestJson(url: string, init: RequestInit = {}): Promise<unknown> {
  const signal = AbortSignal.timeout(ACCOUNT_API_TIMEOUT_MS);
  const response = await fetch(url, { ...init, signal }).catch((cause: unknown) => {
    throw new ActionError('unreachable', `The request to ${url} failed.`, { cause });
  });
  if (response.ok) return response.json();
  const code = response.status === 429 ? 'rate-limited' : 'unreachable';
  throw new ActionError(code, `${url} returned ${response.status}.`);
}

/** Refuses a sign-in that Firebase would merge into a password account, deleting its password. */
export async function assertAppleSignInAllowed(storefrontUrl: string, identityToken: string) {
  const init = { method: 'POST', body: identityToken };
  const result = await requestJson(`${storefrontUrl}/-/api/apple-sign-in`, init);
  if (appleSignInCheckSchema.parse(result).isEmailInUse) {
    throw new ActionError('apple-email-in-use', 'The email of identityToken has another account.');
  }
}

export async function isAccountDeleted(storefrontUrl: string, userId: string): Promise<boolean> {
  const result = await requestJson(`${storefrontUrl}/-/api/accounts/${userId}`);
  return accountStatusSchema.parse(result).isDeleted;
}
