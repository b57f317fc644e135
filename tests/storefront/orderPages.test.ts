import { callAction } from '@/tests/support/server/callAction';
import { listSlots } from '@/tests/support/server/storedDocuments';
import { uploadFile } from '@/tests/support/server/uploadFactories';
import { createUser } from '@/tests/support/server/userFactories';

import { createPurchasesStorefront } from './createPurchasesStorefront';
import { BASE_URL } from './createTestStorefront';
import { findFormUrl, readText } from './readHtml';

async function createOrderStorefront(overrides?: Parameters<typeof createPurchasesStorefront>[0]) {
  const storefront = await createPurchasesStorefront(overrides);
  const { context, client, seller, orderId } = storefront;
  return {
    ...storefront,
    receiptPath: `/-/receipts/${orderId}`,
    readPageText: async (path: string) => readText((await client.get(path)).html),
    refundOrder: () => callAction(context, seller, 'refundOrder', { orderId }),
  };
}

const PAGES = ['purchasePath', 'receiptPath'] as const;

test.each(PAGES)('the form at %s requests a refund', async (page) => {
  const storefront = await createOrderStorefront();
  const { client, followRedirect } = storefront;
  const formUrl = findFormUrl((await client.get(storefront[page])).html, 'Send request');

  const { html } = await followRedirect(client.post(formUrl, { reason: '<b>Wrong key</b>' }));

  expect(readText(html)).toMatch(/Refund requested.*&lt;b&gt;Wrong key/);
});

describe('a refund form', () => {
  let storefront: Awaited<ReturnType<typeof createOrderStorefront>>;

  beforeAll(async () => {
    storefront = await createOrderStorefront();
  });

  test.each([
    ['a blank reason', '  ', 'Tell the creator why'],
    ['a long reason', '가'.repeat(3_000), 'Use 1,000 characters or fewer.'],
  ])('returns %s with its error', async (_name, reason, expectedError) => {
    const { html } = await storefront.client.post(storefront.receiptPath, { reason });

    expect(html).toContain(expectedError);
    expect(html).toContain(`>${reason}</textarea>`);
  });

  test('from another site requests nothing', async () => {
    const { client, receiptPath, readPageText } = storefront;

    await client.post(receiptPath, { reason: 'Wrong key' }, { origin: 'https://other.example' });

    expect(await readPageText(receiptPath)).not.toContain('Refund requested');
  });
});

test('another account requests nothing', async () => {
  const { context, client, buyer, receiptPath, readPageText } = await createOrderStorefront();
  await client.signIn(await createUser(context));

  await client.post(receiptPath, { reason: 'Wrong key' });

  await client.signIn(buyer);
  expect(await readPageText(receiptPath)).not.toContain('Refund requested');
});

describe('a refunded purchase', () => {
  let storefront: Awaited<ReturnType<typeof createOrderStorefront>>;

  beforeAll(async () => {
    storefront = await createOrderStorefront();
    await storefront.refundOrder();
  });

  test('has a receipt that shows the refund instead of the download', async () => {
    const pageText = await storefront.readPageText(storefront.receiptPath);

    expect(pageText).toContain('Refunded ₩20,000 was returned');
    expect(pageText).not.toMatch(/Download the files|Ask for a refund/);
  });

  test('is listed with a link to its receipt', async () => {
    const { html } = await storefront.client.get('/-/purchases');

    expect(html).toContain(`href="${BASE_URL}${storefront.receiptPath}"`);
  });

  test('answers a stale refund form with its receipt', async () => {
    const { location } = await storefront.client.post(storefront.receiptPath, {
      reason: 'Wrong key',
    });

    expect(location).toBe(`${BASE_URL}${storefront.receiptPath}`);
  });
});

test.each(PAGES)('a moved booking shows both times at %s', async (page) => {
  const storefront = await createOrderStorefront({ type: 'booking', slots: [{}, {}] });
  const { context, seller, product, orderId } = storefront;
  const slotId = (await listSlots(context, product.id))[1]!.id;

  await callAction(context, seller, 'moveBooking', { orderId, slotId });

  expect(await storefront.readPageText(storefront[page])).toMatch(
    /13:00–14:00.*Moved from 12 Jan 2027, 12:00/,
  );
});

test.each(PAGES)('a delivered commission has its note and a download at %s', async (page) => {
  const storefront = await createOrderStorefront({ type: 'commission' });
  const { context, client, seller, orderId } = storefront;
  const file = await uploadFile(context, seller);

  await callAction(context, seller, 'markOrderDelivered', {
    orderId,
    note: 'Enjoy!',
    files: [file],
  });

  const { html } = await client.get(storefront[page]);
  expect(html).toContain('Enjoy!');
  expect(html).toContain(`href="${BASE_URL}/-/purchases/downloads/${file.storageKey}"`);
});
