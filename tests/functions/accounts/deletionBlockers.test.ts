import dayjs from 'dayjs';

import { purchaseInFakeStore } from '@/dev/fakes/billing/server/purchaseInFakeStore';
import { createPurchase } from '@/dev/fakes/payment/createPurchase';
import { decidePayment } from '@/dev/fakes/payment/decidePayment';
import { startDeletion } from '@/functions/src/accounts/deletion/deletionState';
import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { createCheckout } from '@/functions/src/checkout/createCheckout';
import type { ServerContext } from '@/functions/src/context';
import { startRefund } from '@/functions/src/orders/startRefund';
import { callAction } from '@/tests/support/server/callAction';
import { deleteAccount, hasAuthAccount } from '@/tests/support/server/deletionFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { addSales } from '@/tests/support/server/settlementFactories';
import { getUser, listSlots } from '@/tests/support/server/storedDocuments';
import { type TestUser } from '@/tests/support/server/userFactories';

import { createMarket, runDeletionJob } from './createMarket';
import { interruptStep } from '../checkout/interruptStep';
import { createMember } from '../memberships/createMember';

function previewDeletion(context: ServerContext, user: TestUser) {
  return callAction(context, user, 'previewAccountDeletion', {});
}

/** Returns the id of a checkout that the buyer has approved, and that the server has yet to see. */
async function authorizePayment({
  context,
  seller,
  buyer,
}: Awaited<ReturnType<typeof createMarket>>) {
  const { id: productId } = await createProduct(context, seller);
  const purchase = await createPurchase(context, { buyerId: buyer.userId, productId });
  const result = await createCheckout(context, { ...purchase, language: 'en' });
  if (result.failure) throw new Error(`createCheckout was refused: ${result.failure}.`);
  await decidePayment(result.paymentUrl, 'approve');
  return result.checkoutId;
}

describe('blockers', () => {
  test('a positive pending balance refuses the deletion, and changes nothing', async () => {
    const { context, seller } = await createMarket();
    await addSales(context, seller.userId, [{ createdAt: new Date() }]);
    const user = await getUser(context, seller.userId);

    await expect(deleteAccount(context, seller)).rejects.toMatchObject({
      code: 'deletion-blocked',
    });

    expect(await getUser(context, seller.userId)).toEqual(user);
  });

  test('a negative pending balance does not block', async () => {
    const { context, seller, sellProduct, payOutSeller } = await createMarket();
    const { orderId } = await sellProduct();
    await payOutSeller();
    await callAction(context, seller, 'refundOrder', { orderId });

    await deleteAccount(context, seller);

    expect(await hasAuthAccount(context, seller.userId)).toBe(false);
  });

  test.each(['commission', 'booking'] as const)('an open %s blocks both sides', async (type) => {
    const { context, seller, buyer, sellProduct } = await createMarket();
    const { orderId } = await sellProduct({ type });

    const previews = [
      await previewDeletion(context, seller),
      await previewDeletion(context, buyer),
    ];

    expect(previews.flatMap(({ orderBlockers }) => orderBlockers)).toEqual([
      { kind: type, role: 'seller', orderId, productTitle: 'Spring Etudes' },
      { kind: type, role: 'buyer', orderId, productTitle: 'Spring Etudes' },
    ]);
  });

  test.each([
    [59, 1],
    [60, 0],
  ])(
    '%i minutes into a one-hour booking there are %i blockers',
    async (minuteCount, blockerCount) => {
      const { context, buyer, sellProduct } = await createMarket();
      const { product } = await sellProduct({ type: 'booking' });
      const [slot] = await listSlots(context, product.id);

      context.clock.setCurrentTime(dayjs(slot!.startsAt).add(minuteCount, 'minute').toDate());

      expect((await previewDeletion(context, buyer)).orderBlockers).toHaveLength(blockerCount);
    },
  );

  test.each(['seller', 'buyer'] as const)('a payment in progress blocks its %s', async (role) => {
    const market = await createMarket();
    const orderId = await authorizePayment(market);

    const { orderBlockers } = await previewDeletion(market.context, market[role]);

    expect(orderBlockers).toMatchObject([{ kind: 'payment', role, orderId }]);
  });

  test('a refund in progress blocks', async () => {
    const { context, seller, buyer, sellProduct } = await createMarket();
    const { orderId } = await sellProduct();

    await startRefund({ ...context, ...seller }, orderId);

    expect((await previewDeletion(context, buyer)).orderBlockers).toMatchObject([
      { kind: 'refund' },
    ]);
  });

  test('the preview names a renewing subscription and unused ad credit', async () => {
    const { context, seller } = await createMarket();
    await purchaseInFakeStore(context, seller.userId, 'basic_monthly');
    await purchaseInFakeStore(context, seller.userId, 'ad_credit_30000');

    expect(await previewDeletion(context, seller)).toMatchObject({
      hasRenewingSubscription: true,
      adCreditKrw: 30_000,
    });
  });
});

describe('stopMemberRenewals', () => {
  test("ends the caller's memberships with their paid month", async () => {
    const { context, seller, capturedAmounts, runJobOn } = await createMember();

    await callAction(context, seller, 'stopMemberRenewals', {});

    await runJobOn('2027-02-28');
    expect(capturedAmounts.size).toBe(1);
  });

  test('leaves a membership that the caller has joined', async () => {
    const { context, seller, buyer } = await createMember();

    await callAction(context, buyer, 'stopMemberRenewals', {});

    expect(await previewDeletion(context, seller)).toMatchObject({ hasRenewingMembers: true });
  });
});

describe('a racing sale', () => {
  test('that is paid just before deletedAt is set cancels the deletion', async () => {
    const { context, seller, sellProduct } = await createMarket();
    const racingContext = interruptStep(context, 'before', 'commit 1', () => sellProduct());

    await expect(deleteAccount(racingContext, seller)).rejects.toMatchObject({
      code: 'deletion-blocked',
    });

    expect(await getUser(context, seller.userId)).toMatchObject({
      email: seller.email,
      deletedAt: null,
    });
  });

  test.each(['seller', 'buyer'] as const)('is voided once its %s has deletedAt', async (role) => {
    const market = await createMarket();
    const { context } = market;
    const checkoutId = await authorizePayment(market);
    await startDeletion({ ...context, userId: market[role].userId });

    await completeCheckout(context, checkoutId);

    expect(await context.paymentGateway.getPaymentStatus(checkoutId)).toBe('voided');
  });

  test('makes the job cancel an interrupted deletion', async () => {
    const { context, seller, sellProduct } = await createMarket();
    await sellProduct();
    await startDeletion({ ...context, userId: seller.userId });

    await runDeletionJob(context);

    expect(await getUser(context, seller.userId)).toMatchObject({
      deletedAt: null,
      erasedAt: null,
    });
  });
});
