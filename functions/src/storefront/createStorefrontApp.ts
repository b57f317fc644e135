import { error as logError } from 'firebase-functions/logger';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import { HTTPException } from 'hono/http-exception';
import { jsxRenderer } from 'hono/jsx-renderer';
import { languageDetector } from 'hono/language';

import { languageSchema } from '@/domain/language';

import { accountRoutes } from './accounts/accountRoutes';
import { createPageCompressor } from './caching/createPageCompressor';
import { createResponseCache } from './caching/createResponseCache';
import { catalogRoutes } from './catalog/catalogRoutes';
import { createCatalog } from './catalog/createCatalog';
import { createMediaRoutes } from './createMediaRoutes';
import { createSecurityHeaders } from './createSecurityHeaders';
import { beaconRoutes } from './insights/beaconRoutes';
import { createEventCounter } from './insights/createEventCounter';
import { renderNotice } from './notices/renderNotice';
import { createFeaturedRotation } from './platform/featured/createFeaturedRotation';
import { platformRoutes } from './platform/platformRoutes';
import { productRoutes } from './products/productRoutes';
import { checkoutRoutes } from './purchases/checkoutRoutes';
import { purchaseRoutes } from './purchases/library/purchaseRoutes';
import { paymentRoutes } from './purchases/paymentRoutes';
import { receiptRoutes } from './purchases/receiptRoutes';
import { questionRoutes } from './questions/questionRoutes';
import { reportRoutes } from './reports/reportRoutes';
import type { StorefrontEnv } from './StorefrontEnv';
import type { ServerContext } from '../context';

/** Paths are relative to `baseUrl`: whatever serves the app removes the path prefix. */
export function createStorefrontApp(
  context: ServerContext,
  responseCache = createResponseCache(context.clock),
) {
  const catalog = createCatalog(context);
  const eventCounter = createEventCounter(context);
  const featuredRotation = createFeaturedRotation(context, catalog);
  const app = new Hono<StorefrontEnv>({ strict: false });

  // Images come first, because the headers of the HTML pages forbid use by another origin.
  app.route('/-/media', createMediaRoutes(context));

  // On its way out, a response passes these from the last to the first.
  app.use(responseCache.storeResponse, compress(), createPageCompressor(), etag({ weak: true }));
  app.use(createSecurityHeaders(), jsxRenderer());
  app.use(
    languageDetector({
      supportedLanguages: languageSchema.options,
      fallbackLanguage: 'en',
      order: ['header'],
      caches: false,
    }),
  );
  app.use((c, next) => {
    c.set('server', context);
    c.set('catalog', catalog);
    c.set('eventCounter', eventCounter);
    c.set('featuredRotation', featuredRotation);
    c.header('Cache-Control', 'no-store');
    c.header('Vary', 'Accept-Language, Accept-Encoding');
    return next();
  });

  app.route('/', platformRoutes);
  app.route('/-', accountRoutes);
  app.route('/-', reportRoutes);
  app.route('/-/ask', questionRoutes);
  app.route('/-/checkout', checkoutRoutes);
  app.route('/-/receipts', receiptRoutes);
  app.route('/-/purchases', purchaseRoutes);
  app.route('/-/payments', paymentRoutes);
  app.route('/', beaconRoutes);
  app.route('/', catalogRoutes);
  app.route('/', productRoutes);

  app.notFound((c) => renderNotice(c, 'not-found'));
  app.onError((error, c) => {
    if (error instanceof HTTPException) return renderNotice(c, 'request-refused');
    logError(`${c.req.method} ${c.req.path} failed.`, error);
    const { pathname, search } = new URL(c.req.url);
    const retryUrl = `${context.storefront.baseUrl}${pathname}${search}`;
    return renderNotice(c, 'server-error', { retryUrl });
  });
  return app;
}
