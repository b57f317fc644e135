import type { Decision } from './protocol';

/** Makes the buyer's choice on the hosted page at `paymentUrl`, with no browser and no webhook. */
export async function decidePayment(paymentUrl: string, decision: Decision): Promise<void> {
  const response = await fetch(`${paymentUrl}/decision`, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `decision=${decision}`,
  });
  if (!response.ok) throw new Error(`Decision for ${paymentUrl} returned ${response.status}.`);
}
