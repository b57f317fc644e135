import { randomInt } from 'node:crypto';

import type { Language } from '@/domain/language';
import { getPageTitle } from '@/domain/page';

import type { CheckoutFailure } from './Checkout';
import { previewPurchase, type Purchase } from './checkPurchase';
import { getCheckoutCollection } from './collections';
import type { ServerContext } from '../context';
import { createStorefrontUrls } from '../storefront/createStorefrontUrls';

const CHECKOUT_LIFETIME_MS = 30 * 60_000;
/** Crockford's base 32, which has no letter that can be mistaken for a digit. */
const ID_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const ID_LENGTH = 16;

type CreateCheckoutResult =
  { failure: CheckoutFailure } | { failure: null; checkoutId: string; paymentUrl: string };

/** The id becomes the order number, which buyers read out and type. */
function createCheckoutId(): string {
  return Array.from({ length: ID_LENGTH }, () => ID_ALPHABET[randomInt(ID_ALPHABET.length)]).join(
    '',
  );
}

export async function createCheckout(
  context: ServerContext,
  { language, ...purchase }: Purchase & { language: Language },
): Promise<CreateCheckoutResult> {
  const check = await previewPurchase(context, purchase);
  if (check.failure) return check;

  const { product, buyer, sellerPage } = check;
  const createdAt = context.clock.getCurrentTime();
  const checkoutId = createCheckoutId();
  await getCheckoutCollection(context.firestore)
    .doc(checkoutId)
    .create({
      id: checkoutId,
      status: 'pending',
      failure: null,
      buyerId: buyer.id,
      buyerName: buyer.displayName,
      sellerId: product.ownerId,
      sellerName: getPageTitle(sellerPage),
      productId: product.id,
      productType: product.type,
      productTitle: product.title,
      coverKey: product.coverKey,
      amountKrw: product.priceKrw,
      createdAt,
      expiresAt: new Date(createdAt.getTime() + CHECKOUT_LIFETIME_MS),
      paidAt: null,
    });

  const urls = createStorefrontUrls(context.storefront.baseUrl);
  const { paymentUrl } = await context.paymentGateway.createPayment({
    checkoutId,
    amountKrw: product.priceKrw,
    productTitle: product.title,
    language,
    returnUrl: urls.getPaymentReturnUrl(checkoutId),
    webhookUrl: urls.paymentWebhookUrl,
  });
  return { failure: null, checkoutId, paymentUrl };
}
