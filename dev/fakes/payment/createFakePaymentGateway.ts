import * as z from 'zod';

import type { PaymentGateway, PaymentStatus } from '@/functions/src/adapters/PaymentGateway';

import { fetchOrThrow } from '../fetchOrThrow';
import { paymentStateSchema, SIGNATURE_HEADER, signWebhook } from './protocol';
import { setBillingKeyStatus } from './setBillingKeyStatus';

const webhookSchema = z.object({ checkoutId: z.string() });

export function createFakePaymentGateway(fakesUrl: string): PaymentGateway {
  async function callApi(path: string, body?: object): Promise<PaymentStatus> {
    const response = await fetchOrThrow(
      `${fakesUrl}/payment/api/${path}`,
      body && { method: 'POST', body: JSON.stringify(body) },
    );
    return paymentStateSchema.parse(await response.json()).status;
  }

  return {
    isAvailable: true,
    paymentPageOrigins: [new URL(fakesUrl).origin],
    async createPayment(request) {
      await callApi(`${request.checkoutId}/create`, request);
      return { paymentUrl: `${fakesUrl}/payment/pay/${request.checkoutId}` };
    },
    getPaymentStatus: (checkoutId) => callApi(checkoutId),
    async capturePayment(checkoutId, amountKrw) {
      const status = await callApi(`${checkoutId}/capture`, { amountKrw });
      return status === 'captured' ? 'captured' : 'refused';
    },
    async getBillingKey(checkoutId) {
      return (await fetchOrThrow(`${fakesUrl}/payment/api/${checkoutId}/billing-key`)).text();
    },
    async authorizeWithBillingKey({ billingKey, ...request }) {
      await callApi(`billing-keys/${billingKey}/authorize`, request);
    },
    deleteBillingKey: (billingKey) => setBillingKeyStatus(fakesUrl, billingKey, 'deleted'),
    async voidPayment(checkoutId) {
      await callApi(`${checkoutId}/void`, {});
    },
    async refundPayment(checkoutId) {
      return (await callApi(`${checkoutId}/refund`, {})) === 'refunded' ? 'refunded' : 'refused';
    },
    verifyWebhook(body, headers) {
      const isSigned = headers.get(SIGNATURE_HEADER) === signWebhook(body);
      return Promise.resolve(isSigned ? webhookSchema.parse(JSON.parse(body)).checkoutId : null);
    },
  };
}
