import { startRefund } from '@/functions/src/orders/startRefund';
import { callAction } from '@/tests/support/server/callAction';
import type { TestContext } from '@/tests/support/server/createTestContext';
import { listSlots } from '@/tests/support/server/storedDocuments';
import { uploadFile } from '@/tests/support/server/uploadFactories';

import type { storefrontScenes } from './storefrontScenes';

type StorefrontTools = Parameters<(typeof storefrontScenes)[number]>[0];

const NOTE =
  'Here is your arrangement, in C major with the fingering marked.\nA recording is at https://video.example.com/moon-river';

/** Changes the signed-in buyer's orders as their seller, and captures each result. */
export async function captureOrderPages(
  { page, openPath, capture, seller, productIds }: StorefrontTools,
  context: TestContext,
  orderIds: Record<'commission' | 'lecture' | 'booking', string>,
) {
  async function capturePath(name: string, urlPath: string) {
    await openPath(urlPath);
    await capture(`order-${name}`);
  }
  const { commission, lecture, booking } = orderIds;

  const file = await uploadFile(context, seller, { fileName: 'Moon River (easy piano).pdf' });
  await callAction(context, seller, 'markOrderDelivered', {
    orderId: commission,
    note: NOTE,
    files: [file],
  });
  await capturePath('delivered', `/-/purchases/${commission}`);
  await capturePath('delivered-receipt', `/-/receipts/${commission}`);

  const slots = await listSlots(context, productIds.booking);
  const slotId = slots.findLast(({ booked }) => booked === 0)?.id ?? '';
  await callAction(context, seller, 'moveBooking', { orderId: booking, slotId });
  await capturePath('moved', `/-/purchases/${booking}`);

  await page.locator('summary').click();
  await capture('order-refund-form');
  await page.fill('[name=reason]', ' ');
  await page.locator('details button').click();
  await capture('order-refund-form-invalid');
  await page.fill('[name=reason]', 'I can’t make the new time.');
  await page.locator('details button').click();
  await capture('order-refund-requested');
  await callAction(context, seller, 'closeRefundRequest', { orderId: booking });
  await capturePath('refund-request-closed', `/-/purchases/${booking}`);

  await callAction(context, seller, 'refundOrder', { orderId: booking });
  await capturePath('cancelled', `/-/receipts/${booking}`);

  await startRefund({ ...context, ...seller }, lecture);
  await capturePath('refund-pending', `/-/receipts/${lecture}`);
  await callAction(context, seller, 'refundOrder', { orderId: lecture });
  await capturePath('refunded', `/-/receipts/${lecture}`);
  await capturePath('refund-list', '/-/purchases');
}
