import { FirebaseAuthError } from 'firebase-admin/auth';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';

import type { SignInNotice } from './signInNotices';
import { createStorefrontUrls } from '../createStorefrontUrls';
import type { RequestContext } from '../StorefrontEnv';

const SESSION_COOKIE_NAME = 'madang_session';
const SESSION_LIFETIME_SECONDS = 14 * 24 * 60 * 60;

const INVALID_SESSION_CODES = new Set([
  'auth/argument-error',
  'auth/session-cookie-expired',
  'auth/session-cookie-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
]);

export interface Session {
  userId: string;
  email: string;
}

/** The path keeps the cookie off requests for public pages. */
export function getCookieOptions(c: RequestContext) {
  const { pathname, protocol } = new URL(`${c.var.server.storefront.baseUrl}/-/`);
  return {
    path: pathname,
    secure: protocol === 'https:',
    httpOnly: true,
    sameSite: 'Lax',
  } as const;
}

export async function startSession(c: RequestContext, idToken: string): Promise<void> {
  const sessionCookie = await c.var.server.auth.createSessionCookie(idToken, {
    expiresIn: SESSION_LIFETIME_SECONDS * 1000,
  });
  setCookie(c, SESSION_COOKIE_NAME, sessionCookie, {
    ...getCookieOptions(c),
    maxAge: SESSION_LIFETIME_SECONDS,
  });
}

/** Does not revoke the account's tokens, which would also sign it out of the app. */
export function endSession(c: RequestContext): void {
  deleteCookie(c, SESSION_COOKIE_NAME, getCookieOptions(c));
}

export async function readSession(c: RequestContext): Promise<Session | null> {
  const sessionCookie = getCookie(c, SESSION_COOKIE_NAME);
  if (!sessionCookie) return null;
  try {
    const checkRevoked = true;
    const claims = await c.var.server.auth.verifySessionCookie(sessionCookie, checkRevoked);
    return { userId: claims.uid, email: claims.email ?? '' };
  } catch (error) {
    if (error instanceof FirebaseAuthError && INVALID_SESSION_CODES.has(error.code)) return null;
    throw error;
  }
}

export function redirectToSignIn(c: RequestContext, returnPath: string, notice?: SignInNotice) {
  const urls = createStorefrontUrls(c.var.server.storefront.baseUrl);
  return c.redirect(urls.getAccountUrl('sign-in', returnPath, notice), 303);
}
