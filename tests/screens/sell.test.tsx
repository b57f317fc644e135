import { screen, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { server } from '../support/app/nodeBridge';

test('the Products tile follows a review while the screen is open', async () => {
  const seller = await server.createSeller();
  const { id: productId, revision } = await server.createProduct(seller, { status: 'in_review' });
  await createTestPhone().launchApp({ user: seller, url: '/sell' });
  await screen.findByText('0 approved · 1 in review');

  await server.callAction(server.context, await server.createStaff(), 'approveProduct', {
    productId,
    revision,
  });

  expect(await screen.findByText('1 approved · 0 in review')).toBeOnTheScreen();
});

test('a creator with a product on sale is asked for alerts on a new phone', async () => {
  const seller = await server.createSeller();
  await server.createProduct(seller);
  const phone = createTestPhone();

  await phone.launchApp({ user: seller, url: '/sell' });

  await waitFor(async () => expect(await phone.pushService.getToken()).not.toBeNull());
});

test("the header shows the commission of the seller's plan", async () => {
  await createTestPhone().launchApp({
    user: await server.createSeller({ tier: 'basic' }),
    url: '/sell',
  });

  expect(await screen.findByText('Basic plan · 7% commission')).toBeOnTheScreen();
});
