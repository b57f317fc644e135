import { callAction } from '@/tests/support/server/callAction';
import { SELLER_DETAILS } from '@/tests/support/server/userFactories';

import { createBuyerStorefront } from './createBuyerStorefront';
import { BASE_URL, createTestStorefront } from './createTestStorefront';
import { findLinkUrl, readText } from './readHtml';

async function fetchBusinessPage(businessName = 'Mira Music'): Promise<string> {
  const { context, seller, client } = await createTestStorefront();
  await callAction(context, seller, 'saveSellerDetails', {
    payoutAccount: { bankName: 'Toss Bank', accountNumber: '100020003000', holderName: 'Holder' },
    identity: {
      kind: 'business',
      businessName,
      representativeName: 'Kim Mira',
      registrationNumber: '1234567890',
      mailOrderNumber: '2027-서울마포-0001',
      address: '12 Wausan-ro, Seoul',
      phoneNumber: '0212345678',
      email: 'shop@example.com',
    },
  });
  return (await client.get('/mira/seller')).html;
}

test('the details of a business are public', async () => {
  expect(readText(await fetchBusinessPage())).toMatch(
    /Mira Music.*Kim Mira.*123-45-67890.*2027-서울마포-0001.*12 Wausan-ro.*02-1234-5678.*shop@example/,
  );
});

test('the payout account is not public', async () => {
  expect(await fetchBusinessPage()).not.toMatch(/Toss Bank|100020003000|Holder/);
});

test('markup in the details stays text', async () => {
  expect(await fetchBusinessPage('<img src=x>')).toContain('<dd>&lt;img src=x&gt;</dd>');
});

test('the name and phone number of an individual are not public', async () => {
  const { context, seller, client } = await createTestStorefront();
  const identity = {
    kind: 'individual',
    legalName: 'Kim Legal',
    phoneNumber: '01055557777',
  } as const;
  await callAction(context, seller, 'saveSellerDetails', { ...SELLER_DETAILS, identity });

  const text = readText((await client.get('/mira/seller')).html);

  expect(text).toContain('Seller type Individual');
  expect(text).not.toMatch(/Kim Legal|5555/);
});

test('a seller without details has a page that says so', async () => {
  const { context, seller, client } = await createTestStorefront();
  await context.firestore.doc(`sellerDetails/${seller.userId}`).delete();

  expect((await client.get('/mira/seller')).html).toContain('hasn’t provided business details');
});

test.each(['/mira/p/:id', '/-/checkout/:id'])('%s links to the seller details', async (route) => {
  const { client, product } = await createBuyerStorefront();

  const { html } = await client.get(route.replace(':id', product.id));

  expect(findLinkUrl(html, 'Seller details')).toBe(`${BASE_URL}/mira/seller`);
});
