import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getEntitlementId } from '@/domain/order';
import type { ProductType } from '@/domain/product';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

const { context, collections } = server;

/** A booking has two slots, and the order takes the first, which lasts 50 minutes. */
async function createSale(type: ProductType) {
  const [seller, buyer] = await Promise.all([server.createSeller(), server.createUser()]);
  const slots = [{ minutes: 50 }, { minutes: 30 }];
  const product = await server.createProduct(seller, { type, slots });
  const storedSlots = await server.listSlots(product.id);
  const orderId = await server.purchaseProduct({
    buyerId: buyer.userId,
    productId: product.id,
    slotId: storedSlots.find(({ minutes }) => minutes === 50)?.id,
    answers: { song: 'Moon River' },
  });
  const getOrder = async () => (await collections.orders.doc(orderId).get()).data();
  return { seller, buyer, product, orderId, getOrder };
}

describe('a seller', () => {
  test('finds a commission to deliver from Orders', async () => {
    const { seller } = await createSale('commission');
    await createTestPhone().launchApp({ user: seller, url: '/orders' });

    await pressControl('Commissions to deliver');

    await screen.findByText('Oldest first');
    expect(await screen.findByText('Spring Etudes')).toBeOnTheScreen();
  });

  test('delivers a draft that was written offline before a restart', async () => {
    const { seller, orderId, getOrder } = await createSale('commission');
    const phone = createTestPhone();
    await phone.launchApp({ user: seller, url: `/orders/${orderId}` });
    await pressControl('Mark delivered');
    phone.setOnline(false);
    await fillField('Note to the buyer', 'Take it slowly.');
    phone.filePicker.queueFiles({ fileName: 'arrangement.pdf', content: server.PDF_CONTENT });
    await pressControl('File');
    await screen.findByText('arrangement.pdf');
    await phone.launchApp({ url: `/orders/${orderId}/deliver` });
    phone.setOnline(true);

    await pressControl('Deliver now');

    await screen.findByText('Order number');
    expect((await getOrder())?.delivery).toMatchObject({
      note: 'Take it slowly.',
      files: [{ fileName: 'arrangement.pdf' }],
    });
  });

  test('moves a booking to the other free slot', async () => {
    const { seller, orderId } = await createSale('booking');
    await createTestPhone().launchApp({ user: seller, url: `/orders/${orderId}` });
    await pressControl('Move');
    await userEvent.press(await screen.findByRole('radio'));

    await pressControl(/^Move to/);

    await screen.findByText(/^Moved from/);
    expect(screen.getByText(/^(\d\d):00–\1:30, Korea time$/)).toBeOnTheScreen();
  });

  test('is told offline why a booking cannot be cancelled', async () => {
    const { seller, orderId } = await createSale('booking');
    const phone = createTestPhone();
    await phone.launchApp({ user: seller, url: `/orders/${orderId}` });
    await screen.findByText('Cancel booking');

    phone.setOnline(false);

    expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
    expect(screen.getByText('Connect to the internet to change this order.')).toBeOnTheScreen();
  });

  test('sees in the dialog that a decline has failed', async () => {
    const { seller, orderId } = await createSale('commission');
    const phone = createTestPhone();
    await phone.launchApp({ user: seller, url: `/orders/${orderId}` });
    await pressControl('Decline');
    phone.setServerReachable(false);

    await pressControl('Decline and refund ₩20,000');

    expect(await screen.findAllByRole('button', { name: 'Retry' })).not.toHaveLength(0);
    expect(screen.getByRole('button', { name: 'Keep order' })).toBeEnabled();
  });

  test('has no action while a refund is in progress', async () => {
    const { seller, orderId } = await createSale('commission');
    const startedAt = context.clock.getCurrentTime();
    await collections.orders
      .doc(orderId)
      .update({ refund: { status: 'pending', issuedBy: 'seller', startedAt, completedAt: null } });

    await createTestPhone().launchApp({ user: seller, url: `/orders/${orderId}` });

    await screen.findByText('Refund in progress');
    expect(screen.queryByRole('button', { name: /Decline|Mark delivered/ })).not.toBeOnTheScreen();
  });
});

describe('a buyer', () => {
  test('opens a delivered file, which stays as a download', async () => {
    const { seller, buyer, orderId } = await createSale('commission');
    const files = [await server.uploadFile(seller, { fileName: 'arrangement.pdf' })];
    await server.callAction(context, seller, 'markOrderDelivered', { orderId, note: '', files });
    const phone = createTestPhone();
    await phone.launchApp({ user: buyer, url: `/purchases/${orderId}` });
    await pressControl('arrangement.pdf');
    await screen.findByRole('button', { name: 'Share' });

    await phone.launchApp({ url: `/purchases/${orderId}` });

    expect(await screen.findByText(/Downloaded/)).toBeOnTheScreen();
  });

  test('requests a refund from the Library without opening the file', async () => {
    const { buyer, getOrder } = await createSale('pdf');
    await createTestPhone().launchApp({ user: buyer, url: '/library' });
    await pressControl('Purchase details');
    await pressControl('Request a refund');
    await fillField('Reason', 'Wrong edition');

    await pressControl('Send request');

    await screen.findByText(/can reply in My Inquiries/);
    expect(await getOrder()).toMatchObject({
      openedAt: null,
      refundRequest: { status: 'open', reason: 'Wrong edition' },
    });
  });

  test('opens the purchase details from the Continue watching card', async () => {
    const { buyer, product } = await createSale('lecture');
    const entitlement = collections.entitlements.doc(getEntitlementId(buyer.userId, product.id));
    await entitlement.update({ progress: { lesson: 12 } });
    await createTestPhone().launchApp({ user: buyer, url: '/library' });
    await screen.findByText('Continue watching');

    await pressControl('Purchase details');

    expect(await screen.findByText('Refund terms')).toBeOnTheScreen();
  });

  test("marks a membership's order as opened by reading a post", async () => {
    const { buyer, product, getOrder } = await createSale('membership');
    await server.savePost(product);
    const url = `/purchases/${getEntitlementId(buyer.userId, product.id)}`;

    await createTestPhone().launchApp({ user: buyer, url });

    await waitFor(async () => expect((await getOrder())?.openedAt).toBeTruthy());
  });
});

test('staff close a request from the list of refund requests', async () => {
  const { buyer, orderId, getOrder } = await createSale('commission');
  const request = { entitlementId: orderId, reason: `No reply about ${orderId}` };
  await server.callAction(context, buyer, 'requestRefund', request);
  await server.moveToRefundRequestsFront(orderId);
  await createTestPhone().launchApp({ user: await server.createStaff(), url: '/refund-requests' });
  await pressControl(request.reason);
  await pressControl('Close without refund');

  await pressControl('Close request');

  await screen.findByText('Request closed without a refund');
  expect(await getOrder()).toMatchObject({ status: 'paid', refundRequest: { status: 'closed' } });
});
