import { decidePayment } from '@/dev/fakes/payment/decidePayment';
import type { Decision } from '@/dev/fakes/payment/protocol';
import { createUser } from '@/tests/support/server/userFactories';

import { createTestStorefront } from './createTestStorefront';

/** `createTestStorefront` with a buyer who is signed in. */
export async function createBuyerStorefront() {
  const storefront = await createTestStorefront();
  const { context, client, checkoutPath } = storefront;
  const buyer = await createUser(context);
  await client.signIn(buyer);

  const submitCheckout = (amountKrw = '20000') => client.post(checkoutPath, { amountKrw });

  /** Pays on the hosted page, and returns the checkout id. */
  async function makePayment(decision: Decision): Promise<string> {
    const { location: paymentUrl } = await submitCheckout();
    await decidePayment(paymentUrl, decision);
    return paymentUrl.split('/').at(-1)!;
  }

  async function returnFromPayment(checkoutId: string) {
    return client.get((await client.get(`/-/payments/return/${checkoutId}`)).location);
  }

  return { ...storefront, buyer, submitCheckout, makePayment, returnFromPayment };
}
