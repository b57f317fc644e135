import type { Transaction } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';
import { INITIAL_DISCOUNT_STATE } from '@/domain/discount';
import { isPastDate } from '@/domain/discountRules';
import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';

import { findDiscountByCode, getDiscountCollection, queryOwnerDiscounts } from './collections';
import { findCallerDiscount } from './findCallerDiscount';
import type { UserContext } from '../context';
import { countBeforeInsertion, recordInsertion } from '../products/insertionLock';
import { findCallerProduct, getCallerPage } from '../products/productChecks';

/** Locks the product, so that `deleteProduct` cannot miss the discount. */
async function assertProductPublished(
  context: UserContext,
  transaction: Transaction,
  productId: string,
): Promise<void> {
  const product = await findCallerProduct(context, transaction, productId);
  if (!product?.hasPublishedCopy) {
    throw new ActionError('discount-product-missing', `Product ${productId} has no approved copy.`);
  }
}

export async function saveDiscount(
  context: UserContext,
  { discountId, draft }: ActionInput<'saveDiscount'>,
): Promise<void> {
  const { firestore, clock, userId } = context;
  const { code, productId, lastDate } = draft;
  await firestore.runTransaction(async (transaction) => {
    if (productId !== null) await assertProductPublished(context, transaction, productId);
    await getCallerPage(context, transaction);
    const ownDiscounts = queryOwnerDiscounts(firestore, userId);
    const discountCount = await countBeforeInsertion(context, transaction, ownDiscounts);
    const storedDiscount = await findCallerDiscount(context, transaction, discountId);
    const now = clock.getCurrentTime();

    if (!storedDiscount && discountCount >= limits.maxDiscountCount) {
      throw new ActionError('too-many-discounts', `User ${userId} has ${discountCount} discounts.`);
    }
    if (lastDate !== storedDiscount?.lastDate && isPastDate(lastDate, now)) {
      throw new ActionError('discount-date-past', `lastDate ${lastDate} is before today in Seoul.`);
    }
    const sameCodeDiscount = await findDiscountByCode(firestore, userId, code);
    if (sameCodeDiscount && sameCodeDiscount.id !== discountId) {
      throw new ActionError('discount-code-taken', `User ${userId} already has the code ${code}.`);
    }

    transaction.set(getDiscountCollection(firestore).doc(discountId), {
      ...(storedDiscount ?? { ...INITIAL_DISCOUNT_STATE, createdAt: now }),
      ...draft,
      id: discountId,
      ownerId: userId,
    });
    recordInsertion(context, transaction);
  });
}
