import { discountCodeSchema } from '@/domain/discountInputs';
import { limits } from '@/domain/limits';

import type { DiscountOffer } from './discountOffers';
import { findDiscountByCode } from '../../discounts/collections';
import { consumeDistinctRateLimit } from '../consumeRateLimit';
import { getClientAddress } from '../getClientAddress';
import type { RequestContext } from '../StorefrontEnv';

async function findOffer(
  c: RequestContext,
  sellerId: string,
  code: string,
): Promise<DiscountOffer> {
  const { server } = c.var;
  const key = `discount:${getClientAddress(c)}:${sellerId}`;
  if (!(await consumeDistinctRateLimit(server, key, code, limits.maxDiscountGuessesPerMinute))) {
    return { refusal: 'rate-limited' };
  }
  const discount = await findDiscountByCode(server.firestore, sellerId, code);
  return discount ? { refusal: null, discount } : { refusal: 'unknown' };
}

/**
 * Sets the request's `discountOffer` and, for a well-formed `codeInput`, its `discountCode`. Does
 * nothing for a blank one. A route that sets `reusableUntil` must not call it.
 */
export async function loadDiscountOffer(
  c: RequestContext,
  sellerId: string,
  codeInput: string | null | undefined,
): Promise<void> {
  if (!codeInput?.trim()) return;
  const code = discountCodeSchema.safeParse(codeInput).data;
  c.set('discountCode', code);
  c.set('discountOffer', code ? await findOffer(c, sellerId, code) : { refusal: 'unknown' });
}
