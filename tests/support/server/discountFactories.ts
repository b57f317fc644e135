import { randomUUID } from 'node:crypto';

import type { DiscountDraft } from '@/domain/discountInputs';
import type { Caller } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';
import { getDiscountCollection } from '@/functions/src/discounts/collections';

import { callAction } from './callAction';

export type DiscountOverrides = Partial<DiscountDraft> & { discountId?: string };

/** Creates a discount, or edits `discountId`, and returns its id. By default, 20% off everything. */
export async function saveDiscount(
  context: ServerContext,
  seller: Caller,
  { discountId = randomUUID(), ...overrides }: DiscountOverrides = {},
): Promise<string> {
  const draft: DiscountDraft = {
    code: 'SPRING20',
    kind: 'percent',
    value: 20,
    productId: null,
    lastDate: null,
    maxUseCount: null,
    ...overrides,
  };
  await callAction(context, seller, 'saveDiscount', { discountId, draft });
  return discountId;
}

export async function getDiscount({ firestore }: ServerContext, discountId: string) {
  return (await getDiscountCollection(firestore).doc(discountId).get()).data();
}
