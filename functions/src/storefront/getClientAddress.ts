import type { RequestContext } from './StorefrontEnv';

/** Counts from the end of the header, because the client controls the entries at its start. */
export function getClientAddress(c: RequestContext): string {
  const addresses = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  return addresses.at(-1 - c.var.server.storefront.trustedProxyCount)?.trim() ?? 'unknown';
}
