import { getAmountDueKrw, quoteDiscount } from '@/domain/discountRules';
import type { PublishedProduct } from '@/domain/product';
import type { Purchase } from '@/functions/src/checkout/checkPurchase';
import { getSlotReference } from '@/functions/src/checkout/collections';
import type { ServerContext } from '@/functions/src/context';
import { findDiscountByCode } from '@/functions/src/discounts/collections';
import { getCollections } from '@/functions/src/firestore/collections';

export interface PurchaseRequest {
  buyerId: string;
  productId: string;
  slotId?: string;
  /** Normalized. It must apply to the product. */
  discountCode?: string;
  /** The text of each answer, by question id. */
  answers?: Record<string, string>;
}

async function createRedemption(context: ServerContext, product: PublishedProduct, code: string) {
  const discount = await findDiscountByCode(context.firestore, product.ownerId, code);
  if (!discount) throw new Error(`User ${product.ownerId} has no code ${code}.`);
  const quote = quoteDiscount(discount, product, context.clock.getCurrentTime());
  if (quote.refusal) throw new Error(`Code ${code} was refused: ${quote.refusal}.`);
  return quote.redemption;
}

/** Adds what the storefront would show the buyer now: the price, the slot's time and the prompts. */
export async function createPurchase(
  context: ServerContext,
  { buyerId, productId, slotId, discountCode, answers = {} }: PurchaseRequest,
): Promise<Purchase> {
  const { firestore } = context;
  const product = (await getCollections(firestore).publishedProducts.doc(productId).get()).data();
  if (!product) throw new Error(`Product ${productId} has no approved copy.`);
  const slot = slotId && (await getSlotReference(firestore, productId, slotId).get()).data();
  const redemption = discountCode ? await createRedemption(context, product, discountCode) : null;

  return {
    buyerId,
    productId,
    amountKrw: getAmountDueKrw(product.priceKrw, redemption),
    redemption,
    slotId: slotId ?? null,
    slotTime: slot ? { startsAt: slot.startsAt, minutes: slot.minutes } : null,
    answers: product.questions.map(({ id, prompt }) => ({
      questionId: id,
      prompt,
      text: answers[id] ?? '',
    })),
  };
}
