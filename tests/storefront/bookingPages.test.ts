import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { callAction } from '@/tests/support/server/callAction';
import {
  editProduct,
  reviewProduct,
  type SlotOverrides,
} from '@/tests/support/server/productFactories';
import { listSlots } from '@/tests/support/server/storedDocuments';
import { createUser } from '@/tests/support/server/userFactories';

import { createProductStorefront } from './createProductStorefront';
import { findFormUrl, findLinkUrl, listInputValues, readText } from './readHtml';

const SATURDAY_SLOT = { startsAt: new Date('2027-01-16T10:00:00+09:00'), minutes: 50 };
const SLOT_TEXT = 'Saturday 16 January 10:00–10:50 · Korea time';

function createBooking(slots: SlotOverrides[] = [SATURDAY_SLOT]) {
  return createProductStorefront({ type: 'booking', slots });
}

/** A buyer chooses the slot, signs in on the way, and is on the checkout page `html`. */
async function openCheckout() {
  const storefront = await createBooking();
  const { context, buyer, product, client, productPath, checkoutPath, followRedirect } = storefront;
  const query = new URLSearchParams(listInputValues((await client.get(productPath)).html, 'radio'));
  const { location: signInUrl } = await client.get(`${checkoutPath}?${query}`);
  const { email, password } = buyer;
  const { html } = await followRedirect(client.post(signInUrl, { email, password }));
  return { ...storefront, html, slotId: (await listSlots(context, product.id))[0]!.id };
}

test('slots are listed by their day in Korea', async () => {
  const sundaySlot = { startsAt: new Date('2027-01-17T00:30:00+09:00'), minutes: 50, capacity: 3 };
  const { client, productPath } = await createBooking([sundaySlot, SATURDAY_SLOT]);

  expect(readText((await client.get(productPath)).html)).toContain(
    'Korea time (UTC+9) Saturday 16 January 10:00 1 left Sunday 17 January 00:30 3 left',
  );
});

test.each([
  ['past', '2027-01-16T11:00:00+09:00'],
  ['within the minimum notice', '2027-01-16T08:00:00+09:00'],
])('a slot that is %s is hidden', async (_name, time) => {
  const { context, client, productPath } = await createBooking();
  context.clock.setCurrentTime(new Date(time));

  const { html } = await client.get(productPath);

  expect(listInputValues(html, 'radio')).toEqual([]);
  expect(html).toContain('No open times right now');
});

test('"Later times" leads through 1,000 slots, in whole days, with each slot once', async () => {
  const slots = Array.from({ length: 1_000 }, (_, index) => ({ hoursAhead: 12 + index }));
  const { client, productPath } = await createBooking(slots);
  const pages: string[][] = [];

  for (let url: string | undefined = productPath; url;) {
    const { html } = await client.get(url);
    pages.push(listInputValues(html, 'radio').map(([, value]) => value));
    url = html.includes('Later times') ? findLinkUrl(html, 'Later times') : undefined;
  }

  expect(pages.map((page) => page.length)).toEqual([...Array<number>(20).fill(48), 40]);
  expect(new Set(pages.flat()).size).toBe(1_000);
});

test.each(['2020-01-01', '2027-02-30', '9999-12-31'])(
  'the date %s shows the earliest slots',
  async (date) => {
    const { client, productPath } = await createBooking();

    expect((await client.get(`${productPath}?date=${date}`)).html).toContain('Saturday 16 January');
  },
);

test('the meeting details appear only after payment', async () => {
  const { client, productPath, html, finishPayment } = await openCheckout();

  const receiptPage = await finishPayment(html, 'approve');

  expect(html + (await client.get(productPath)).html).not.toContain('meet.example.com');
  expect(readText(receiptPage.html)).toContain(
    'Saturday 16 January 2027 10:00–10:50 · Korea time Where to meet https://meet.example.com',
  );
});

test('a sign-in keeps the slot', async () => {
  expect(readText((await openCheckout()).html)).toContain(SLOT_TEXT);
});

test('checkout has the refund terms of a booking', async () => {
  expect((await openCheckout()).html).toContain('until 24 hours before the start');
});

test('a change of account keeps the slot', async () => {
  const { context, client, html, followRedirect } = await openCheckout();
  const { email, password } = await createUser(context);

  const { location: signInUrl } = await client.post(findFormUrl(html, 'Change'));
  const checkoutPage = await followRedirect(client.post(signInUrl, { email, password }));

  expect(readText(checkoutPage.html)).toContain(`${SLOT_TEXT} Change Account ${email}`);
});

test.each([
  ['decline', 'Try again'],
  ['cancel', 'Return to checkout'],
] as const)('after the decision %s, "%s" keeps the slot', async (decision, label) => {
  const { client, html, finishPayment } = await openCheckout();

  const noticePage = await finishPayment(html, decision);

  expect(readText((await client.get(findLinkUrl(noticePage.html, label))).html)).toContain(
    SLOT_TEXT,
  );
});

test('a price change keeps the slot', async () => {
  const { context, product, client, html, submitCheckout } = await openCheckout();
  await editProduct(context, product, { priceKrw: 30_000 });
  await reviewProduct(context, product.id);

  const noticePage = await submitCheckout(html);

  const checkoutPage = await client.get(findLinkUrl(noticePage.html, 'See the new price'));
  expect(readText(checkoutPage.html)).toContain(`Total ₩30,000 Discount code Apply ${SLOT_TEXT}`);
});

test('a buyer who loses the slot during payment is led to the other times', async () => {
  const { context, product, slotId, client, html, makePayment, followRedirect } =
    await openCheckout();
  const returnPath = await makePayment(html, 'approve');
  const { userId: buyerId } = await createUser(context);
  await purchaseProduct(context, { buyerId, productId: product.id, slotId });

  const noticePage = await followRedirect(client.get(returnPath));

  expect(noticePage.html).toContain('That time is sold out');
  expect(findLinkUrl(noticePage.html, 'See open times')).toContain(`/mira/p/${product.id}#slots`);
});

test('a slot that moved after the buyer saw it is refused', async () => {
  const { context, seller, product, slotId, html, submitCheckout } = await openCheckout();
  const changes = {
    [slotId]: { startsAt: new Date('2027-01-20T01:00:00Z'), minutes: 50, capacity: 1 },
  };
  await callAction(context, seller, 'changeSlots', { productId: product.id, changes });

  expect((await submitCheckout(html)).html).toContain('That time has changed');
});

test.each(['', '?slot=a/b'])('checkout with the query "%s" asks for a time', async (query) => {
  const { client, checkoutPath } = await openCheckout();

  expect((await client.get(`${checkoutPath}${query}`)).html).toContain('Choose a time first');
});

test('markup in the meeting details stays text', async () => {
  const { context, product, html, finishPayment } = await openCheckout();
  await editProduct(context, product, { meetingDetails: '<img src=x>' });

  expect((await finishPayment(html, 'approve')).html).toContain('>&lt;img src=x&gt;</p>');
});
