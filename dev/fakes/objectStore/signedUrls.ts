import { createHmac } from 'node:crypto';

import type { MiddlewareHandler } from 'hono';

/** Shared by the fake's client and server. It protects only local development data. */
const SIGNING_SECRET = 'madang-dev-object-store';

function computeSignature(method: string, url: URL): string {
  const signedParameters = new URLSearchParams(url.search);
  signedParameters.delete('signature');
  return createHmac('sha256', SIGNING_SECRET)
    .update(`${method} ${url.pathname}?${signedParameters.toString()}`)
    .digest('hex');
}

/** The signature covers `method`, the path, `parameters` and the expiry time. */
export function signUrl(
  method: string,
  address: string,
  expiresInSeconds: number,
  parameters: Record<string, string> = {},
): string {
  const url = new URL(address);
  const expiresAt = String(Date.now() + expiresInSeconds * 1_000);
  url.search = new URLSearchParams({ ...parameters, expiresAt }).toString();
  url.searchParams.set('signature', computeSignature(method, url));
  return url.href;
}

export const requireSignature: MiddlewareHandler = async (context, next) => {
  const url = new URL(context.req.url);
  if (url.searchParams.get('signature') !== computeSignature(context.req.method, url)) {
    return context.text('The signature does not match the request.', 403);
  }
  if (Number(url.searchParams.get('expiresAt')) <= Date.now()) {
    return context.text('The signed URL has expired.', 403);
  }
  return next();
};
