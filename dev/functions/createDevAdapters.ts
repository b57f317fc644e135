import { getFakesUrl } from '../addresses';
import { createFakeObjectStore } from '../fakes/objectStore/createFakeObjectStore';
import { createFakePaymentGateway } from '../fakes/payment/createFakePaymentGateway';
import { createFakePushGateway } from '../fakes/push/createFakePushGateway';
import { createDevStorefrontConfig } from './createDevStorefrontConfig';

/** `host` appears in the URLs that clients receive, so it must be reachable from them. */
export function createDevAdapters(host: string) {
  const fakesUrl = getFakesUrl(host);
  return {
    clock: { getCurrentTime: () => new Date() },
    objectStore: createFakeObjectStore(fakesUrl),
    pushGateway: createFakePushGateway(fakesUrl),
    paymentGateway: createFakePaymentGateway(fakesUrl),
    storefront: createDevStorefrontConfig(host),
  };
}
