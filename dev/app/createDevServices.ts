import type { AppServices } from '@/services/AppServices';
import { createBackend } from '@/services/firebase/createBackend';
import type { FirebaseClient } from '@/services/firebase/createFirebaseClient';
import { getSignedInUser } from '@/services/firebase/getSignedInUser';
import { createMediaStore } from '@/services/media/createMediaStore';

import { getFakesUrl, getStorefrontUrl } from '../addresses';
import { createFakeBillingService } from '../fakes/billing/app/createFakeBillingService';
import { interactiveStoreSheet } from '../fakes/billing/app/interactiveStoreSheet';
import { createFakePushService } from '../fakes/push/createFakePushService';

/** The services that a phone provides, and that the preview and the tests replace. */
export type PlatformServices = Pick<
  AppServices,
  | 'appleSignIn'
  | 'calendar'
  | 'connectivity'
  | 'createVideoPlayer'
  | 'dateTimePicker'
  | 'filePicker'
  | 'fileSharer'
  | 'fileStorage'
  | 'imagePicker'
  | 'WebViewHost'
>;

export function createDevServices(
  host: string,
  client: FirebaseClient,
  platform: PlatformServices,
): AppServices {
  const backend = createBackend(client);

  return {
    ...platform,
    storefrontUrl: getStorefrontUrl(host),
    backend,
    mediaStore: createMediaStore({
      dispatchAction: backend.dispatchAction,
      fileStorage: platform.fileStorage,
    }),
    pushService: createFakePushService({ fakesUrl: getFakesUrl(host), permission: 'granted' }),
    billingService: createFakeBillingService({
      fakesUrl: getFakesUrl(host),
      // Each login has a store account of its own, as in the seed.
      getCustomerId: async () => (await getSignedInUser(client.auth)).uid,
      sheet: interactiveStoreSheet,
    }),
    crashReporter: { reportError: (error) => console.error(error) },
  };
}
