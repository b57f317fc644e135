import { randomUUID } from 'node:crypto';

import { listMissingIndexes } from '@/scripts/firestoreIndexes';
import { createTestContext } from '@/tests/support/server/createTestContext';

/** The project is not registered, so the check that follows the whole run does not see it. */
async function checkOrderQuery(sortField: string): Promise<string[]> {
  const projectId = `demo-index-${randomUUID().slice(0, 8)}`;
  const { firestore } = createTestContext({ projectId });
  await firestore
    .collection('orders')
    .where('sellerId', '==', 'mira')
    .orderBy(sortField, 'desc')
    .get();
  return listMissingIndexes([projectId]);
}

test('a query without a declared index is reported', async () => {
  expect(await checkOrderQuery('netKrw')).toEqual([expect.stringContaining('netKrw')]);
});

test('a query with a declared index passes', async () => {
  expect(await checkOrderQuery('createdAt')).toEqual([]);
});
