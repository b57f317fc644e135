import { getInsightCollections } from '@/functions/src/insights/collections';
import { createEventRecorder } from '@/functions/src/insights/createEventRecorder';
import { deleteInsights } from '@/functions/src/insights/deleteInsights';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { addTraffic } from '@/tests/support/server/insightFactories';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

const TODAY = '2027-04-30';
const context = createTestContext();
let seller: TestSeller;

function countDocuments(ownerId: string): Promise<number[]> {
  const { salesRollups, ...collections } = getInsightCollections(context.firestore);
  return Promise.all([
    salesRollups
      .doc(ownerId)
      .get()
      .then(({ exists }) => Number(exists)),
    ...Object.values(collections).map(async (collection) => {
      return (await collection.where('ownerId', '==', ownerId).get()).size;
    }),
  ]);
}

beforeEach(async () => {
  context.clock.setCurrentTime(new Date(`${TODAY}T12:00+09:00`));
  seller = await createSeller(context);
  await addTraffic(context, seller.userId, { isoDate: TODAY, visitsBySource: { x: 5 } });
  const promotion = { id: seller.handle, ownerId: seller.userId };
  await createEventRecorder(context).recordPromotionEvent(promotion, 'view');
  await callAction(context, seller, 'getInsights', { dayCount: 7 });
});

test('deleteInsights removes the creator’s counts and rollups', async () => {
  await deleteInsights(context.firestore, seller.userId);

  expect(await countDocuments(seller.userId)).toEqual([0, 0, 0, 0]);
});

test('deleteInsights keeps those of another creator', async () => {
  await deleteInsights(context.firestore, 'other');

  expect(await countDocuments(seller.userId)).toEqual([1, 1, 6, 1]);
});
