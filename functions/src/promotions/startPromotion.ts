import type { Transaction } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import type { PublishedProduct } from '@/domain/product';
import { isProductPublic } from '@/domain/productStatus';
import { calculatePromotionCostKrw, getPromotionEnd, type Promotion } from '@/domain/promotion';

import { getPromotionCollection } from './collections';
import { createSpendEntry } from './createSpendEntry';
import { assertPromotionOwner, lockRunningPromotions } from './promotionReads';
import { appendAdCreditEntries } from '../billing/appendAdCreditEntries';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';
import { getCallerPage, getCallerProduct } from '../products/productChecks';

type StartInput = ActionInput<'startPromotion'>;

function assertRepeatedStart(promotion: Promotion, userId: string, input: StartInput): void {
  assertPromotionOwner(promotion, userId);
  const { id, productId, dayCount } = promotion;
  if (productId !== input.productId || dayCount !== input.dayCount) {
    throw new ActionError(
      'invalid-input',
      `Promotion ${id} exists with productId ${productId} and dayCount ${dayCount}.`,
    );
  }
}

async function getPromotableProduct(
  context: UserContext,
  transaction: Transaction,
  productId: string,
): Promise<PublishedProduct> {
  const { firestore, userId: ownerId } = context;
  const product = await getCallerProduct(context, transaction, productId);
  const page = await getCallerPage(context, transaction);
  if (!isProductPublic(product) || page.takedownReason !== null) {
    throw new ActionError('product-not-public', `Product ${productId} or its page is not public.`);
  }
  const [promotion] = await lockRunningPromotions(context, transaction, { ownerId, productId });
  if (promotion) {
    throw new ActionError(
      'promotion-running',
      `Product ${productId} has the running promotion ${promotion.id}.`,
    );
  }
  return getDocument(transaction, getCollections(firestore).publishedProducts.doc(productId));
}

export async function startPromotion(context: UserContext, input: StartInput): Promise<void> {
  const { firestore, clock, userId } = context;
  const { promotionId, productId, dayCount } = input;
  const reference = getPromotionCollection(firestore).doc(promotionId);

  await firestore.runTransaction(async (transaction) => {
    const storedPromotion = (await transaction.get(reference)).data();
    if (storedPromotion) {
      assertRepeatedStart(storedPromotion, userId, input);
      return;
    }

    const product = await getPromotableProduct(context, transaction, productId);
    const startsAt = clock.getCurrentTime();
    const promotion: Promotion = {
      id: promotionId,
      ownerId: userId,
      productId,
      productTitle: product.title,
      productType: product.type,
      coverKey: product.coverKey,
      dayCount,
      costKrw: calculatePromotionCostKrw(dayCount),
      returnedKrw: 0,
      startsAt,
      endsAt: getPromotionEnd(startsAt, dayCount),
      stopReason: null,
    };
    const entry = createSpendEntry(promotion, 'start');
    await appendAdCreditEntries(firestore, transaction, userId, [entry]);
    transaction.create(reference, promotion);
  });
}
