import { screen, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

/** Launches the app as a Free-plan seller who allows alerts, and sells a product at ₩20,000. */
async function sellProduct() {
  const seller = await server.createSeller({ tier: 'free' });
  const product = await server.createProduct(seller, { title: 'Autumn waltz', priceKrw: 20_000 });
  const buyer = await server.createUser({ displayName: 'Jiwoo' });
  const phone = createTestPhone();
  await phone.pushService.requestPermission();
  await phone.launchApp({ user: seller, url: '/orders' });
  await waitFor(async () => {
    const profile = await server.collections.users.doc(seller.userId).get();
    expect(profile.get('pushToken')).toBeTruthy();
  });

  await server.purchaseProduct({ buyerId: buyer.userId, productId: product.id });
}

test('check 5: a Free-plan order of ₩20,000 shows commission ₩2,000 and net ₩18,000', async () => {
  await sellProduct();

  await pressControl('Autumn waltz');

  expect(await screen.findByLabelText('Commission (10%), −₩2,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net, ₩18,000')).toBeOnTheScreen();
});

test('check 5: the seller gets an order notification', async () => {
  await sellProduct();

  expect(await screen.findByText(/Jiwoo bought Autumn waltz/)).toBeOnTheScreen();
});
