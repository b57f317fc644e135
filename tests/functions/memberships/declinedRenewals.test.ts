import { getCheckoutCollection } from '@/functions/src/checkout/collections';
import { createPushMessage } from '@/functions/src/notifications/createPushMessage';

import { createMember, createTime } from './createMember';

async function createDeclinedMember() {
  const member = await createMember();
  await member.setKeyStatus('declining');
  await member.runJobOn('2027-02-28');
  return member;
}

test('a member keeps access for three days after a declined charge', async () => {
  const { getEntitlement } = await createDeclinedMember();

  expect(await getEntitlement()).toMatchObject({
    activeUntil: createTime('2027-03-03'),
    renewal: { nextChargeAt: createTime('2027-02-28'), hasFailed: true },
  });
});

test('a declined charge is retried once a day', async () => {
  const { context, runJobOn } = await createDeclinedMember();

  await runJobOn('2027-02-28', '2027-03-01', '2027-03-01', '2027-03-02', '2027-03-03');

  const query = getCheckoutCollection(context.firestore).where('status', '==', 'failed');
  expect((await query.get()).docs.map((snapshot) => snapshot.data().createdAt)).toEqual(
    ['2027-02-28', '2027-03-01', '2027-03-02'].map(createTime),
  );
});

test('a successful retry clears the failure and keeps the joining day', async () => {
  const { runJobOn, setKeyStatus, getEntitlement } = await createDeclinedMember();
  await setKeyStatus('active');

  await runJobOn('2027-03-01');

  expect(await getEntitlement()).toMatchObject({
    renewal: { nextChargeAt: createTime('2027-03-31'), hasFailed: false },
  });
});

test('after three days the membership ends and its billing key is deleted', async () => {
  const { context, billingKey, runJobOn, getEntitlement, listDocuments } =
    await createDeclinedMember();
  const deleteBillingKey = jest.spyOn(context.paymentGateway, 'deleteBillingKey');

  await runJobOn('2027-03-03');

  expect(await getEntitlement()).toMatchObject({
    activeUntil: createTime('2027-03-03'),
    renewal: null,
  });
  expect(deleteBillingKey).toHaveBeenCalledWith(billingKey);
  expect(await listDocuments('memberships')).toEqual([]);
  expect(await listDocuments('billingKeyDeletions')).toEqual([]);
});

test.each([
  ['en', 'Payment declined · ₩20,000', 'Club ends on 3 Mar', 'Membership ended'],
  ['ko', '정기 결제 실패 · ₩20,000', '3월 3일에 종료돼요', '멤버십이 종료됐어요'],
] as const)(
  'the member is told in %s of the first decline and of the end',
  async (language, declineTitle, declineText, endTitle) => {
    const { runJobOn, entitlementReference, listBuyerNotifications } = await createDeclinedMember();

    await runJobOn('2027-03-01', '2027-03-03');

    const data = { entitlementId: entitlementReference.id };
    const notifications = await listBuyerNotifications();
    expect(notifications.map((item) => createPushMessage(item, language))).toMatchObject([
      { title: declineTitle, body: expect.stringContaining(declineText), data },
      { title: endTitle, data },
    ]);
  },
);

test('cancelling after a declined charge ends access and the retries', async () => {
  const member = await createDeclinedMember();
  await member.setKeyStatus('active');

  await member.cancelMembership();
  await member.runJobOn('2027-03-01');

  expect(member.capturedAmounts.size).toBe(1);
  expect(await member.getEntitlement()).toMatchObject({ activeUntil: createTime('2027-02-28') });
});
