import { getFakesUrl, LOOPBACK_HOST } from '@/dev/addresses';
import { setBillingKeyStatus } from '@/dev/fakes/payment/setBillingKeyStatus';
import { renewMemberships } from '@/functions/src/memberships/renewMemberships';
import { createUser } from '@/tests/support/server/userFactories';

import { createPurchasesStorefront } from './createPurchasesStorefront';
import { BASE_URL } from './createTestStorefront';
import { findFormUrl, findLinkUrl, readText } from './readHtml';

async function createMemberStorefront() {
  const storefront = await createPurchasesStorefront({ type: 'membership' });
  const { context, client, purchasePath } = storefront;
  return {
    ...storefront,
    cancelPath: `${purchasePath}/cancel`,
    readPageText: async (path = purchasePath) => readText((await client.get(path)).html),
    runJobAt: (time: string) => {
      context.clock.setCurrentTime(new Date(time));
      return renewMemberships(context);
    },
  };
}

test('Cancel asks first, and names the end of access', async () => {
  const { client, purchasePath, readPageText } = await createMemberStorefront();
  const { html } = await client.get(purchasePath);

  const confirmationText = await readPageText(findLinkUrl(html, 'Cancel membership'));

  expect(confirmationText).toContain('until 10 Feb 2027, 12:00 KST');
  expect(await readPageText()).toContain('Next charge 10 Feb 2027');
});

test('confirming cancels the membership', async () => {
  const { client, cancelPath, followRedirect } = await createMemberStorefront();
  const { html } = await client.get(cancelPath);

  const page = await followRedirect(client.post(findFormUrl(html, 'Cancel membership')));

  expect(readText(page.html)).toMatch(/Cancelled.*Access until 10 Feb 2027, 12:00 KST/);
});

test('a form from another site cancels nothing', async () => {
  const { client, cancelPath, readPageText } = await createMemberStorefront();

  await client.post(cancelPath, {}, { origin: 'https://other.example' });

  expect(await readPageText()).toContain('Membership Active');
});

test('another account cancels nothing', async () => {
  const { context, client, buyer, cancelPath, readPageText } = await createMemberStorefront();
  await client.signIn(await createUser(context));

  await client.post(cancelPath);

  await client.signIn(buyer);
  expect(await readPageText()).toContain('Membership Active');
});

test('a renewal has a receipt with its period', async () => {
  const { orderId, runJobAt, readPageText } = await createMemberStorefront();

  await runJobAt('2027-02-10T03:00:00Z');

  expect(await readPageText()).toContain('Receipts 10 Feb 2027 ₩20,000 10 Jan 2027 ₩20,000');
  expect(await readPageText(`/-/receipts/${orderId}-202702-1`)).toContain('Period 10 Feb – 10 Mar');
});

test('after a declined charge, Cancel says that access ends at once', async () => {
  const { context, orderId, cancelPath, runJobAt, readPageText } = await createMemberStorefront();
  const billingKey = await context.paymentGateway.getBillingKey(orderId);
  await setBillingKeyStatus(getFakesUrl(LOOPBACK_HOST), billingKey, 'declining');

  await runJobAt('2027-02-10T03:00:00Z');

  expect(await readPageText()).toContain('Payment declined');
  expect(await readPageText(cancelPath)).toContain('your access ends now');
});

test('an ended membership offers to join again', async () => {
  const { client, purchasePath, checkoutPath, runJobAt } = await createMemberStorefront();
  await runJobAt('2027-03-01T03:00:00Z');

  const { html } = await client.get(purchasePath);

  expect(findLinkUrl(html, 'Join again')).toBe(`${BASE_URL}${checkoutPath}`);
});
