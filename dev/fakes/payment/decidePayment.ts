import { fetchOrThrow } from '../fetchOrThrow';
import type { Decision } from './protocol';

/** Makes the buyer's choice on the hosted page at `paymentUrl`, with no browser and no webhook. */
export async function decidePayment(paymentUrl: string, decision: Decision): Promise<void> {
  await fetchOrThrow(`${paymentUrl}/decision`, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `decision=${decision}`,
  });
}
