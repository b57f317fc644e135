import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { launchEditor } from '../support/app/launchEditor';
import { server } from '../support/app/nodeBridge';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

/** The seller has one sale today, of ₩18,000 net. */
async function createSellerWithSale() {
  const seller = await server.createSeller();
  await server.addSales(seller.userId, [{ createdAt: new Date().toISOString() }]);
  return seller;
}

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

test('net sales follow a new order while the screen is open', async () => {
  const seller = await createSellerWithSale();
  await createTestPhone().launchApp({ user: seller, url: '/sell' });
  await screen.findByText('₩18,000 · 1 order');

  await server.addSales(seller.userId, [{ createdAt: new Date().toISOString() }]);

  expect(await screen.findByText('₩36,000 · 2 orders')).toBeOnTheScreen();
});

test('net sales open from the cache after a restart without a connection', async () => {
  const phone = createTestPhone();
  await phone.launchApp({ user: await createSellerWithSale(), url: '/sell' });
  await phone.waitUntilCached('previousTotals');
  phone.setOnline(false);

  await phone.launchApp({ url: '/sell' });

  expect(await screen.findByText('₩18,000 · 1 order')).toBeOnTheScreen();
});

test('a failed read of net sales offers Retry and shows no amount', async () => {
  const phone = createTestPhone();
  await phone.launchApp({ user: await createSellerWithSale(), url: '/library' });
  await screen.findByRole('button', { name: 'Sell your own work' });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('No network.'));

  await pressControl('Sell', 'tab');

  await screen.findByRole('button', { name: 'Retry' }).finally(() => fetchSpy.mockRestore());
  expect(screen.queryByText('₩0')).not.toBeOnTheScreen();
});

test('copying the address completes the share step of the checklist', async () => {
  const seller = await server.createSeller();
  await server.addBlocks(seller.userId, [{ label: 'Shop' }]);
  await server.createProduct(seller, { status: 'draft' });
  await createTestPhone().launchApp({ user: seller, url: '/sell' });
  await screen.findByText('2 of 4 done');
  await pressControl('Share your page');

  await pressControl('Copy');

  expect(await screen.findByText('3 of 4 done', { includeHiddenElements: true })).toBeTruthy();
});

test('a screen reader steps through the days of a chart', async () => {
  await createTestPhone().launchApp({ user: await createSellerWithSale(), url: '/insights' });
  const chart = await screen.findByRole('slider', { name: 'Net sales by day' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  await waitFor(() => expect(chart).toHaveAccessibilityValue({ text: /^\d+ \w+, ₩0 · 0 orders$/ }));
});

test("the editor keeps a block's taps without a re-render while another is edited", async () => {
  const seller = await server.createSeller();
  await server.addBlocks(seller.userId, [{ label: 'Shop' }, { label: 'Blog' }]);
  const [shopBlock] = await server.listBlocks(seller.userId);
  await server.addTraffic(seller.userId, { tapsByBlock: { [shopBlock!.id]: 1_204 } });
  await launchEditor(seller);
  await screen.findByText('1,204 taps');
  await pressControl('Blog');
  const propsBefore = screen.getByText('1,204 taps').props;

  await fillField('Label', 'Blogs');

  expect(screen.getByText('1,204 taps').props).toBe(propsBefore);
});
