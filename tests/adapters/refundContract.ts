import type { PaymentGateway } from '@/functions/src/adapters/PaymentGateway';

/** `createPayment` makes a payment of ₩20,000 with the buyer's decision, and returns its id. */
export function testRefundContract(
  getSubject: () => { gateway: PaymentGateway },
  createPayment: (decision: 'approve' | 'decline') => Promise<string>,
): void {
  async function createRefundedPayment() {
    const { gateway } = getSubject();
    const checkoutId = await createPayment('approve');
    await gateway.capturePayment(checkoutId, 20_000);
    return { gateway, checkoutId, result: await gateway.refundPayment(checkoutId) };
  }

  test('leaves a captured payment refunded', async () => {
    const { gateway, checkoutId, result } = await createRefundedPayment();

    expect([result, await gateway.getPaymentStatus(checkoutId)]).toEqual(['refunded', 'refunded']);
  });

  test('has the same result when it is repeated', async () => {
    const { gateway, checkoutId } = await createRefundedPayment();

    expect(await gateway.refundPayment(checkoutId)).toBe('refunded');
  });

  test('is not undone by a late capture', async () => {
    const { gateway, checkoutId } = await createRefundedPayment();

    await gateway.capturePayment(checkoutId, 20_000);

    expect(await gateway.getPaymentStatus(checkoutId)).toBe('refunded');
  });

  test('of a declined payment is refused', async () => {
    const checkoutId = await createPayment('decline');

    expect(await getSubject().gateway.refundPayment(checkoutId)).toBe('refused');
  });
}
