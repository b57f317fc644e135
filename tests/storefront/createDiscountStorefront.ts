import { type DiscountOverrides, saveDiscount } from '@/tests/support/server/discountFactories';

import { createProductStorefront } from './createProductStorefront';

/** `createProductStorefront` with the code SPRING20, which takes ₩4,000 off its ₩20,000. */
export async function createDiscountStorefront(
  overrides?: DiscountOverrides,
  productOverrides?: Parameters<typeof createProductStorefront>[0],
) {
  const storefront = await createProductStorefront(productOverrides);
  const { context, seller, buyer, client, checkoutPath, followRedirect } = storefront;
  const discountId = await saveDiscount(context, seller, overrides);
  let signIn: Promise<unknown> | undefined;

  /** Signs in once, and returns the checkout page after `codeInput` is submitted in its field. */
  async function enterCode(codeInput = 'SPRING20') {
    await (signIn ??= client.signIn(buyer));
    return client.get(`${checkoutPath}?${new URLSearchParams({ code: codeInput })}`);
  }

  /** Submits the sign-in form at `signInUrl`, and returns the page that follows. */
  function submitSignIn(signInUrl: string) {
    return followRedirect(client.post(signInUrl, { email: buyer.email, password: buyer.password }));
  }

  return { ...storefront, discountId, enterCode, submitSignIn };
}
