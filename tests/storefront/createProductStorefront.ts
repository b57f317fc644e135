import { decidePayment } from '@/dev/fakes/payment/decidePayment';
import type { Decision } from '@/dev/fakes/payment/protocol';
import { createProduct } from '@/tests/support/server/productFactories';
import { createUser } from '@/tests/support/server/userFactories';

import { createBrowserClient } from './createBrowserClient';
import { createTestStorefront } from './createTestStorefront';
import { findFormUrl, listInputValues } from './readHtml';

/** The page `mira` with a product of any type, and a buyer who has yet to sign in. */
export async function createProductStorefront(overrides: Parameters<typeof createProduct>[2]) {
  const { context, seller } = await createTestStorefront();
  const [product, buyer] = await Promise.all([
    createProduct(context, seller, overrides),
    createUser(context),
  ]);
  const client = createBrowserClient(context);

  /** Presses Pay on the checkout page `html`. */
  function submitCheckout(html: string) {
    return client.post(findFormUrl(html, 'Pay'), listInputValues(html, 'hidden'));
  }

  /** Makes `decision` on the gateway's page, and returns the path that it sends the buyer to. */
  async function makePayment(html: string, decision: Decision): Promise<string> {
    const { location: paymentUrl } = await submitCheckout(html);
    await decidePayment(paymentUrl, decision);
    return `/-/payments/return/${paymentUrl.split('/').at(-1)}`;
  }

  async function followRedirect(response: Promise<{ location: string }>) {
    return client.get((await response).location);
  }

  /** Returns the page that shows the result of the payment. */
  async function finishPayment(html: string, decision: Decision) {
    return followRedirect(client.get(await makePayment(html, decision)));
  }

  return {
    context,
    seller,
    buyer,
    product,
    client,
    productPath: `/mira/p/${product.id}`,
    checkoutPath: `/-/checkout/${product.id}`,
    submitCheckout,
    makePayment,
    followRedirect,
    finishPayment,
  };
}
