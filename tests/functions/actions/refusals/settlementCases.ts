import type { settlementActions } from '@/domain/actions/settlementActions';
import type { ServerContext } from '@/functions/src/context';
import { callAction } from '@/tests/support/server/callAction';
import {
  addSales,
  closePeriods,
  createPayoutInput,
} from '@/tests/support/server/settlementFactories';

import type { ActionCases, Refusal } from './ActionCase';
import type { Parties } from './createParties';

export async function createSettlementCases(
  context: ServerContext,
  { seller, staff, sellerAsStaff }: Parties,
): Promise<ActionCases<keyof typeof settlementActions>> {
  async function createDuePayout(period: string) {
    await addSales(context, seller.userId, [{ createdAt: `${period}-15T00:00:00Z` }]);
    await closePeriods(context, seller.userId, [period]);
    return createPayoutInput(context, seller.userId);
  }

  const recordedPayout = await createDuePayout('2020-01');
  await callAction(context, staff, 'recordPayout', recordedPayout);
  const { payoutId } = recordedPayout;
  const wrongUsers: Refusal = { callers: { sellerAsStaff }, code: 'own-payout' };

  return {
    listDuePayouts: { caller: staff, input: { cursor: null } },
    recordPayout: { caller: staff, input: await createDuePayout('2020-02'), wrongUsers },
    takeOverTransfer: { caller: staff, input: { payoutId }, wrongUsers },
    completeTransfer: { caller: staff, input: { payoutId }, wrongUsers },
  };
}
