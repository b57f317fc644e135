import { randomUUID } from 'node:crypto';

import type { PaymentGateway } from '@/functions/src/adapters/PaymentGateway';

import { type BillingKeySubject, testBillingKeyContract } from './billingKeyContract';
import { testRefundContract } from './refundContract';

type Decision = 'approve' | 'decline' | 'cancel';

interface GatewayUnderTest extends BillingKeySubject {
  /** Acts as the buyer on the hosted page. */
  decidePayment: (paymentUrl: string, decision: Decision) => Promise<void>;
  /** Approves the payment and returns the webhook request that the gateway then sends. */
  receiveWebhook: (paymentUrl: string) => Promise<{ body: string; headers: Headers }>;
  webhookUrl: string;
}

/** The behaviour that checkout relies on. Run it against every `PaymentGateway` adapter. */
export function testPaymentGatewayContract(getSubject: () => GatewayUnderTest): void {
  let subject: GatewayUnderTest;
  let gateway: PaymentGateway;

  beforeEach(() => {
    subject = getSubject();
    gateway = subject.gateway;
  });

  async function createPayment(
    decision?: Decision,
    { checkoutId = randomUUID(), isRecurring = false } = {},
  ) {
    const { paymentUrl } = await gateway.createPayment({
      checkoutId,
      amountKrw: 20_000,
      productTitle: 'Spring Etudes',
      isRecurring,
      language: 'en',
      returnUrl: 'https://madang.example/return',
      webhookUrl: subject.webhookUrl,
    });
    if (decision) await subject.decidePayment(paymentUrl, decision);
    return { checkoutId, paymentUrl };
  }

  describe('a billing key', () => {
    testBillingKeyContract(getSubject, async () => {
      const { checkoutId } = await createPayment('approve', { isRecurring: true });
      await gateway.capturePayment(checkoutId, 20_000);
      return gateway.getBillingKey(checkoutId);
    });
  });

  test('the hosted page is on a declared origin', async () => {
    const { paymentUrl } = await createPayment();

    expect(gateway.paymentPageOrigins).toContain(new URL(paymentUrl).origin);
  });

  test.each([
    [undefined, 'pending'],
    ['approve', 'authorized'],
    ['decline', 'declined'],
    ['cancel', 'cancelled'],
  ] as const)('the decision %s leaves the payment %s', async (decision, expectedStatus) => {
    const { checkoutId } = await createPayment(decision);

    expect(await gateway.getPaymentStatus(checkoutId)).toBe(expectedStatus);
  });

  test('an unknown payment is pending', async () => {
    expect(await gateway.getPaymentStatus(randomUUID())).toBe('pending');
  });

  test('a repeated creation keeps the authorization', async () => {
    const { checkoutId } = await createPayment('approve');

    await createPayment(undefined, { checkoutId });

    expect(await gateway.getPaymentStatus(checkoutId)).toBe('authorized');
  });

  test('a repeated capture succeeds', async () => {
    const { checkoutId } = await createPayment('approve');
    await gateway.capturePayment(checkoutId, 20_000);

    expect(await gateway.capturePayment(checkoutId, 20_000)).toBe('captured');
  });

  test.each([
    ['before authorization', undefined, 20_000],
    ['after a decline', 'decline', 20_000],
    ['after a cancellation', 'cancel', 20_000],
    ['for another amount', 'approve', 25_000],
  ] as const)('a capture %s is refused', async (_name, decision, amountKrw) => {
    const { checkoutId } = await createPayment(decision);

    expect(await gateway.capturePayment(checkoutId, amountKrw)).toBe('refused');
  });

  test('a capture after a void is refused', async () => {
    const { checkoutId } = await createPayment('approve');
    await gateway.voidPayment(checkoutId);

    expect(await gateway.capturePayment(checkoutId, 20_000)).toBe('refused');
  });

  test('a voided payment cannot be authorized later', async () => {
    const { checkoutId, paymentUrl } = await createPayment();
    await gateway.voidPayment(checkoutId);

    await subject.decidePayment(paymentUrl, 'approve');

    expect(await gateway.getPaymentStatus(checkoutId)).toBe('voided');
  });

  test('a void of an unknown payment resolves', async () => {
    await expect(gateway.voidPayment(randomUUID())).resolves.toBeUndefined();
  });

  test.each(['decline', 'cancel'] as const)(
    'a void after the decision %s resolves',
    async (decision) => {
      const { checkoutId } = await createPayment(decision);

      await expect(gateway.voidPayment(checkoutId)).resolves.toBeUndefined();
    },
  );

  test('a captured recurring payment has the same billing key on every call', async () => {
    const { checkoutId } = await createPayment('approve', { isRecurring: true });
    await gateway.capturePayment(checkoutId, 20_000);

    const billingKey = await gateway.getBillingKey(checkoutId);

    expect(billingKey).not.toBe('');
    expect(await gateway.getBillingKey(checkoutId)).toBe(billingKey);
  });

  test('a payment that is not recurring has no billing key', async () => {
    const { checkoutId } = await createPayment('approve');
    await gateway.capturePayment(checkoutId, 20_000);

    await expect(gateway.getBillingKey(checkoutId)).rejects.toThrow();
  });

  test('a voided recurring payment has no billing key', async () => {
    const { checkoutId } = await createPayment('approve', { isRecurring: true });
    await gateway.voidPayment(checkoutId);

    await expect(gateway.getBillingKey(checkoutId)).rejects.toThrow();
  });

  test('a void of a captured payment rejects', async () => {
    const { checkoutId } = await createPayment('approve');
    await gateway.capturePayment(checkoutId, 20_000);

    await expect(gateway.voidPayment(checkoutId)).rejects.toThrow();
  });

  describe('a refund', () => {
    testRefundContract(getSubject, async (decision) => (await createPayment(decision)).checkoutId);
  });

  test('a webhook names its checkout', async () => {
    const { checkoutId, paymentUrl } = await createPayment();

    const { body, headers } = await subject.receiveWebhook(paymentUrl);

    expect(await gateway.verifyWebhook(body, headers)).toBe(checkoutId);
  });

  test('a webhook with an altered body is refused', async () => {
    const { checkoutId, paymentUrl } = await createPayment();
    const { body, headers } = await subject.receiveWebhook(paymentUrl);

    const alteredBody = body.replace(checkoutId, randomUUID());

    expect(await gateway.verifyWebhook(alteredBody, headers)).toBeNull();
  });
}
