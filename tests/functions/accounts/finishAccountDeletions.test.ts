import dayjs from 'dayjs';

import { finishAccountDeletions } from '@/functions/src/accounts/deletion/finishAccountDeletions';
import { callAction } from '@/tests/support/server/callAction';
import { deleteAccount } from '@/tests/support/server/deletionFactories';
import { listMessages } from '@/tests/support/server/inquiryFactories';
import { askQuestion, takeDownContent } from '@/tests/support/server/moderationFactories';
import { addSlots, createProduct } from '@/tests/support/server/productFactories';
import { uploadFile } from '@/tests/support/server/uploadFactories';
import { createSeller, createStaff } from '@/tests/support/server/userFactories';

import { createMarket, runDeletionJob } from './createMarket';
import { simulateCrash } from '../checkout/interruptStep';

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

test('the handle of a page that was taken down is still held on day 364', async () => {
  const { context, seller } = await createMarket();
  await takeDownContent(context, { ownerId: seller.userId, productId: null });
  await deleteAccount(context, seller);
  await runDeletionJob(context);
  context.clock.setCurrentTime(dayjs().add(364, 'day').toDate());

  const result = createSeller(context, { handle: seller.handle });

  await expect(result).rejects.toMatchObject({ code: 'handle-unavailable' });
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
