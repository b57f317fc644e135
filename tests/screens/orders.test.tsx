import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

async function createSale() {
  const seller = await server.createSeller();
  const product = await server.createProduct(seller, { title: 'Autumn waltz' });
  const buyer = await server.createUser({ displayName: 'Jiwoo' });
  const orderId = await server.purchaseProduct({ buyerId: buyer.userId, productId: product.id });
  return { seller, buyer, orderId };
}

test('a seller without orders sees the empty state', async () => {
  await createTestPhone().launchApp({ user: await server.createSeller(), url: '/orders' });

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('a filter without a match has its own empty state', async () => {
  const { seller } = await createSale();
  await createTestPhone().launchApp({ user: seller, url: '/orders' });

  await pressControl('Refunded', 'tab');

  expect(await screen.findByText('No orders with this status')).toBeOnTheScreen();
});

test('a list that cannot be read says so instead of looking empty', async () => {
  const { seller } = await createSale();
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url: '/orders' });
  await screen.findByText('Autumn waltz');
  phone.setOnline(false);

  await pressControl('Paid', 'tab');

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
});

test('a list that Firestore knows only in part fails when the connection has no internet', async () => {
  const { seller } = await createSale();
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url: '/sell' });
  await screen.findByText('Autumn waltz');
  phone.setServerReachable(false);

  await pressControl('Orders');

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
});

test('an order opens from the cached list after a restart without a connection', async () => {
  const { seller } = await createSale();
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url: '/orders' });
  await phone.waitUntilCached('commissionKrw');
  phone.setOnline(false);
  await phone.launchApp({ url: '/orders' });

  await pressControl(/Autumn waltz/);

  expect(await screen.findByLabelText('Net, ₩18,000')).toBeOnTheScreen();
});

test('the order detail says that the creator is the seller', async () => {
  const { seller, orderId } = await createSale();

  await createTestPhone().launchApp({ user: seller, url: `/orders/${orderId}` });

  expect(await screen.findByText(/Madang acts only as an intermediary/)).toBeOnTheScreen();
});

test('the order detail of a booking shows its slot', async () => {
  const [seller, buyer] = await Promise.all([server.createSeller(), server.createUser()]);
  const slots = [{ minutes: 50 }];
  const { id: productId } = await server.createProduct(seller, { type: 'booking', slots });
  const { docs } = await server.context.firestore.collection(`products/${productId}/slots`).get();
  const request = { buyerId: buyer.userId, productId, slotId: docs[0]?.id };
  const orderId = await server.purchaseProduct(request);

  await createTestPhone().launchApp({ user: seller, url: `/orders/${orderId}` });

  expect(await screen.findByText(/^(\d\d):00–\1:50, Korea time$/)).toBeOnTheScreen();
});

test('the order detail of a commission shows its brief', async () => {
  const [seller, buyer] = await Promise.all([server.createSeller(), server.createUser()]);
  const { id: productId } = await server.createProduct(seller, { type: 'commission' });
  const request = { buyerId: buyer.userId, productId, answers: { song: 'Moon River' } };
  const orderId = await server.purchaseProduct(request);

  await createTestPhone().launchApp({ user: seller, url: `/orders/${orderId}` });

  expect(await screen.findByText('Which song?')).toBeOnTheScreen();
  expect(screen.getByText('Moon River')).toBeOnTheScreen();
});

test("a link to another seller's order shows no order", async () => {
  const { buyer, orderId } = await createSale();

  await createTestPhone().launchApp({ user: buyer, url: `/orders/${orderId}` });

  expect(await screen.findByText("This account doesn't have access to that.")).toBeOnTheScreen();
});

test('opening Orders clears the badge of a new order', async () => {
  const { seller } = await createSale();
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url: '/sell' });

  await pressControl(/1 new order/);

  // The approval of the product is still unread.
  await waitFor(() => expect(phone.pushService.getBadgeCount()).toBe(1));
});

test('a tap on an order notification opens the order', async () => {
  const { seller, orderId } = await createSale();
  const phone = createTestPhone();
  await phone.launchApp({ user: seller });
  await screen.findByRole('tab', { name: 'Library' });

  act(() => {
    phone.pushService.pressNotification({
      kind: 'order-paid',
      notificationId: orderId,
      recipientId: seller.userId,
      orderId,
    });
  });

  expect(await screen.findByText(orderId)).toBeOnTheScreen();
});
