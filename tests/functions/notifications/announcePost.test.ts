import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Entitlement } from '@/domain/order';
import { getCollections } from '@/functions/src/firestore/collections';
import { announcePost, MEMBER_PAGE_SIZE } from '@/functions/src/notifications/announcePost';
import { callAction } from '@/tests/support/server/callAction';
import { createFailingClock } from '@/tests/support/server/createFailingClock';
import { createMembers } from '@/tests/support/server/createMembers';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct, savePost } from '@/tests/support/server/productFactories';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

const TWO_PAGE_COUNT = MEMBER_PAGE_SIZE + 1;

const context = createTestContext();
let seller: TestSeller;

beforeAll(async () => {
  seller = await createSeller(context);
});

function isWrittenOnce({ createTime, updateTime }: QueryDocumentSnapshot): boolean {
  return createTime.isEqual(updateTime);
}

async function publishPost(memberCount: number, memberFields: Partial<Entitlement> = {}) {
  const product = await createProduct(context, seller, { type: 'membership', status: 'draft' });
  await createMembers(context, product, memberCount, memberFields);
  const postId = await savePost(context, product, { title: product.id });

  async function listNotifications() {
    const { notifications } = getCollections(context.firestore);
    return (await notifications.where('postTitle', '==', product.id).get()).docs;
  }

  return { product, postId, announcementId: `${product.id}_${postId}`, listNotifications };
}

test('an active member is notified of a new post', async () => {
  const { product, announcementId, listNotifications } = await publishPost(1);

  await announcePost(context, announcementId);

  expect((await listNotifications()).map((snapshot) => snapshot.data())).toMatchObject([
    { kind: 'post-published', recipientId: 'member-0', entitlementId: `member-0_${product.id}` },
  ]);
});

test.each([
  ['has expired', { activeUntil: new Date('2021-01-01T00:00:00Z') }],
  ['joined after the post', { createdAt: new Date('2099-01-01T00:00:00Z') }],
])('a member who %s is not notified', async (_description, memberFields) => {
  const { announcementId, listNotifications } = await publishPost(1, memberFields);

  await announcePost(context, announcementId);

  expect(await listNotifications()).toEqual([]);
});

test('a post that is deleted before the job notifies nobody', async () => {
  const { product, postId, announcementId, listNotifications } = await publishPost(1);
  await callAction(context, seller, 'deletePost', { productId: product.id, postId });

  await announcePost(context, announcementId);

  expect(await listNotifications()).toEqual([]);
});

test('an edit starts no job', async () => {
  const { product, postId, announcementId } = await publishPost(1);
  await announcePost(context, announcementId);

  await savePost(context, product, { postId, title: 'Corrected' });

  const announcement = await context.firestore.doc(`postAnnouncements/${announcementId}`).get();
  expect(announcement.exists).toBe(false);
});

test('a retry notifies only the members that the interrupted run did not', async () => {
  const { announcementId, listNotifications } = await publishPost(TWO_PAGE_COUNT);
  const failingContext = { ...context, clock: createFailingClock(1) };
  await expect(announcePost(failingContext, announcementId)).rejects.toThrow('interrupted');

  await announcePost(context, announcementId);

  expect((await listNotifications()).filter(isWrittenOnce)).toHaveLength(TWO_PAGE_COUNT);
});

test('two concurrent runs write each notification once', async () => {
  const { announcementId, listNotifications } = await publishPost(TWO_PAGE_COUNT);

  await Promise.all([announcePost(context, announcementId), announcePost(context, announcementId)]);

  expect((await listNotifications()).filter(isWrittenOnce)).toHaveLength(TWO_PAGE_COUNT);
});
