import { screen, userEvent } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

async function createSellerWithProduct(creditKrw: number) {
  const user = await server.createSeller();
  const product = await server.createProduct(user, { type: 'commission' });
  await server.addAdCredit(user, creditKrw);
  return { user, product };
}

test('a product is promoted from its menu for the chosen days', async () => {
  const { user } = await createSellerWithProduct(10_000);
  await createTestPhone().launchApp({ user, url: '/products' });

  await pressControl('More actions');
  await pressControl(/^Promote/);
  await userEvent.press(await screen.findByRole('radio', { name: '3 days' }));
  await pressControl('One day more');
  await pressControl('Promote for ₩4,000');
  await pressControl('Start promotion');

  expect(await screen.findByText('4 days left')).toBeOnTheScreen();
});

test('a top-up from the form makes an unaffordable promotion available', async () => {
  const { user, product } = await createSellerWithProduct(2_000);
  await createTestPhone().launchApp({ user, url: `/promotions/new/${product.id}` });
  await screen.findByLabelText('Credit to add, ₩5,000');

  await pressControl('Add credit');
  await pressControl('Buy for ₩10,000');
  await screen.findByLabelText('Balance, ₩12,000');
  await pressControl('Back');

  expect(await screen.findByLabelText('Balance after, ₩5,000')).toBeOnTheScreen();
});

test('a stop returns the amount that its dialog named', async () => {
  const { user, product } = await createSellerWithProduct(7_000);
  await server.startPromotion(product, { dayCount: 7 });
  await createTestPhone().launchApp({ user, url: '/promotions' });

  await pressControl('Stop');
  await screen.findByRole('heading', { name: 'Stop and get ₩6,000 back?' });
  await pressControl('Stop promotion');

  expect(await screen.findByText('₩1,000 spent, ₩6,000 returned')).toBeOnTheScreen();
});

test('offline, the list says that it needs a connection and offers no stop', async () => {
  const { user, product } = await createSellerWithProduct(7_000);
  await server.startPromotion(product);
  const phone = createTestPhone();
  await phone.launchApp({ user, url: '/promotions' });
  await screen.findByLabelText('Views, 0');

  phone.setOnline(false);

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stop' })).toBeDisabled();
});
