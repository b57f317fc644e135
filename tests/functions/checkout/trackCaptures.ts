import type { ServerContext } from '@/functions/src/context';

/** Returns a map that receives the amount of each later capture, by checkout id. */
export function trackCaptures({ paymentGateway }: ServerContext): Map<string, number> {
  const capturedAmounts = new Map<string, number>();
  const capturePayment = paymentGateway.capturePayment.bind(paymentGateway);
  paymentGateway.capturePayment = async (checkoutId, amountKrw) => {
    const result = await capturePayment(checkoutId, amountKrw);
    if (result === 'captured') capturedAmounts.set(checkoutId, amountKrw);
    return result;
  };
  return capturedAmounts;
}
