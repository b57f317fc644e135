import { callAction } from '../../support/server/callAction';
import { createEmptyTestContext } from '../../support/server/createEmptyTestContext';
import {
  addSales,
  closePeriods,
  createPayoutInput,
} from '../../support/server/settlementFactories';
import {
  createSeller,
  createStaff,
  SELLER_DETAILS,
  type TestUser,
} from '../../support/server/userFactories';

const { payoutAccount } = SELLER_DETAILS;

/** `staff` has recorded a payout of ₩18,000. */
async function createRecordedPayout() {
  const context = await createEmptyTestContext();
  const [seller, staff, colleague] = await Promise.all([
    createSeller(context),
    createStaff(context),
    createStaff(context),
  ]);
  await addSales(context, seller.userId, [{ createdAt: '2025-01-15T00:00:00Z' }]);
  await closePeriods(context, seller.userId, ['2025-01']);
  const input = await createPayoutInput(context, seller.userId);
  await callAction(context, staff, 'recordPayout', input);

  return {
    context,
    seller,
    staff,
    colleague,
    listWork: (user: TestUser) => callAction(context, user, 'listDuePayouts', { cursor: null }),
    runStep: (user: TestUser, action: 'completeTransfer' | 'takeOverTransfer') =>
      callAction(context, user, action, { payoutId: input.payoutId }),
  };
}

test('a recorded payout moves from the due payouts to the transfers', async () => {
  const { staff, listWork } = await createRecordedPayout();

  expect(await listWork(staff)).toMatchObject({
    transfers: [{ amountKrw: 18_000, payoutAccount }],
    payouts: [],
  });
});

test('a month that closes before the transfer is due separately, without the account', async () => {
  const { context, seller, staff, listWork } = await createRecordedPayout();
  await addSales(context, seller.userId, [
    { createdAt: '2025-02-15T00:00:00Z', amountKrw: 10_000 },
  ]);

  await closePeriods(context, seller.userId, ['2025-02']);

  const { transfers, payouts } = await listWork(staff);
  expect([...transfers, ...payouts].map(({ amountKrw }) => amountKrw)).toEqual([18_000, 9_000]);
  expect(JSON.stringify(payouts)).not.toContain(payoutAccount.accountNumber);
});

test('a colleague sees the transfer without its bank account', async () => {
  const { colleague, listWork } = await createRecordedPayout();

  expect((await listWork(colleague)).transfers).toMatchObject([{ payoutAccount: null }]);
});

test('a takeover moves the bank account to the colleague', async () => {
  const { staff, colleague, listWork, runStep } = await createRecordedPayout();

  await runStep(colleague, 'takeOverTransfer');

  expect((await listWork(colleague)).transfers).toMatchObject([{ payoutAccount }]);
  expect((await listWork(staff)).transfers).toMatchObject([{ payoutAccount: null }]);
});

test('the former assignee can still complete a transfer that was taken over', async () => {
  const { staff, colleague, listWork, runStep } = await createRecordedPayout();
  await runStep(colleague, 'takeOverTransfer');

  await runStep(staff, 'completeTransfer');

  expect((await listWork(colleague)).transfers).toEqual([]);
});

test.each(['completeTransfer', 'takeOverTransfer'] as const)(
  '%s refuses staff who are the seller',
  async (action) => {
    const { seller, runStep } = await createRecordedPayout();

    await expect(runStep({ ...seller, isStaff: true }, action)).rejects.toMatchObject({
      code: 'own-payout',
    });
  },
);

test('a pending transfer blocks the deletion of the account', async () => {
  const { context, seller } = await createRecordedPayout();

  const preview = await callAction(context, seller, 'previewAccountDeletion', {});

  expect(preview).toMatchObject({ pendingBalanceKrw: 18_000 });
});
