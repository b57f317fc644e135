import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';

import { getDiscountCollection } from './collections';
import { findCallerDiscount } from './findCallerDiscount';
import { saveDiscount } from './saveDiscount';
import type { UserContext } from '../context';

function setDiscountPaused(
  context: UserContext,
  { discountId, isPaused }: ActionInput<'setDiscountPaused'>,
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    if (!(await findCallerDiscount(context, transaction, discountId))) {
      throw new ActionError('not-found', `Discount ${discountId} does not exist.`);
    }
    transaction.update(getDiscountCollection(context.firestore).doc(discountId), { isPaused });
  });
}

function deleteDiscount(
  context: UserContext,
  { discountId }: ActionInput<'deleteDiscount'>,
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    if (await findCallerDiscount(context, transaction, discountId)) {
      transaction.delete(getDiscountCollection(context.firestore).doc(discountId));
    }
  });
}

export const discountHandlers = { saveDiscount, setDiscountPaused, deleteDiscount };
