import { randomUUID } from 'node:crypto';

import type { PaymentGateway } from '@/functions/src/adapters/PaymentGateway';

export interface BillingKeySubject {
  gateway: PaymentGateway;
  /** Makes the payment method of `billingKey` decline every charge. */
  declineBillingKey: (billingKey: string) => Promise<void>;
}

/** The part of the `PaymentGateway` contract that renewals rely on. */
export function testBillingKeyContract(
  getSubject: () => BillingKeySubject,
  createBillingKey: () => Promise<string>,
): void {
  let gateway: PaymentGateway;
  let billingKey: string;
  let checkoutId: string;

  beforeEach(async () => {
    gateway = getSubject().gateway;
    billingKey = await createBillingKey();
    checkoutId = randomUUID();
  });

  async function authorizePayment() {
    const request = { checkoutId, billingKey, amountKrw: 9_900, productTitle: 'Practice Club' };
    await gateway.authorizeWithBillingKey(request);
    return gateway.getPaymentStatus(checkoutId);
  }

  test('each recurring payment has its own billing key', async () => {
    expect(await createBillingKey()).not.toBe(billingKey);
  });

  test('a billing key authorizes without charging', async () => {
    expect(await authorizePayment()).toBe('authorized');
  });

  test.each([
    [9_900, 'captured'],
    [20_000, 'refused'],
  ])('of 9900 won authorized by key, a capture of %d is %s', async (amountKrw, expectedResult) => {
    await authorizePayment();

    expect(await gateway.capturePayment(checkoutId, amountKrw)).toBe(expectedResult);
  });

  test('a repeated authorization keeps the capture', async () => {
    await authorizePayment();
    await gateway.capturePayment(checkoutId, 9_900);

    expect(await authorizePayment()).toBe('captured');
  });

  test('a voided payment cannot be authorized by key', async () => {
    await gateway.voidPayment(checkoutId);

    expect(await authorizePayment()).toBe('voided');
  });

  test('a failing payment method is declined', async () => {
    await getSubject().declineBillingKey(billingKey);

    expect(await authorizePayment()).toBe('declined');
  });

  test('a deleted billing key is declined', async () => {
    await gateway.deleteBillingKey(billingKey);

    expect(await authorizePayment()).toBe('declined');
  });

  test('a repeated deletion resolves', async () => {
    await gateway.deleteBillingKey(billingKey);

    await expect(gateway.deleteBillingKey(billingKey)).resolves.toBeUndefined();
  });
}
