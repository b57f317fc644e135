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
  await server.callAction(server.context, staff, 'completeTransfer', { payoutId: input.payoutId });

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

describe('staff', () => {
  let sellerId: string;

  // The list is shared with other tests and ordered by id, in which this seller is the first.
  beforeEach(async () => {
    sellerId = `000-${Date.now()}`;
    const payoutAccount = { ...server.SELLER_DETAILS.payoutAccount, accountNumber: '110987654321' };
    await server.addSales(sellerId, [MARCH_SALE]);
    await server.closePeriods(sellerId, ['2025-03']);
    await server.context.firestore
      .doc(`sellerDetails/${sellerId}`)
      .set({ ...server.SELLER_DETAILS, payoutAccount });
  });

  // A pending transfer would stay at the top of the list in later runs.
  afterEach(async () => {
    const payouts = server.context.firestore.collection('payouts');
    const { docs } = await payouts.where('sellerId', '==', sellerId).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  });

  test('see the bank account once they have recorded the payout', async () => {
    await createTestPhone().launchApp({ user: await server.createStaff(), url: '/payouts' });

    const [recordButton] = await screen.findAllByRole('button', { name: 'Record payout' });
    await userEvent.press(recordButton!);
    await pressControl('Record and show account');

    expect(await screen.findByText('110987654321')).toBeOnTheScreen();
  });

  test('no longer see the bank account of a completed transfer', async () => {
    const staff = await server.createStaff();
    const input = await server.createPayoutInput(sellerId);
    await server.callAction(server.context, staff, 'recordPayout', input);
    await createTestPhone().launchApp({ user: staff, url: '/payouts' });

    await pressControl(/Mark transferred/);
    await pressControl('Yes, I sent it');

    await screen.findByText(`Transferred ₩18,000 to ${sellerId}`);
    expect(screen.queryByText('110987654321')).not.toBeOnTheScreen();
  });
});
