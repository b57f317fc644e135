import type { Caller } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';
import { createSeller, createStaff, createUser } from '@/tests/support/server/userFactories';

import type { Refusal } from './ActionCase';

/** `stranger` has a page and seller details, so that only ownership can refuse her. */
export async function createParties(context: ServerContext) {
  const [seller, stranger, buyer, staff] = await Promise.all([
    createSeller(context),
    createSeller(context),
    createUser(context),
    createStaff(context),
  ]);
  const sellerAsStaff: Caller = { userId: seller.userId, isStaff: true };
  const notSeller: Refusal = { callers: { stranger, buyer, staff }, code: 'forbidden' };
  return { seller, stranger, buyer, staff, sellerAsStaff, notSeller };
}

export type Parties = Awaited<ReturnType<typeof createParties>>;
