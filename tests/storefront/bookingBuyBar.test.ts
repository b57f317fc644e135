import { getProductSubcollections } from '@/functions/src/products/collections';
import { listSlots } from '@/tests/support/server/storedDocuments';

import { createProductStorefront } from './createProductStorefront';
import { findLinkUrl } from './readHtml';

const SATURDAY_SLOT = { startsAt: new Date('2027-01-16T10:00:00+09:00') };
const SUNDAY_SLOT = { startsAt: new Date('2027-01-17T10:00:00+09:00') };

function findBuyBar(html: string): string {
  return /<aside class="stack buy-bar">.*<\/aside>/s.exec(html)![0];
}

/** The first `fullSlotCount` of `slots` are booked. */
async function createBooking(slots: { startsAt: Date }[], fullSlotCount: number) {
  const storefront = await createProductStorefront({ type: 'booking', slots });
  const { context, product } = storefront;
  const collection = getProductSubcollections(context.firestore, product.id).slots;
  const fullSlots = (await listSlots(context, product.id)).slice(0, fullSlotCount);
  await Promise.all(fullSlots.map(({ id }) => collection.doc(id).update({ booked: 1 })));
  return storefront;
}

test('the button is disabled when every slot is full', async () => {
  const { client, productPath } = await createBooking([SATURDAY_SLOT], 1);

  const { html } = await client.get(productPath);

  expect(findBuyBar(html)).toMatch(/<button [^>]*disabled[^>]*>No open times/);
});

test('a page of full slots links to the next page', async () => {
  const saturdaySlots = Array.from({ length: 30 }, () => SATURDAY_SLOT);
  const { client, productPath } = await createBooking([...saturdaySlots, SUNDAY_SLOT], 30);

  const { html } = await client.get(productPath);

  expect(findLinkUrl(findBuyBar(html), 'Later times')).toContain('?date=2027-01-17');
});

test('a date after the last slot links to the first page', async () => {
  const { client, productPath } = await createBooking([SATURDAY_SLOT], 0);

  const { html } = await client.get(`${productPath}?date=2027-02-01`);

  expect(findLinkUrl(findBuyBar(html), 'Earliest times')).toContain(`${productPath}#slots`);
});
