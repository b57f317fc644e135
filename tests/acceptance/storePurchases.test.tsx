import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestPhone } from '../support/app/createTestPhone';
import { pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

test('check 6: after an upgrade to Premium, only a new order is free of commission', async () => {
  const seller = await server.createSeller({ tier: 'free' });
  const product = await server.createProduct(seller, { priceKrw: 20_000 });
  async function sellProduct() {
    const { userId: buyerId } = await server.createUser();
    return server.purchaseProduct({ buyerId, productId: product.id });
  }
  const earlierOrderId = await sellProduct();
  await createTestPhone().launchApp({ user: seller, url: '/plan' });

  await userEvent.press(await screen.findByRole('radio', { name: 'Premium monthly' }));
  await pressControl('Subscribe for ₩39,000 a month');
  await screen.findByRole('heading', { name: 'Premium' });
  const newOrderId = await sellProduct();

  router.push(`/orders/${newOrderId}`);
  expect(await screen.findByLabelText('Commission (0%), ₩0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net, ₩20,000')).toBeOnTheScreen();
  router.push(`/orders/${earlierOrderId}`);
  expect(await screen.findByLabelText('Commission (10%), −₩2,000')).toBeOnTheScreen();
});

test('check 10: the smallest pack adds one top-up of ₩10,000 to a balance of 0', async () => {
  await createTestPhone().launchApp({ user: await server.createSeller(), url: '/ad-credit' });
  await screen.findByLabelText('Balance, ₩0');

  await pressControl('Buy for ₩10,000');

  expect(await screen.findByLabelText('Balance, ₩10,000')).toBeOnTheScreen();
  expect(await screen.findAllByText('Top-up')).toHaveLength(1);
  expect(screen.getByText('+₩10,000')).toBeOnTheScreen();
});
