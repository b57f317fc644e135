import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { LOOPBACK_HOST, ports } from '@/dev/addresses';
import { MAX_UNREAD_COUNT } from '@/domain/notification';
import { getCollections } from '@/functions/src/firestore/collections';
import { createNotificationsRepository } from '@/services/firebase/notificationsRepository';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createTestProjectId } from '@/tests/support/server/testProjects';
import { createUser } from '@/tests/support/server/userFactories';

const projectId = createTestProjectId();
const context = createTestContext({ projectId });
const app = initializeApp({ projectId });

afterAll(() => deleteApp(app));

test('everything up to readUntil is marked, also past the unread limit', async () => {
  const { userId } = await createUser(context);
  const { notifications } = getCollections(context.firestore);
  const fields = { kind: 'payout-recorded', recipientId: userId, amountKrw: 1_000 } as const;
  const lastTimeMs = 2 * MAX_UNREAD_COUNT + 1;
  const batch = context.firestore.batch();
  for (let timeMs = 0; timeMs <= lastTimeMs; timeMs++) {
    const id = `payout-${timeMs}`;
    batch.set(notifications.doc(id), { ...fields, id, isRead: false, createdAt: new Date(timeMs) });
  }
  await batch.commit();
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, {
    mockUserToken: { sub: userId },
  });

  await createNotificationsRepository(firestore).markAllNotificationsRead(
    userId,
    new Date(lastTimeMs - 1),
  );

  const unread = await notifications
    .where('recipientId', '==', userId)
    .where('isRead', '==', false)
    .get();
  expect(unread.docs.map(({ id }) => id)).toEqual([`payout-${lastTimeMs}`]);
});
