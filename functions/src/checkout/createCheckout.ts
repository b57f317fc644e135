import { randomInt } from 'node:crypto';

import { checkBrief } from '@/domain/brief';
import type { Language } from '@/domain/language';
import { EMPTY_SELECTION } from '@/domain/order';
import { getPageTitle } from '@/domain/page';

import { type CheckoutFailure, createPendingState } from './Checkout';
import { previewPurchase, type Purchase } from './checkPurchase';
import { getCheckoutCollection } from './collections';
import type { ServerContext } from '../context';
import { createStorefrontUrls } from '../storefront/createStorefrontUrls';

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
  // Checked only here: each answer has its prompt, so a later edit of the questions changes nothing.
  const brief = checkBrief(product.questions, purchase.answers);
  if (product.type === 'commission' && !brief.isValid) return { failure: 'brief-invalid' };

  const { slotId, slotTime, amountKrw, redemption } = purchase;
  const checkoutId = createCheckoutId();
  await getCheckoutCollection(context.firestore)
    .doc(checkoutId)
    .create({
      ...EMPTY_SELECTION,
      ...(product.type === 'booking' && { slotId, slotTime }),
      ...(product.type === 'commission' && { answers: brief.answers }),
      ...createPendingState(context.clock.getCurrentTime()),
      id: checkoutId,
      buyerId: buyer.id,
      buyerName: buyer.displayName,
      sellerId: product.ownerId,
      sellerName: getPageTitle(sellerPage),
      productId: product.id,
      productType: product.type,
      productTitle: product.title,
      coverKey: product.coverKey,
      amountKrw,
      redemption,
      isStampEnabled: product.isStampEnabled,
      renewedPeriod: null,
    });

  const urls = createStorefrontUrls(context.storefront.baseUrl);
  const { paymentUrl } = await context.paymentGateway.createPayment({
    checkoutId,
    amountKrw,
    productTitle: product.title,
    isRecurring: product.type === 'membership',
    language,
    returnUrl: urls.getPaymentReturnUrl(checkoutId),
    webhookUrl: urls.paymentWebhookUrl,
  });
  return { failure: null, checkoutId, paymentUrl };
}
