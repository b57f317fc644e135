import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { BillingProductId } from '@/domain/billing';
import { createUnavailableBillingService } from '@/services/billing/createUnavailableBillingService';

import { createTestPhone, type TestPhone } from '../support/app/createTestPhone';
import { pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import type { TestUser } from '../support/server/userFactories';

/** Leaves the transaction unfinished, as an app that is killed after the charge does. */
async function chargeStoreAccount(phone: TestPhone, user: TestUser, productId: BillingProductId) {
  const { service, storeClient } = phone.billing;
  const { accountToken } = await server.callAction(server.context, user, 'preparePurchase', {
    store: service.store,
    productId,
  });
  return storeClient.purchaseProduct({ productId, accountToken });
}

async function launchAsSeller(url: string) {
  const phone = createTestPhone();
  await phone.launchApp({ user: await server.createSeller(), url });
  return phone;
}

async function launchAsPremiumSubscriber() {
  const phone = createTestPhone();
  const seller = await server.createSeller();
  await chargeStoreAccount(phone, seller, 'premium_monthly');
  await phone.launchApp({ user: seller, url: '/plan' });
  await screen.findByRole('heading', { name: 'Premium' });
  return phone;
}

test('each option shows what it would have saved or cost on the recent sales', async () => {
  const seller = await server.createSeller();
  const product = await server.createProduct(seller, { priceKrw: 350_000 });
  const buyer = await server.createUser();
  await server.purchaseProduct({ buyerId: buyer.userId, productId: product.id });

  await createTestPhone().launchApp({ user: seller, url: '/plan' });

  const savingsLines = await screen.findAllByText(/^Would have/);
  expect(savingsLines.map((line) => line.props.children)).toEqual([
    'Would have saved ₩600',
    'Would have saved ₩2,250',
    'Would have cost ₩4,000 more',
    'Would have saved ₩2,500',
  ]);
});

test('a downgrade keeps the current plan until the renewal', async () => {
  await launchAsPremiumSubscriber();

  await userEvent.press(await screen.findByRole('radio', { name: 'Basic monthly' }));
  await pressControl('Switch for ₩9,900 a month');

  expect(await screen.findByText(/^Changes to Basic monthly on /)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Premium' })).toBeOnTheScreen();
});

test('a subscription that lapses in the store returns the plan to Free', async () => {
  const phone = await launchAsPremiumSubscriber();
  phone.billing.sheet.askSubscriptionEvent.mockResolvedValue('lapse');

  await pressControl('Manage subscription');

  expect(await screen.findByText(/^Premium ended /)).toBeOnTheScreen();
  expect(screen.getByText('10% commission')).toBeOnTheScreen();
});

test('Restore purchases brings back a subscription that the server does not have', async () => {
  const phone = createTestPhone();
  const seller = await server.createSeller();
  const receipt = await chargeStoreAccount(phone, seller, 'basic_yearly');
  await phone.billing.storeClient.finishTransaction(receipt);
  await phone.launchApp({ user: seller, url: '/plan' });

  await pressControl('Restore purchases');

  expect(await screen.findByRole('heading', { name: 'Basic' })).toBeOnTheScreen();
});

test.each([
  ['cancel', 'Purchase cancelled. Nothing has changed.'],
  ['fail', /^The store declined the payment\..* Nothing has changed\.$/],
] as const)('the store’s answer %p changes nothing and says so', async (decision, expected) => {
  const phone = await launchAsSeller('/ad-credit');
  phone.billing.sheet.askPurchaseDecision.mockResolvedValue(decision);

  await pressControl('Buy for ₩10,000');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance, ₩0')).toBeOnTheScreen();
});

test('a purchase that the app died during is recorded at launch, on any screen', async () => {
  const phone = createTestPhone();
  const seller = await server.createSeller();
  await chargeStoreAccount(phone, seller, 'ad_credit_30000');

  await phone.launchApp({ user: seller, url: '/library' });

  expect(await screen.findByText('₩30,000 of ad credit added.')).toBeOnTheScreen();
});

test('a purchase that lost the connection after the charge is recorded on reconnection', async () => {
  const phone = await launchAsSeller('/ad-credit');
  const purchase = phone.billing.service.purchase.bind(phone.billing.service);
  jest.spyOn(phone.billing.service, 'purchase').mockImplementation(async (...request) => {
    const result = await purchase(...request);
    phone.setOnline(false);
    return result;
  });
  await pressControl('Buy for ₩10,000');
  await screen.findByText(/hasn’t confirmed yet/);

  phone.setOnline(true);

  expect(await screen.findByLabelText('Balance, ₩10,000')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(/hasn’t confirmed yet/)).toBeNull());
});

test('without a connection, Plan says that it needs one and sells nothing', async () => {
  const phone = await launchAsSeller('/plan');
  const button = await screen.findByRole('button', { name: /^Subscribe/ });

  phone.setOnline(false);

  expect(await screen.findByText(/^Plan needs a connection/)).toBeOnTheScreen();
  expect(button).toBeDisabled();
});

test('with the release adapter, Ad Credit says that the store is unavailable', async () => {
  const services = { billingService: createUnavailableBillingService('app-store') };
  const user = await server.createSeller();

  await createTestPhone().launchApp({ user, url: '/ad-credit', services });

  expect(await screen.findByText('The store is unavailable')).toBeOnTheScreen();
});
