import { getInquiryId } from '@/domain/inquiry';
import { getCollections } from '@/functions/src/firestore/collections';
import { closeInquiries } from '@/functions/src/inquiries/closeInquiries';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  createInquiryParties,
  createListing,
  createVisitor,
  type Listing,
  getInquiry,
  listMessages,
  sendMessage,
} from '@/tests/support/server/inquiryFactories';
import { createUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
let listing: Listing;

beforeAll(async () => {
  listing = await createListing(context);
});

beforeEach(() => context.clock.setCurrentTime(new Date('2027-01-10T00:00:00Z')));

async function listTexts(inquiryId: string) {
  return (await listMessages(context, inquiryId)).map(({ text }) => text);
}

test('a buyer opens a thread from a public product', async () => {
  const { buyer, seller, inquiryId } = await createVisitor(context, listing);

  await sendMessage(context, buyer, inquiryId, { text: ' Is it\nhard? ' });

  expect(await getInquiry(context, inquiryId)).toMatchObject({
    buyerName: 'Jiwoo',
    sellerId: seller.userId,
    productTitle: 'Autumn waltz',
    lastMessagePreview: 'Is it hard?',
    unreadForSeller: 1,
    unreadForBuyer: 0,
  });
});

test.each([
  ['buyer', 'a hidden product', false],
  ['seller', 'a public product', true],
] as const)('without an order, a %s cannot open a thread on %s', async (role, _name, isVisible) => {
  const parties = await createInquiryParties(context, { isPurchased: false });
  const { publishedProducts } = getCollections(context.firestore);
  await publishedProducts.doc(parties.productId).update({ isVisible });

  const result = sendMessage(context, parties[role], parties.inquiryId);

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});

test.each(['buyer', 'seller'] as const)(
  'a %s opens a thread from an order of a hidden product',
  async (role) => {
    const parties = await createInquiryParties(context);
    const { publishedProducts } = getCollections(context.firestore);
    await publishedProducts.doc(parties.productId).update({ isVisible: false });

    await sendMessage(context, parties[role], parties.inquiryId);

    expect(await listTexts(parties.inquiryId)).toEqual(['Hello']);
  },
);

test('a public product opens no thread with a user who does not own it', async () => {
  const { buyer, productId } = await createVisitor(context, listing);
  const { userId: sellerId } = await createUser(context);

  const result = sendMessage(
    context,
    buyer,
    getInquiryId({ buyerId: buyer.userId, sellerId, productId }),
  );

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});

test('a third user cannot send to a thread', async () => {
  const { buyer, inquiryId } = await createVisitor(context, listing);
  await sendMessage(context, buyer, inquiryId);

  const result = sendMessage(context, await createUser(context), inquiryId);

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});

test('messages of the same millisecond keep their order', async () => {
  const { buyer, inquiryId } = await createVisitor(context, listing);

  for (const messageId of ['c', 'a', 'b']) {
    await sendMessage(context, buyer, inquiryId, { messageId, text: messageId });
  }

  expect(await listTexts(inquiryId)).toEqual(['c', 'a', 'b']);
});

test.each([
  ['only spaces', ' \n '],
  ['5,001 characters', '가'.repeat(5_001)],
])('a text of %s is refused', async (_name, text) => {
  const result = sendMessage(context, await createUser(context), 'buyer_seller_product', { text });

  await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
});

test('the 61st message of a minute is refused', async () => {
  const { buyer, inquiryId } = await createVisitor(context, listing);
  const sendSameMessage = () => sendMessage(context, buyer, inquiryId, { messageId: 'first' });
  await sendSameMessage();
  await Promise.all(Array.from({ length: 59 }, sendSameMessage));

  const result = sendMessage(context, buyer, inquiryId);

  await expect(result).rejects.toMatchObject({ code: 'rate-limited' });
});

test('a message to a deleted account is refused', async () => {
  const { buyer, seller, inquiryId } = await createVisitor(context, listing);
  await sendMessage(context, buyer, inquiryId);
  await getCollections(context.firestore).users.doc(buyer.userId).update({ deletedAt: new Date() });

  const result = sendMessage(context, seller, inquiryId);

  await expect(result).rejects.toMatchObject({ code: 'inquiry-closed' });
});

test.each(['buyer', 'seller'] as const)(
  'closing the threads of a %s removes their name',
  async (role) => {
    const parties = await createVisitor(context, listing);
    await sendMessage(context, parties.buyer, parties.inquiryId);

    await closeInquiries(context.firestore, parties[role].userId);

    expect(await getInquiry(context, parties.inquiryId)).toMatchObject({
      isClosed: true,
      [`${role}Name`]: '',
    });
  },
);
