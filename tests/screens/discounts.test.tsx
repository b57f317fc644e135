import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

test("the form's example shows the creator's net for the typed percentage", async () => {
  const seller = await server.createSeller();
  await server.createProduct(seller, { priceKrw: 50_000 });
  await createTestPhone().launchApp({ user: seller, url: '/discounts/new' });

  await fillField('Percent off', '20');

  expect(await screen.findByLabelText('You receive, ₩36,000')).toBeOnTheScreen();
});

test("a new code's screen copies the link that applies it", async () => {
  const seller = await server.createSeller();
  await createTestPhone().launchApp({ user: seller, url: '/discounts' });
  await pressControl('Create a code');
  await fillField('Code', ' spring20 ');
  await fillField('Percent off', '20');
  await pressControl('Create code');

  await pressControl('Copy link');

  const expected = expect.stringContaining(`/${seller.handle}/code/SPRING20`);
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(expected));
});

test('a taken code is refused beside its field', async () => {
  const seller = await server.createSeller();
  await server.saveDiscount(seller);
  await createTestPhone().launchApp({ user: seller, url: '/discounts/new' });
  await fillField('Code', 'spring20');
  await fillField('Percent off', '10');

  await pressControl('Create code');

  expect(await screen.findByText('You already have this code. Choose another.')).toBeOnTheScreen();
});

test('ending a code returns to the list without it', async () => {
  const seller = await server.createSeller();
  await server.saveDiscount(seller);
  await createTestPhone().launchApp({ user: seller, url: '/discounts' });
  await pressControl(/SPRING20/);
  await pressControl(/Stop it for good/);

  await pressControl('End now');

  expect(await screen.findByRole('button', { name: 'Create a code' })).toBeOnTheScreen();
});

test('after an offline restart, a code opens and says that pausing needs a connection', async () => {
  const seller = await server.createSeller();
  const discountId = await server.saveDiscount(seller);
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url: '/discounts' });
  await phone.waitUntilCached('SPRING20');
  phone.setOnline(false);

  await phone.launchApp({ url: `/discounts/${discountId}` });

  expect(await screen.findByRole('button', { name: /Pause/ })).toHaveTextContent(
    /This needs a connection/,
  );
});

test('an order shows its code', async () => {
  const [seller, buyer] = await Promise.all([server.createSeller(), server.createUser()]);
  const { id: productId } = await server.createProduct(seller);
  await server.saveDiscount(seller);
  const request = { buyerId: buyer.userId, productId, discountCode: 'SPRING20' };
  const orderId = await server.purchaseProduct(request);

  await createTestPhone().launchApp({ user: seller, url: `/orders/${orderId}` });

  expect(await screen.findByLabelText('Code SPRING20, −₩4,000')).toBeOnTheScreen();
});
