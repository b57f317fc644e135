import { getInquiryId } from '@/domain/inquiry';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  createListing,
  createVisitor,
  type Listing,
  listMessages,
  sendMessage,
} from '@/tests/support/server/inquiryFactories';
import { createProduct } from '@/tests/support/server/productFactories';

const context = createTestContext();
let listing: Listing;

beforeAll(async () => {
  listing = await createListing(context);
});

beforeEach(() => context.clock.setCurrentTime(new Date('2027-01-10T00:00:00Z')));

describe('after the seller blocks the buyer', () => {
  async function createBlockedThread() {
    const parties = await createVisitor(context, listing);
    const { buyer, seller, inquiryId } = parties;
    await sendMessage(context, buyer, inquiryId, { messageId: 'first' });
    await callAction(context, seller, 'setUserBlocked', { inquiryId, isBlocked: true });
    return parties;
  }

  test.each(['buyer', 'seller'] as const)('the %s cannot send', async (role) => {
    const parties = await createBlockedThread();

    const result = sendMessage(context, parties[role], parties.inquiryId);

    await expect(result).rejects.toMatchObject({ code: 'inquiry-blocked' });
  });

  test('the buyer cannot write about another product', async () => {
    const { buyer, seller } = await createBlockedThread();
    const { id: productId } = await createProduct(context, seller);
    const inquiryId = getInquiryId({ buyerId: buyer.userId, sellerId: seller.userId, productId });

    const result = sendMessage(context, buyer, inquiryId);

    await expect(result).rejects.toMatchObject({ code: 'inquiry-blocked' });
  });

  test('the buyer cannot lift the block', async () => {
    const { buyer, inquiryId } = await createBlockedThread();
    await callAction(context, buyer, 'setUserBlocked', { inquiryId, isBlocked: false });

    const result = sendMessage(context, buyer, inquiryId);

    await expect(result).rejects.toMatchObject({ code: 'inquiry-blocked' });
  });

  test('the replay of an earlier message succeeds', async () => {
    const { buyer, inquiryId } = await createBlockedThread();

    const result = sendMessage(context, buyer, inquiryId, { messageId: 'first' });

    await expect(result).resolves.toBeNull();
  });

  test('unblocking allows messages again', async () => {
    const { buyer, seller, inquiryId } = await createBlockedThread();
    await callAction(context, seller, 'setUserBlocked', { inquiryId, isBlocked: false });

    await sendMessage(context, buyer, inquiryId, { text: 'Again' });

    const messages = await listMessages(context, inquiryId);
    expect(messages.map(({ text }) => text)).toEqual(['Hello', 'Again']);
  });
});
