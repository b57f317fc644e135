import { deleteApp, type FirebaseApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { readFirstValue } from '@/benchmarks/reads/countReads';
import { LOOPBACK_HOST, ports } from '@/dev/addresses';
import { getCollections } from '@/functions/src/firestore/collections';
import { createInquiriesRepository } from '@/services/firebase/inquiriesRepository';
import { createNotificationsRepository } from '@/services/firebase/notificationsRepository';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createListing, createVisitor, sendMessage } from '@/tests/support/server/inquiryFactories';
import { createTestProjectId } from '@/tests/support/server/testProjects';

const projectId = createTestProjectId();
const context = createTestContext({ projectId });
const apps: FirebaseApp[] = [];

afterAll(() => Promise.all(apps.map(deleteApp)));

function connectAs(userId: string) {
  const app = initializeApp({ projectId }, userId);
  apps.push(app);
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, {
    mockUserToken: { sub: userId },
  });
  return firestore;
}

test('notifications past the four newest are counted by badge', async () => {
  const { notifications } = getCollections(context.firestore);
  const fields = { recipientId: 'seller', isRead: false, amountKrw: 1_000 };
  const orderFields = { orderId: 'order', productTitle: 'Autumn waltz', buyerName: 'Jiwoo' };
  const batch = context.firestore.batch();
  for (let timeMs = 0; timeMs < 20; timeMs++) {
    const id = `notification-${timeMs}`;
    const kind = timeMs < 3 ? 'payout-recorded' : 'order-paid';
    batch.set(notifications.doc(id), {
      ...fields,
      ...orderFields,
      id,
      kind,
      createdAt: new Date(timeMs),
    });
  }
  await batch.commit();
  const repository = createNotificationsRepository(connectAs('seller'));

  const summary = await readFirstValue(repository.watchUnreadSummary('seller'));

  expect(summary.notifications).toHaveLength(4);
  expect(summary.unlistedCounts).toEqual({
    all: 16,
    orders: 13,
    newOrders: 13,
    reviews: 0,
    settlements: 3,
  });
});

test('the messages of unread threads past the first two are summed', async () => {
  const listing = await createListing(context);
  for (let index = 0; index < 3; index++) {
    const { buyer, inquiryId } = await createVisitor(context, listing);
    await sendMessage(context, buyer, inquiryId);
    await sendMessage(context, buyer, inquiryId);
  }
  const { userId } = listing.seller;
  const repository = createInquiriesRepository(connectAs(userId));

  const summary = await readFirstValue(repository.watchUnreadSummary(userId, 'seller'));

  expect(summary.inquiries).toHaveLength(2);
  expect(summary.unlistedCount).toBe(2);
});
