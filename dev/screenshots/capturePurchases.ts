import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { getEntitlementId } from '@/domain/order';
import { renewMemberships } from '@/functions/src/memberships/renewMemberships';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext, type TestContext } from '@/tests/support/server/createTestContext';
import { listSlots } from '@/tests/support/server/storedDocuments';
import { createUser, type TestUser } from '@/tests/support/server/userFactories';

import { captureOrderPages } from './captureOrderPages';
import type { storefrontScenes } from './storefrontScenes';
import { getFakesUrl, LOOPBACK_HOST } from '../addresses';
import { purchaseProduct } from '../fakes/payment/purchaseProduct';
import { setBillingKeyStatus } from '../fakes/payment/setBillingKeyStatus';

type StorefrontTools = Parameters<(typeof storefrontScenes)[number]>[0];

const ANSWERS = { song: 'Moon River', level: 'Two years of lessons', occasion: 'A wedding in May' };

/** Plays a membership's past on a clock of its own, while the storefront keeps the real one. */
async function captureMembership(tools: StorefrontTools, source: TestContext, buyer: TestUser) {
  const { page, openPath, capture, productIds } = tools;
  const context = createTestContext({ firestore: source.firestore });
  const request = { buyerId: buyer.userId, productId: productIds.membership };
  const purchasePath = `/-/purchases/${getEntitlementId(buyer.userId, request.productId)}`;
  const joinedAt = dayjs().subtract(3, 'month').subtract(1, 'hour');

  async function captureState(name: string, urlPath = purchasePath) {
    await openPath(urlPath);
    await capture(`purchase-membership-${name}`);
  }
  function runJobAt(time: dayjs.Dayjs) {
    context.clock.setCurrentTime(time.toDate());
    return renewMemberships(context);
  }

  context.clock.setCurrentTime(joinedAt.subtract(2, 'month').toDate());
  await purchaseProduct(context, request);
  await callAction(context, buyer, 'cancelMembership', request);
  await captureState('ended');

  context.clock.setCurrentTime(joinedAt.toDate());
  const billingKey = await context.paymentGateway.getBillingKey(
    await purchaseProduct(context, request),
  );
  await runJobAt(joinedAt.add(1, 'month').add(1, 'day'));
  await runJobAt(joinedAt.add(2, 'month').add(1, 'day'));
  await setBillingKeyStatus(getFakesUrl(LOOPBACK_HOST), billingKey, 'declining');
  await runJobAt(dayjs());
  await captureState('declined');

  await setBillingKeyStatus(getFakesUrl(LOOPBACK_HOST), billingKey, 'active');
  await runJobAt(dayjs().add(1, 'day'));
  await captureState('active');
  await page.locator('.links a').first().click();
  await capture('receipt-renewal');

  await captureState('confirmation', `${purchasePath}/cancel`);
  await page.locator('button.destructive').click();
  await capture('purchase-membership-cancelled');
}

export async function capturePurchases(tools: StorefrontTools, context: TestContext) {
  const { page, openPath, capture, productIds } = tools;
  const buyer = await createUser(context, { email: `jun.${randomUUID().slice(0, 6)}@example.com` });
  await page.context().clearCookies();
  await openPath('/-/purchases');
  await page.fill('[name=email]', buyer.email);
  await page.fill('[name=password]', buyer.password);
  await page.press('[name=password]', 'Enter');
  await page.waitForURL('**/-/purchases');
  await capture('purchases-empty');

  await captureMembership(tools, context, buyer);

  const slots = await listSlots(context, productIds.booking);
  const slotId = slots.findLast(({ booked, capacity }) => booked < capacity)?.id;
  const orderIds = { commission: '', lecture: '', booking: '', 'sheet-music': '' };
  for (const name of ['commission', 'lecture', 'booking', 'sheet-music'] as const) {
    const request = { buyerId: buyer.userId, productId: productIds[name], answers: ANSWERS };
    orderIds[name] = await purchaseProduct(
      context,
      name === 'booking' ? { ...request, slotId } : request,
    );
    await openPath('/-/purchases');
    await page
      .locator('a.purchase', { hasNot: page.locator('.cancelled') })
      .first()
      .click();
    await capture(`purchase-${name}`);
  }
  await openPath('/-/purchases');
  await capture('purchases');

  await captureOrderPages(tools, context, orderIds);
}
