import { createHash, randomUUID } from 'node:crypto';
import { stringify } from 'node:querystring';

import { deleteCookie, getCookie, setCookie } from 'hono/cookie';

import { createStorefrontUrls } from '../../createStorefrontUrls';
import type { StorefrontConfig } from '../../StorefrontConfig';
import type { RequestContext } from '../../StorefrontEnv';
import { parseReturnPath } from '../returnPaths';
import { getCookieOptions } from '../sessions';

const NONCE_COOKIE_NAME = 'madang_apple';
const REQUEST_LIFETIME_SECONDS = 30 * 60;

/** The callback is a cross-site POST, which carries only cookies with `SameSite=None; Secure`. */
function getNonceCookieOptions(c: RequestContext) {
  const options = getCookieOptions(c);
  return { ...options, path: `${options.path}apple`, sameSite: 'None', secure: true } as const;
}

export function hashNonce(rawNonce: string): string {
  return createHash('sha256').update(rawNonce).digest('hex');
}

/**
 * Stores a raw nonce in the browser and returns Apple's authorization URL. `state` has the form
 * `{hashedNonce}.{returnPath in base64url}`, so that the path outlasts the cookie.
 * With `deletionUserId`, the callback deletes that account. The nonce's cookie carries the id,
 * because the session cookie is not sent with Apple's POST.
 */
export function startAppleRequest(
  c: RequestContext,
  { authorizeUrl, servicesId }: NonNullable<StorefrontConfig['apple']>,
  returnPath: string,
  deletionUserId = '',
): string {
  const rawNonce = randomUUID();
  const nonce = hashNonce(rawNonce);
  setCookie(c, NONCE_COOKIE_NAME, `${rawNonce}.${deletionUserId}`, {
    ...getNonceCookieOptions(c),
    maxAge: REQUEST_LIFETIME_SECONDS,
  });
  // Apple documents a space as %20, which URLSearchParams would write as a plus sign.
  const query = stringify({
    client_id: servicesId,
    redirect_uri: createStorefrontUrls(c.var.server.storefront.baseUrl).appleCallbackUrl,
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'name email',
    state: `${nonce}.${Buffer.from(returnPath).toString('base64url')}`,
    nonce,
  });
  return `${authorizeUrl}?${query}`;
}

/** `rawNonce` is `null` unless `state` belongs to this browser's pending request, which it ends. */
export function consumeAppleRequest(c: RequestContext, state: string) {
  const [nonce, encodedPath = ''] = state.split('.');
  const returnPath = parseReturnPath(Buffer.from(encodedPath, 'base64url').toString());
  const [rawNonce, deletionUserId] = (getCookie(c, NONCE_COOKIE_NAME) ?? '').split('.');
  if (!rawNonce || hashNonce(rawNonce) !== nonce) return { returnPath, rawNonce: null };
  deleteCookie(c, NONCE_COOKIE_NAME, getNonceCookieOptions(c));
  return { returnPath, rawNonce, deletionUserId };
}
