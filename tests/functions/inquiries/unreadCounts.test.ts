import { getCollections } from '@/functions/src/firestore/collections';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  createListing,
  createVisitor,
  type Listing,
  getInquiry,
  sendMessage,
} from '@/tests/support/server/inquiryFactories';
import { createUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
let listing: Listing;

beforeAll(async () => {
  listing = await createListing(context);
});

/** The buyer has sent one message for each of `texts`, which is also its id. */
async function createThread(texts: string[]) {
  const { buyer, seller, inquiryId } = await createVisitor(context, listing);
  const sendAsBuyer = (text: string) =>
    sendMessage(context, buyer, inquiryId, { messageId: text, text });
  for (const text of texts) await sendAsBuyer(text);

  return {
    seller,
    inquiryId,
    sendAsBuyer,
    readAsSeller: (seenCount: number) =>
      callAction(context, seller, 'markInquiryRead', { inquiryId, seenCount }),
  };
}

async function listUnreadNotifications(inquiryId: string) {
  const { docs } = await getCollections(context.firestore)
    .notifications.where('inquiryId', '==', inquiryId)
    .where('isRead', '==', false)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

test('a replayed message notifies its recipient once', async () => {
  const { seller, inquiryId } = await createThread(['one', 'one']);

  expect(await listUnreadNotifications(inquiryId)).toMatchObject([
    { kind: 'inquiry-message', recipientId: seller.userId, senderName: 'Jiwoo', preview: 'one' },
  ]);
});

test('a message that arrived after what was seen stays unread', async () => {
  const { inquiryId, readAsSeller } = await createThread(['one', 'two', 'three']);

  await readAsSeller(2);

  expect(await getInquiry(context, inquiryId)).toMatchObject({ unreadForSeller: 1 });
});

test('a read marks the notifications of the seen messages only', async () => {
  const { inquiryId, readAsSeller } = await createThread(['one', 'two', 'three']);

  await readAsSeller(2);

  expect(await listUnreadNotifications(inquiryId)).toMatchObject([{ preview: 'three' }]);
});

test('a late read of fewer messages does not raise the count', async () => {
  const { inquiryId, readAsSeller } = await createThread(['one', 'two']);
  await readAsSeller(2);

  await readAsSeller(1);

  expect(await getInquiry(context, inquiryId)).toMatchObject({ unreadForSeller: 0 });
});

test('a read of more messages than exist does not hide a later one', async () => {
  const { inquiryId, readAsSeller, sendAsBuyer } = await createThread(['one']);
  await readAsSeller(10);

  await sendAsBuyer('two');

  expect(await getInquiry(context, inquiryId)).toMatchObject({ unreadForSeller: 1 });
});

test('concurrent sends, reads and replays leave exact counts', async () => {
  const { seller, inquiryId, readAsSeller, sendAsBuyer } = await createThread(['one', 'two']);

  await Promise.all([
    sendAsBuyer('two'),
    sendAsBuyer('three'),
    sendAsBuyer('three'),
    sendAsBuyer('four'),
    sendMessage(context, seller, inquiryId),
    readAsSeller(1),
    readAsSeller(2),
  ]);

  expect(await getInquiry(context, inquiryId)).toMatchObject({
    sentCounts: { buyer: 4, seller: 1 },
    unreadForSeller: 2,
    unreadForBuyer: 1,
  });
});

test('a third user cannot mark a thread as read', async () => {
  const { inquiryId } = await createThread(['one']);

  const result = callAction(context, await createUser(context), 'markInquiryRead', {
    inquiryId,
    seenCount: 1,
  });

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});
