import { callAction } from '@/tests/support/server/callAction';
import { createUser } from '@/tests/support/server/userFactories';

import { createMember, createTime } from './createMember';

test('cancelling, also twice, keeps access until the end of the paid month', async () => {
  const { cancelMembership, getEntitlement } = await createMember();

  await cancelMembership();
  await cancelMembership();

  expect(await getEntitlement()).toMatchObject({
    activeUntil: createTime('2027-02-28'),
    renewal: null,
  });
});

test('a cancelled membership is not charged', async () => {
  const { cancelMembership, runJobOn, capturedAmounts } = await createMember();
  await cancelMembership();

  await runJobOn('2027-02-28');

  expect(capturedAmounts.size).toBe(1);
});

test('the deletion of the billing key is repeated after a timeout', async () => {
  const { context, billingKey, cancelMembership, runJobOn } = await createMember();
  const deleteBillingKey = jest
    .spyOn(context.paymentGateway, 'deleteBillingKey')
    .mockRejectedValueOnce(new Error('Timeout'));
  await cancelMembership();
  await expect(runJobOn('2027-02-01')).rejects.toThrow('failed for 1 documents');

  await runJobOn('2027-02-02', '2027-02-03');

  expect(deleteBillingKey.mock.calls).toEqual([[billingKey], [billingKey]]);
});

test('a user who is not a member is refused', async () => {
  const { context, product } = await createMember();

  await expect(
    callAction(context, await createUser(context), 'cancelMembership', { productId: product.id }),
  ).rejects.toMatchObject({ code: 'not-found' });
});
