import { createHash } from 'node:crypto';

import { secureHeaders } from 'hono/secure-headers';

import type { ServerContext } from '../context';

/** The origins from which one page loads audio or video. */
export type EmbedSources = { 'media-src'?: string[] };

function getHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

/** The policy of one HTML document, which allows its inline `stylesheet` and `script` by hash. */
export function createContentSecurityPolicy(
  { storefront, paymentGateway }: ServerContext,
  { stylesheet, script }: { stylesheet: string; script?: string },
  embedSources: EmbedSources = {},
): string {
  const { origin } = new URL(storefront.baseUrl);
  const appleOrigins = storefront.apple ? [new URL(storefront.apple.authorizeUrl).origin] : [];
  const directives = {
    'default-src': ["'none'"],
    'style-src': [getHashSource(stylesheet)],
    ...(script !== undefined && { 'script-src': [getHashSource(script)], 'connect-src': [origin] }),
    'img-src': [origin, 'data:'],
    ...embedSources,
    // Browsers apply form-action to the redirects that follow a submission.
    'form-action': [origin, ...paymentGateway.paymentPageOrigins, ...appleOrigins],
    'base-uri': ["'none'"],
    'frame-ancestors': ["'none'"],
  };
  return Object.entries(directives)
    .map(([name, sources]) => `${name} ${sources.join(' ')}`)
    .join('; ');
}

/** A response that sets no policy of its own gets one that allows nothing. */
export function createSecurityHeaders() {
  return secureHeaders({
    overwrite: false,
    contentSecurityPolicy: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    // With no-referrer, browsers send `Origin: null`, which the CSRF check refuses.
    referrerPolicy: 'strict-origin-when-cross-origin',
  });
}
