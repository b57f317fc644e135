import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

const MARCH_SALE = { createdAt: '2025-03-15T00:00:00Z' };
const APRIL_SALE = { createdAt: '2025-04-15T00:00:00Z' };

/** March is closed with ₩18,000. April has ended with ₩9,000, and is not closed. */
async function createSettledSeller() {
  const seller = await server.createSeller();
  await server.addSales(seller.userId, [MARCH_SALE, { ...APRIL_SALE, amountKrw: 10_000 }]);
  await server.closePeriods(seller.userId, ['2025-03']);
  return seller;
}

test('a month that has ended but is not closed is listed and pending', async () => {
  await createTestPhone().launchApp({ user: await createSettledSeller(), url: '/settlements' });

  expect(await screen.findByLabelText('Pending, ₩27,000')).toBeOnTheScreen();
  expect(screen.getByText('April 2025')).toBeOnTheScreen();
});

test('a payout moves its amount to the paid balance while the screen is open', async () => {
  const [seller, staff] = await Promise.all([createSettledSeller(), server.createStaff()]);
  await createTestPhone().launchApp({ user: seller, url: '/settlements' });
  await screen.findByLabelText('Paid so far, ₩0');

  const input = await server.createPayoutInput(seller.userId);
  await server.callAction(server.context, staff, 'recordPayout', input);

  expect(await screen.findByLabelText('Paid so far, ₩18,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pending, ₩9,000')).toBeOnTheScreen();
});

test('the balance opens from the cache after an offline restart', async () => {
  const phone = createTestPhone();
  await phone.launchApp({ user: await createSettledSeller(), url: '/settlements' });
  await phone.waitUntilCached('"pendingKrw":27000');
  phone.setOnline(false);

  await phone.launchApp({ url: '/settlements' });

  expect(await screen.findByLabelText('Pending, ₩27,000')).toBeOnTheScreen();
});

test('entries that cannot be read do not look like an empty month', async () => {
  const phone = createTestPhone();
  await phone.launchApp({ user: await createSettledSeller(), url: '/settlements' });
  await screen.findByText('March 2025');
  phone.setOnline(false);

  await pressControl(/March 2025/);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test("a row of an entry of version 0.2.0 shows its order's title and opens the order", async () => {
  const seller = await server.createSeller();
  await server.addReleasedSale(seller.userId, { ...MARCH_SALE, productTitle: 'First snow' });
  await createTestPhone().launchApp({ user: seller, url: '/settlements/2025-03' });

  await pressControl(/First snow/);

  expect(await screen.findByText('Order number')).toBeOnTheScreen();
});

test('the export shares the entries of the chosen month', async () => {
  const seller = await createSettledSeller();
  await server.addReleasedSale(seller.userId, { ...MARCH_SALE, productTitle: '첫눈' });
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url: '/settlements/2025-03' });

  await pressControl('Export CSV');
  await pressControl('Share file');

  await waitFor(() => expect(phone.fileSharer.shareFile).toHaveBeenCalled());
  const { content } = phone.fileSharer.shareFile.mock.calls[0]![0];
  expect(
    Buffer.from(content)
      .toString()
      .match(/첫눈|Autumn waltz/g)
      ?.sort(),
  ).toEqual(['Autumn waltz', '첫눈']);
});

test('staff record a payout after a confirmation', async () => {
  // The list is shared with other tests and ordered by id, in which this seller is the first.
  const sellerId = `000-${Date.now()}`;
  await server.addSales(sellerId, [MARCH_SALE]);
  await server.closePeriods(sellerId, ['2025-03']);
  await server.context.firestore.doc(`sellerDetails/${sellerId}`).set(server.SELLER_DETAILS);
  await createTestPhone().launchApp({ user: await server.createStaff(), url: '/payouts' });

  const [recordButton] = await screen.findAllByRole('button', { name: 'Record payout' });
  await userEvent.press(recordButton!);
  await pressControl('Yes, mark as paid');

  expect(await screen.findByText(`Recorded ₩18,000 for ${sellerId}`)).toBeOnTheScreen();
});
