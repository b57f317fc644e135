import type { Purchase } from '@/functions/src/checkout/checkPurchase';
import { getSlotReference } from '@/functions/src/checkout/collections';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';

export interface PurchaseRequest {
  buyerId: string;
  productId: string;
  slotId?: string;
  /** The text of each answer, by question id. */
  answers?: Record<string, string>;
}

/** Adds what the storefront would show the buyer now: the price, the slot's time and the prompts. */
export async function createPurchase(
  { firestore }: ServerContext,
  { buyerId, productId, slotId, answers = {} }: PurchaseRequest,
): Promise<Purchase> {
  const product = (await getCollections(firestore).publishedProducts.doc(productId).get()).data();
  if (!product) throw new Error(`Product ${productId} has no approved copy.`);
  const slot = slotId && (await getSlotReference(firestore, productId, slotId).get()).data();

  return {
    buyerId,
    productId,
    amountKrw: product.priceKrw,
    slotId: slotId ?? null,
    slotTime: slot ? { startsAt: slot.startsAt, minutes: slot.minutes } : null,
    answers: product.questions.map(({ id, prompt }) => ({
      questionId: id,
      prompt,
      text: answers[id] ?? '',
    })),
  };
}
