import path from 'node:path';

import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { appleRoutes } from './apple/appleRoutes';
import { createBillingRoutes } from './billing/server/createBillingRoutes';
import { createObjectStoreRoutes } from './objectStore/createObjectStoreRoutes';
import { createPaymentRoutes } from './payment/createPaymentRoutes';
import { createPushRoutes } from './push/createPushRoutes';

const EXPOSED_HEADERS = ['Accept-Ranges', 'Content-Disposition', 'Content-Range'];

/** Each fake keeps its state in its own subdirectory of `dataDirectory`. */
export function createFakesApp(dataDirectory: string) {
  const getOptions = (name: string) => ({ dataDirectory: path.join(dataDirectory, name) });
  return new Hono()
    .use(cors({ exposeHeaders: EXPOSED_HEADERS }))
    .get('/health', (context) => context.text('ok'))
    .route('/apple', appleRoutes)
    .route('/billing', createBillingRoutes(getOptions('billing')))
    .route('/object-store', createObjectStoreRoutes(getOptions('object-store')))
    .route('/push', createPushRoutes(getOptions('push')))
    .route('/payment', createPaymentRoutes(getOptions('payment')));
}
