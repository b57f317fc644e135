import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { server } from '../support/app/nodeBridge';

test('a rejection in the foreground is displayed with the reason', async () => {
  const seller = await server.createSeller();
  const product = await server.createProduct(seller, { title: 'Etudes', status: 'in_review' });
  const phone = createTestPhone();
  await phone.pushService.requestPermission();
  await phone.launchApp({ user: seller });
  await waitFor(async () => {
    expect(
      (await server.collections.users.doc(seller.userId).get()).data()?.pushToken,
    ).toBeTruthy();
  });

  await server.callAction(server.context, await server.createStaff(), 'rejectProduct', {
    productId: product.id,
    revision: product.revision,
    reason: 'Missing file',
  });

  expect(await screen.findByText('Etudes: Missing file')).toBeOnTheScreen();
});

test('a tap on a review notification opens the product', async () => {
  const seller = await server.createSeller();
  const product = await server.createProduct(seller, { title: 'Etudes', status: 'rejected' });
  const phone = createTestPhone();
  await phone.launchApp({ user: seller });
  await screen.findByRole('tab', { name: 'Library' });

  act(() => {
    phone.pushService.pressNotification({
      kind: 'product-rejected',
      notificationId: 'notification',
      recipientId: seller.userId,
      productId: product.id,
    });
  });

  expect(await screen.findByDisplayValue('Etudes')).toBeOnTheScreen();
});

test('the overview counts a review result apart from orders', async () => {
  const seller = await server.createSeller();
  await server.createProduct(seller);

  await createTestPhone().launchApp({ user: seller, url: '/sell' });

  expect(await screen.findByText('1 new result')).toBeOnTheScreen();
  expect(screen.queryByText('1 new order')).not.toBeOnTheScreen();
});

test('a tap on a declined renewal opens the membership', async () => {
  const [seller, buyer] = await Promise.all([server.createSeller(), server.createUser()]);
  const product = await server.createProduct(seller, { type: 'membership' });
  await server.purchaseProduct({ buyerId: buyer.userId, productId: product.id });
  const phone = createTestPhone();
  await phone.launchApp({ user: buyer });
  await screen.findByRole('tab', { name: 'Library' });

  act(() => {
    phone.pushService.pressNotification({
      kind: 'renewal-failed',
      notificationId: 'notification',
      recipientId: buyer.userId,
      entitlementId: `${buyer.userId}_${product.id}`,
    });
  });

  expect(await screen.findByRole('button', { name: 'Cancel membership' })).toBeOnTheScreen();
});
