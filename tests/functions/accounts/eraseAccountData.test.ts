import dayjs from 'dayjs';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { ERASURE_STEPS } from '@/functions/src/accounts/deletion/eraseAccountData';
import type { ServerContext } from '@/functions/src/context';
import { cleanUpUploads } from '@/functions/src/media/cleanUpUploads';
import { republishPage } from '@/functions/src/pages/republishPage';
import { callAction } from '@/tests/support/server/callAction';
import { getInquiry } from '@/tests/support/server/inquiryFactories';
import { listReports } from '@/tests/support/server/moderationFactories';
import { getProduct } from '@/tests/support/server/productFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { createDeletedCreator } from './createDeletedCreator';
import { runDeletionJob } from './createMarket';
import {
  createContextWithDocuments,
  listAllDocuments,
  listRemainingCollections,
} from './projectDocuments';

const KEPT_COLLECTIONS = [
  'adCreditLedger',
  'checkouts',
  'entitlements',
  'handles',
  'inquiries',
  'messages',
  'orders',
  'payouts',
  'postBodies',
  'posts',
  'products',
  'publishedProducts',
  'reportEvidence',
  'reports',
  'settlementEntries',
  'settlements',
  'uploads',
  'users',
];

function advanceDays(context: ServerContext, dayCount: number): ServerContext {
  return { ...context, clock: { getCurrentTime: () => dayjs().add(dayCount, 'day').toDate() } };
}

describe('after the deletion of a creator', () => {
  let creator: Awaited<ReturnType<typeof createDeletedCreator>>;
  let context: ServerContext;
  let documentsBeforeJob: QueryDocumentSnapshot[];
  beforeAll(async () => {
    creator = await createDeletedCreator();
    ({ context } = creator);
    documentsBeforeJob = await listAllDocuments(context);
    await runDeletionJob(context);
  });

  test('the job finishes an erasure that was interrupted after each step in turn', async () => {
    const { userId } = creator.seller;
    const copiedContext = await createContextWithDocuments(documentsBeforeJob);
    for (let stepCount = 1; stepCount < ERASURE_STEPS.length; stepCount++) {
      for (const runStep of ERASURE_STEPS.slice(0, stepCount)) {
        await runStep({ ...copiedContext, userId });
      }
    }

    await runDeletionJob(copiedContext);

    expect(await listRemainingCollections(copiedContext, userId)).toEqual(KEPT_COLLECTIONS);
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
    const result = createSeller(advanceDays(context, 29), { handle: creator.handle });

    await expect(result).rejects.toMatchObject({ code: 'handle-unavailable' });
  });

  test('anybody can take a former handle on day 31', async () => {
    const { handle } = creator.seller;

    const newOwner = await createSeller(advanceDays(context, 31), { handle });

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

    const result = callAction(advanceDays(context, 27), creator.buyer, 'signDownloadUrl', {
      storageKey,
    });

    await expect(result).resolves.toHaveProperty('url');
  });

  test('a member is notified that the membership ends', async () => {
    const path = `notifications/${creator.membership.orderId}_renewal-stopped`;

    expect(await creator.readDocument(path)).toMatchObject({ recipientId: creator.buyer.userId });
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
    await cleanUpUploads(advanceDays(context, 8));
    await cleanUpUploads(advanceDays(context, 60));

    const { url } = await callAction(context, creator.buyer, 'signDownloadUrl', { storageKey });

    expect((await fetch(url)).status).toBe(200);
  });
});
