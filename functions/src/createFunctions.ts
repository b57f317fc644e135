import { getRequestListener } from '@hono/node-server';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { FUNCTIONS_REGION } from '@/domain/actions';

import { handleActionCall } from './actions/handleActionCall';
import { reconcileCheckouts } from './checkout/reconcileCheckouts';
import type { ServerContext } from './context';
import { sendPushNotification } from './notifications/sendPushNotification';
import { republishPage } from './pages/republishPage';
import { createStorefrontApp } from './storefront/createStorefrontApp';

/**
 * `createAdapters` runs at the first invocation, because the deployment loads this code without
 * its runtime configuration. `secrets` names the Secret Manager entries that it reads.
 */
export function createFunctions(
  createAdapters: () => Omit<ServerContext, 'firestore' | 'auth'>,
  { secrets = [] }: { secrets?: string[] } = {},
) {
  initializeApp();

  let context: ServerContext | undefined;
  let storefrontApp: ReturnType<typeof createStorefrontApp> | undefined;
  const getContext = () =>
    (context ??= { firestore: getFirestore(), auth: getAuth(), ...createAdapters() });
  const getStorefrontApp = () => (storefrontApp ??= createStorefrontApp(getContext()));

  const options = { region: FUNCTIONS_REGION, secrets };
  // Both HTTPS functions decode uploaded images.
  const httpsOptions = { ...options, memory: '1GiB' } as const;

  return {
    dispatchAction: onCall(httpsOptions, (request) => handleActionCall(getContext, request)),
    serveStorefront: onRequest(
      httpsOptions,
      getRequestListener((request, bindings) => getStorefrontApp().fetch(request, bindings), {
        overrideGlobalObjects: false,
      }),
    ),
    republishPage: onDocumentWritten(
      { ...options, document: 'pages/{pageId}', retry: true },
      (event) => republishPage(getContext(), event.params.pageId),
    ),
    sendPushNotification: onDocumentCreated(
      { ...options, document: 'notifications/{notificationId}', retry: true },
      (event) => sendPushNotification(getContext(), event.params.notificationId),
    ),
    reconcileCheckouts: onSchedule({ ...options, schedule: 'every 5 minutes' }, async () => {
      await reconcileCheckouts(getContext());
    }),
  };
}
