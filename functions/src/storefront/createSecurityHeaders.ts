import { createHash } from 'node:crypto';

import { secureHeaders } from 'hono/secure-headers';

import type { ServerContext } from '../context';
import { stylesheet } from './styles/stylesheet';

export function createSecurityHeaders({ storefront, paymentGateway }: ServerContext) {
  const { origin } = new URL(storefront.baseUrl);
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      styleSrc: [`'sha256-${createHash('sha256').update(stylesheet).digest('base64')}'`],
      imgSrc: [origin, 'data:'],
      // Browsers apply form-action to the redirects that follow a submission.
      formAction: [origin, ...paymentGateway.paymentPageOrigins],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
    // With no-referrer, browsers send `Origin: null`, which the CSRF check refuses.
    referrerPolicy: 'strict-origin-when-cross-origin',
  });
}
