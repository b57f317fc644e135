import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';

import { createCustomer } from './createCustomer';

jest.mock('firebase-functions/logger');

const context = createTestContext();
let customer: Awaited<ReturnType<typeof createCustomer>>;

beforeEach(async () => {
  customer = await createCustomer(context);
});

describe('a pack', () => {
  test('adds one top-up of its value', async () => {
    await customer.purchaseProduct('ad_credit_10000');

    expect(await customer.listLedgerEntries()).toMatchObject([
      { deltaKrw: 10_000, reason: 'topup' },
    ]);
  });

  test('adds to the balance each time that it is bought', async () => {
    await customer.purchaseProduct('ad_credit_30000');
    await customer.purchaseProduct('ad_credit_30000');

    expect(await customer.getBalanceKrw()).toBe(60_000);
  });

  test('counts once when its receipt is replayed', async () => {
    await customer.recordReceipt(await customer.purchaseProduct('ad_credit_10000'));

    expect(await customer.getBalanceKrw()).toBe(10_000);
  });

  test('counts once when its receipt is sent concurrently', async () => {
    const receipt = await customer.payInStore('ad_credit_10000');

    await Promise.all([customer.recordReceipt(receipt), customer.recordReceipt(receipt)]);

    expect(await customer.getBalanceKrw()).toBe(10_000);
  });

  test('has the value that the store reports, whatever the receipt claims', async () => {
    const receipt = await customer.payInStore('ad_credit_10000');

    await customer.recordReceipt({ ...receipt, productId: 'ad_credit_100000' });

    expect(await customer.getBalanceKrw()).toBe(10_000);
  });

  test('is granted by a retry after an outage', async () => {
    const receipt = await customer.payInStore('ad_credit_10000');
    await customer.store.setOutage('error');
    const failure = { code: 'store-unreachable' };
    await expect(customer.recordReceipt(receipt)).rejects.toMatchObject(failure);
    await customer.store.setOutage('none');

    await customer.recordReceipt(receipt);

    expect(await customer.getBalanceKrw()).toBe(10_000);
  });
});

describe('a refused receipt grants nothing', () => {
  test('with an altered payload', async () => {
    const receipt = await customer.payInStore('ad_credit_10000');
    const [payload = '', signature = ''] = receipt.token.split('.');
    const claims = Buffer.from(payload, 'base64url').toString().replace('_10000', '_100000');
    const token = `${Buffer.from(claims).toString('base64url')}.${signature}`;

    const result = customer.recordReceipt({ ...receipt, token });

    await expect(result).rejects.toMatchObject({ code: 'receipt-invalid' });
    expect(await customer.getBalanceKrw()).toBe(0);
  });

  test('of a refunded pack', async () => {
    const receipt = await customer.payInStore('ad_credit_10000');
    await customer.store.refundPack(receipt);

    const result = customer.recordReceipt(receipt);

    await expect(result).rejects.toMatchObject({ code: 'receipt-invalid' });
    expect(await customer.getBalanceKrw()).toBe(0);
  });

  test('of another account', async () => {
    const otherCustomer = await createCustomer(context);

    const result = customer.recordReceipt(await otherCustomer.payInStore('ad_credit_10000'));

    await expect(result).rejects.toMatchObject({ code: 'receipt-other-account' });
    expect(await customer.getBalanceKrw()).toBe(0);
  });

  test('of a store that is not configured', async () => {
    const receipt = await customer.payInStore('ad_credit_10000');

    const result = customer.recordReceipt({ ...receipt, store: 'google-play' });

    await expect(result).rejects.toMatchObject({ code: 'billing-unavailable' });
    expect(await customer.getBalanceKrw()).toBe(0);
  });
});

test('a purchase in a store that is not configured is refused before the charge', async () => {
  const input = { store: 'google-play', productId: 'ad_credit_10000' } as const;

  const result = callAction(context, customer.user, 'preparePurchase', input);

  await expect(result).rejects.toMatchObject({ code: 'billing-unavailable' });
});

describe('a spend', () => {
  beforeEach(() => customer.purchaseProduct('ad_credit_10000'));

  test('can use the whole balance', async () => {
    await customer.spendCredit(10_000);

    expect(await customer.getBalanceKrw()).toBe(0);
  });

  test('above the balance is refused', async () => {
    await expect(customer.spendCredit(10_001)).rejects.toMatchObject({
      code: 'ad-credit-insufficient',
    });
  });

  test('cannot overdraw the balance together with a concurrent one', async () => {
    await Promise.allSettled([customer.spendCredit(6_000), customer.spendCredit(6_000)]);

    expect(await customer.getBalanceKrw()).toBe(4_000);
  });
});
