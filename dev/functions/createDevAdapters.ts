import { getFakesUrl } from '../addresses';
import { createDevStorefrontConfig } from './createDevStorefrontConfig';
import { createFakeBillingAdapters } from '../fakes/billing/server/createFakePurchaseVerifier';
import { createFakeObjectStore } from '../fakes/objectStore/createFakeObjectStore';
import { createFakePaymentGateway } from '../fakes/payment/createFakePaymentGateway';
import { createFakePushGateway } from '../fakes/push/createFakePushGateway';

/** `host` appears in the URLs that clients receive, so it must be reachable from them. */
export function createDevAdapters(host: string) {
  const fakesUrl = getFakesUrl(host);
  return {
    clock: { getCurrentTime: () => new Date() },
    objectStore: createFakeObjectStore(fakesUrl),
    pushGateway: createFakePushGateway(fakesUrl),
    paymentGateway: createFakePaymentGateway(fakesUrl),
    billing: createFakeBillingAdapters(fakesUrl),
    storefront: createDevStorefrontConfig(host),
  };
}
