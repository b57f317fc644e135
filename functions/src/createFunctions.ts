import type { IncomingMessage, ServerResponse } from 'node:http';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/v2/firestore';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { FUNCTIONS_REGION } from '@/domain/actions';

import { eraseAccountData } from './accounts/deletion/eraseAccountData';
import { finishAccountDeletions } from './accounts/deletion/finishAccountDeletions';
import { reconcileBilling } from './billing/reconcileBilling';
import { reconcileCheckouts } from './checkout/reconcileCheckouts';
import type { ServerContext } from './context';
import { cleanUpUploads } from './media/cleanUpUploads';
import { renewMemberships } from './memberships/renewMemberships';
import { announcePost } from './notifications/announcePost';
import { sendPushNotification } from './notifications/sendPushNotification';
import { reconcileRefunds } from './orders/reconcileRefunds';
import { sendBookingReminders } from './orders/sendBookingReminders';
import { republishPage } from './pages/republishPage';
import { closeSettlements } from './settlements/closeSettlements';
import { deleteIdleStampedCopies } from './stamps/deleteStampedCopies';

type RequestListener = (request: IncomingMessage, response: ServerResponse) => Promise<void>;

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
  let storefrontListener: RequestListener | undefined;
  const getContext = () =>
    (context ??= { firestore: getFirestore(), auth: getAuth(), ...createAdapters() });

  const options = { region: FUNCTIONS_REGION, secrets };
  // These functions decode uploaded images or stamp PDFs.
  const imageOptions = { ...options, memory: '1GiB' } as const;

  return {
    // All functions share one bundle, so the two largest import their code on first use.
    dispatchAction: onCall(imageOptions, async (request) => {
      const { handleActionCall } = await import('./actions/handleActionCall');
      return handleActionCall(getContext, request);
    }),
    serveStorefront: onRequest(imageOptions, async (request, response) => {
      const { createStorefrontListener } = await import('./storefront/createStorefrontListener');
      storefrontListener ??= createStorefrontListener(getContext());
      await storefrontListener(request, response);
    }),
    republishPage: onDocumentWritten(
      { ...imageOptions, document: 'pages/{pageId}', retry: true },
      (event) => republishPage(getContext(), event.params.pageId),
    ),
    sendPushNotification: onDocumentCreated(
      { ...options, document: 'notifications/{notificationId}', retry: true },
      (event) => sendPushNotification(getContext(), event.params.notificationId),
    ),
    announcePost: onDocumentCreated(
      { ...options, document: 'postAnnouncements/{id}', retry: true, timeoutSeconds: 540 },
      (event) => announcePost(getContext(), event.params.id),
    ),
    // The document's only update sets `isFinal`. After a failure, the job repeats the steps.
    eraseAccountData: onDocumentUpdated(
      { ...options, document: 'accountDeletions/{userId}', timeoutSeconds: 540 },
      (event) => eraseAccountData({ ...getContext(), userId: event.params.userId }),
    ),
    finishAccountDeletions: onSchedule(
      { ...options, schedule: 'every 5 minutes', timeoutSeconds: 1_800 },
      () => finishAccountDeletions(getContext()),
    ),
    reconcileCheckouts: onSchedule(
      { ...options, schedule: 'every 5 minutes', timeoutSeconds: 300 },
      () => reconcileCheckouts(getContext()),
    ),
    reconcileRefunds: onSchedule(
      { ...options, schedule: 'every 5 minutes', timeoutSeconds: 300 },
      () => reconcileRefunds(getContext()),
    ),
    sendBookingReminders: onSchedule(
      { ...options, schedule: 'every 5 minutes', timeoutSeconds: 300 },
      () => sendBookingReminders(getContext()),
    ),
    renewMemberships: onSchedule(
      { ...options, schedule: 'every 15 minutes', timeoutSeconds: 1_800 },
      () => renewMemberships(getContext()),
    ),
    closeSettlements: onSchedule(
      { ...options, schedule: '5 * * * *', timeZone: 'Asia/Seoul', timeoutSeconds: 1_800 },
      () => closeSettlements(getContext()),
    ),
    reconcileBilling: onSchedule(
      { ...options, schedule: 'every 15 minutes', timeoutSeconds: 840 },
      () => reconcileBilling(getContext()),
    ),
    deleteIdleStampedCopies: onSchedule(
      { ...options, schedule: 'every day 04:30', timeZone: 'Asia/Seoul', timeoutSeconds: 1_800 },
      () => deleteIdleStampedCopies(getContext()),
    ),
    cleanUpUploads: onSchedule(
      { ...options, schedule: 'every day 04:00', timeZone: 'Asia/Seoul', timeoutSeconds: 1_800 },
      () => cleanUpUploads(getContext()),
    ),
  };
}
