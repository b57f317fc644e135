import { applicationDefault } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';

import { createSecretReader } from './adapters/createSecretReader';
import { createApnsGateway } from './adapters/push/createApnsGateway';
import { createFcmGateway } from './adapters/push/createFcmGateway';
import { createS3ObjectStore } from './adapters/s3/createS3ObjectStore';
import { createBillingAdapters } from './adapters/stores/createBillingAdapters';
import { unavailablePaymentGateway } from './adapters/unavailablePaymentGateway';
import { createFunctions } from './createFunctions';
import { readReleaseConfig, SECRET_NAMES } from './readReleaseConfig';
import { readStorefrontConfig } from './storefront/StorefrontConfig';

export const {
  dispatchAction,
  serveStorefront,
  republishPage,
  sendPushNotification,
  announcePost,
  eraseAccountData,
  finishAccountDeletions,
  reconcileCheckouts,
  reconcileRefunds,
  sendBookingReminders,
  reconcileBilling,
  cleanUpUploads,
  deleteIdleStampedCopies,
  renewMemberships,
  closeSettlements,
} = createFunctions(
  () => {
    const config = readReleaseConfig(process.env);
    const clock = { getCurrentTime: () => new Date() };
    const pushGateways = {
      ios: createApnsGateway(config.apns, clock),
      android: createFcmGateway(getMessaging()),
    };
    const readSecret = createSecretReader(
      `https://secretmanager.googleapis.com/v1/projects/${process.env.GCLOUD_PROJECT}`,
      applicationDefault(),
    );
    return {
      clock,
      objectStore: createS3ObjectStore(config.s3),
      pushGateway: {
        sendMessage: (device, message) =>
          pushGateways[device.platform].sendMessage(device, message),
      },
      paymentGateway: unavailablePaymentGateway,
      billing: createBillingAdapters(process.env, readSecret, clock),
      storefront: readStorefrontConfig(process.env),
    };
  },
  { secrets: SECRET_NAMES },
);
