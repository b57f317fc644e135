import { Timestamp } from 'firebase-admin/firestore';

import { republishPage } from '@/functions/src/pages/republishPage';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { getPage } from '@/tests/support/server/storedDocuments';
import {
  createHandle,
  createSeller,
  createUser,
  type TestSeller,
  type TestUser,
} from '@/tests/support/server/userFactories';

const LAST_HELD_TIME = new Date('2027-02-09T02:59:59Z');
const RELEASE_TIME = new Date('2027-02-09T03:00:00Z');

const context = createTestContext();
let seller: TestSeller;

beforeEach(async () => {
  context.clock.setCurrentTime(new Date('2027-01-10T03:00:00Z'));
  seller = await createSeller(context);
});

async function changeHandle(user: TestUser, handle = createHandle()): Promise<string> {
  await callAction(context, user, 'changeHandle', { handle });
  return handle;
}

async function changeHandleRepeatedly(changeCount: number): Promise<void> {
  for (let index = 0; index < changeCount; index++) await changeHandle(seller);
}

async function getCurrentHandle({ userId }: TestUser): Promise<string> {
  return (await getPage(context, userId)).handle;
}

async function getStoredData(path: string) {
  return (await context.firestore.doc(path).get()).data();
}

test('the page takes the normalized handle', async () => {
  await changeHandle(seller, ' @Mira.Piano ');

  expect(await getCurrentHandle(seller)).toBe('mira.piano');
});

test('a repeated change does not extend the 30 days', async () => {
  const handle = await changeHandle(seller);
  context.clock.setCurrentTime(LAST_HELD_TIME);

  await changeHandle(seller, handle);

  const claim = await getStoredData(`handles/${seller.handle}`);
  expect(claim?.releasesAt).toEqual(Timestamp.fromDate(RELEASE_TIME));
});

test("another seller's handle is unavailable", async () => {
  const result = changeHandle(seller, (await createSeller(context)).handle);

  await expect(result).rejects.toMatchObject({ code: 'handle-unavailable' });
});

test('a user without a page is refused', async () => {
  const result = changeHandle(await createUser(context));

  await expect(result).rejects.toMatchObject({ code: 'page-required' });
});

test('a handle whose claim has no releasesAt field can be changed', async () => {
  const claim = { ownerId: seller.userId, createdAt: new Date() };
  await context.firestore.doc(`handles/${seller.handle}`).set(claim);

  const handle = await changeHandle(seller);

  expect(await getStoredData(`publishedPages/${seller.handle}`)).toMatchObject({
    currentHandle: handle,
  });
});

describe.each([
  { action: 'changeHandle', createOtherUser: createSeller },
  { action: 'claimHandle', createOtherUser: createUser },
] as const)("another user's $action", ({ action, createOtherUser }) => {
  test('is refused for a former handle within 30 days', async () => {
    await changeHandle(seller);
    context.clock.setCurrentTime(LAST_HELD_TIME);

    const result = callAction(context, await createOtherUser(context), action, {
      handle: seller.handle,
    });

    await expect(result).rejects.toMatchObject({ code: 'handle-unavailable' });
  });

  test('takes a former handle after 30 days', async () => {
    await changeHandle(seller);
    const otherUser = await createOtherUser(context);
    context.clock.setCurrentTime(RELEASE_TIME);

    await callAction(context, otherUser, action, { handle: seller.handle });

    expect(await getCurrentHandle(otherUser)).toBe(seller.handle);
  });
});

test('a handle that its owner takes back is no longer released', async () => {
  await changeHandle(seller);
  await changeHandle(seller, seller.handle);
  context.clock.setCurrentTime(RELEASE_TIME);

  const result = createSeller(context, { handle: seller.handle });

  await expect(result).rejects.toMatchObject({ code: 'handle-unavailable' });
});

test("a later change leaves the page of a former handle's new owner", async () => {
  await changeHandle(seller);
  context.clock.setCurrentTime(RELEASE_TIME);
  await publishProfile(context, await createSeller(context, { handle: seller.handle }), {
    title: 'New owner',
  });

  await changeHandle(seller);

  expect(await getStoredData(`publishedPages/${seller.handle}`)).toMatchObject({
    title: 'New owner',
  });
});

describe('with five former handles', () => {
  beforeEach(() => changeHandleRepeatedly(5));

  test('a new handle is refused', async () => {
    await expect(changeHandle(seller)).rejects.toMatchObject({ code: 'too-many-handle-changes' });
  });

  test('a former handle can be taken back', async () => {
    await changeHandle(seller, seller.handle);

    expect(await getCurrentHandle(seller)).toBe(seller.handle);
  });

  test('a change after their release deletes their claims', async () => {
    context.clock.setCurrentTime(RELEASE_TIME);

    await changeHandle(seller);

    expect(await getStoredData(`handles/${seller.handle}`)).toBeUndefined();
  });
});

test('a released handle can be claimed and changed before its page is published', async () => {
  await changeHandle(seller);
  context.clock.setCurrentTime(RELEASE_TIME);
  const newcomer = await createUser(context);
  await callAction(context, newcomer, 'claimHandle', { handle: seller.handle });

  const handle = await changeHandle(newcomer);

  expect(await getCurrentHandle(newcomer)).toBe(handle);
});

test('one of two sellers who change to one handle concurrently succeeds', async () => {
  const [otherSeller, handle] = [await createSeller(context), createHandle()];

  const results = await Promise.allSettled([
    changeHandle(seller, handle),
    changeHandle(otherSeller, handle),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'handle-unavailable' } },
  ]);
});

test('two concurrent changes and a republish leave one published page', async () => {
  await publishProfile(context, seller);

  await Promise.all([
    changeHandle(seller),
    changeHandle(seller),
    republishPage(context, seller.userId),
  ]);

  const query = context.firestore
    .collection('publishedPages')
    .where('ownerId', '==', seller.userId);
  expect((await query.get()).docs.map(({ id }) => id)).toEqual([await getCurrentHandle(seller)]);
});
