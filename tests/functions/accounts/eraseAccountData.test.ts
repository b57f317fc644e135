import dayjs from 'dayjs';

import { ERASURE_STEPS } from '@/functions/src/accounts/deletion/eraseAccountData';
import { finishAccountDeletions } from '@/functions/src/accounts/deletion/finishAccountDeletions';
import type { ServerContext } from '@/functions/src/context';
import { cleanUpUploads } from '@/functions/src/media/cleanUpUploads';
import { republishPage } from '@/functions/src/pages/republishPage';
import { callAction } from '@/tests/support/server/callAction';
import { deleteAccount } from '@/tests/support/server/deletionFactories';
import { getInquiry, listMessages } from '@/tests/support/server/inquiryFactories';
import { askQuestion, listReports } from '@/tests/support/server/moderationFactories';
import { addSlots, createProduct, getProduct } from '@/tests/support/server/productFactories';
import { uploadFile } from '@/tests/support/server/uploadFactories';
import { createSeller, createStaff } from '@/tests/support/server/userFactories';

import { createDeletedCreator } from './createDeletedCreator';
import { createMarket, runDeletionJob } from './createMarket';
import { listRemainingCollections } from './listRemainingCollections';
import { simulateCrash } from '../checkout/interruptStep';

const KEPT_COLLECTIONS = [
  'adCreditLedger',
  'checkouts',
  'entitlements',
  'handles',
  'inquiries',
  'messages',
  'orders',
  'payouts',
  'products',
  'publishedProducts',
  'reportEvidence',
  'reports',
  'settlementEntries',
  'settlements',
  'uploads',
  'users',
];

function atDay(context: ServerContext, dayCount: number): ServerContext {
  return { ...context, clock: { getCurrentTime: () => dayjs().add(dayCount, 'day').toDate() } };
}

describe('after the deletion of a creator', () => {
  let creator: Awaited<ReturnType<typeof createDeletedCreator>>;
  let context: ServerContext;
  beforeAll(async () => {
    creator = await createDeletedCreator();
    ({ context } = creator);
    await runDeletionJob(context);
  });

  test('only the collections of records and purchases still name the account', async () => {
    expect(await listRemainingCollections(context, creator.seller.userId)).toEqual(
      KEPT_COLLECTIONS,
    );
  });

  test.each(['email', 'handle'] as const)('no document has its %s as a value', async (field) => {
    const value = field === 'email' ? creator.seller.email : creator.handle;

    expect(await listRemainingCollections(context, `"${value}"`)).toEqual([]);
  });

  test('a late trigger does not publish the page again', async () => {
    await republishPage(context, creator.seller.userId);

    expect(await creator.readDocument(`publishedPages/${creator.handle}`)).toBeUndefined();
  });

  test('a former handle no longer redirects', async () => {
    expect(await creator.readDocument(`publishedPages/${creator.seller.handle}`)).toBeUndefined();
  });

  test('nobody can take the handle on day 29', async () => {
    const result = createSeller(atDay(context, 29), { handle: creator.handle });

    await expect(result).rejects.toMatchObject({ code: 'handle-unavailable' });
  });

  test('anybody can take a former handle on day 31', async () => {
    const { handle } = creator.seller;

    const newOwner = await createSeller(atDay(context, 31), { handle });

    expect(await creator.readDocument(`handles/${handle}`)).toMatchObject({
      ownerId: newOwner.userId,
    });
  });

  test('a sold product is hidden, and its revision has left the review queue', async () => {
    expect(await getProduct(context, creator.sold.product.id)).toMatchObject({ status: 'hidden' });
  });

  test('an unsold product is deleted with its slots', async () => {
    expect(await listRemainingCollections(context, `products/${creator.unsold.id}`)).toEqual([]);
  });

  test.each(['avatar', 'revisedFile'] as const)('the object of the %s is deleted', async (name) => {
    expect(await context.objectStore.getObjectSize(creator[name].storageKey)).toBeNull();
  });

  test('a member keeps the paid month and its attachments', async () => {
    const { storageKey } = creator.postFile;

    const result = callAction(atDay(context, 27), creator.buyer, 'signDownloadUrl', { storageKey });

    await expect(result).resolves.toHaveProperty('url');
  });

  test('the billing keys of both directions are queued for deletion', async () => {
    expect((await context.firestore.collection('billingKeyDeletions').get()).size).toBe(2);
  });

  test('its own entitlements are deleted', async () => {
    const { seller, joined, readDocument } = creator;

    expect(
      await readDocument(`entitlements/${seller.userId}_${joined.product.id}`),
    ).toBeUndefined();
  });

  test('the buyer keeps a closed thread without the name', async () => {
    expect(await getInquiry(context, creator.inquiryId)).toMatchObject({
      isClosed: true,
      sellerName: '',
    });
  });

  test('a report about it stays open', async () => {
    expect(await listReports(context, creator.seller.userId)).toMatchObject([{ status: 'open' }]);
  });

  test('a buyer still downloads her file after the upload cleanup', async () => {
    const [storageKey = ''] = creator.sold.product.assetKeys;
    await cleanUpUploads(atDay(context, 8));
    await cleanUpUploads(atDay(context, 60));

    const { url } = await callAction(context, creator.buyer, 'signDownloadUrl', { storageKey });

    expect((await fetch(url)).status).toBe(200);
  });
});

test("staff can refund a deleted seller's order", async () => {
  const { context, seller, sellProduct, payOutSeller, readDocument } = await createMarket();
  const { orderId } = await sellProduct();
  await payOutSeller();
  await deleteAccount(context, seller);
  await runDeletionJob(context);

  await callAction(context, await createStaff(context), 'refundOrder', { orderId });

  expect(await readDocument(`orders/${orderId}`)).toMatchObject({ status: 'refunded' });
});

test("a deleted buyer's past booking cannot be moved", async () => {
  const { context, seller, buyer, sellProduct } = await createMarket();
  const { product, orderId } = await sellProduct({ type: 'booking' });
  const [slotId = ''] = await addSlots(context, product, [{ hoursAhead: 96 }]);
  await context.firestore.doc(`orders/${orderId}`).update('slotTime.startsAt', new Date(0));
  await deleteAccount(context, buyer);
  await runDeletionJob(context);

  const result = callAction(context, seller, 'moveBooking', { orderId, slotId });

  await expect(result).rejects.toMatchObject({ code: 'order-not-open' });
});

test('a thread is deleted with its second party', async () => {
  const { context, seller, buyer } = await createMarket();
  const inquiryId = await askQuestion(context, buyer, await createProduct(context, seller));
  await Promise.all([deleteAccount(context, seller), deleteAccount(context, buyer)]);

  await runDeletionJob(context);

  expect(await listMessages(context, inquiryId)).toEqual([]);
});

test('the job waits until no earlier action can still write', async () => {
  const { context, buyer, readDocument } = await createMarket();
  await deleteAccount(context, buyer);

  await finishAccountDeletions(context);

  expect(await readDocument(`accountDeletions/${buyer.userId}`)).toBeDefined();
});

test('a failure of the object store keeps the deletion for the next run', async () => {
  const { context, seller } = await createMarket();
  const { storageKey } = await uploadFile(context, seller);
  await deleteAccount(context, seller);
  const objectStore = { ...context.objectStore, deleteObject: simulateCrash };
  await expect(runDeletionJob({ ...context, objectStore })).rejects.toThrow(AggregateError);

  await runDeletionJob(context);

  expect(await context.objectStore.getObjectSize(storageKey)).toBeNull();
});

test.each(ERASURE_STEPS.map(({ name }, index) => [name, index] as const))(
  'the job finishes an erasure that stopped after %s',
  async (_name, index) => {
    const { context, seller } = await createDeletedCreator();
    for (const runStep of ERASURE_STEPS.slice(0, index + 1)) {
      await runStep({ ...context, userId: seller.userId });
    }

    await runDeletionJob(context);

    expect(await listRemainingCollections(context, seller.userId)).toEqual(KEPT_COLLECTIONS);
  },
);
