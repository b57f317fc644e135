import { fetchOrThrow } from '../fetchOrThrow';
import type { BillingKeyStatus } from './protocol';

/** `declining` makes every charge of `billingKey` fail until it is `active` again. */
export async function setBillingKeyStatus(
  fakesUrl: string,
  billingKey: string,
  status: BillingKeyStatus,
): Promise<void> {
  await fetchOrThrow(`${fakesUrl}/payment/api/billing-keys/${billingKey}/status`, {
    method: 'POST',
    body: JSON.stringify({ status }),
  });
}
