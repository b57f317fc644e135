import type { PaymentGateway } from './PaymentGateway';

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('No PaymentGateway is connected. See docs/checkout.md.'));
}

/** The release adapter until the operator connects a gateway. It accepts no payment. */
export const unavailablePaymentGateway: PaymentGateway = {
  isAvailable: false,
  paymentPageOrigins: [],
  createPayment: rejectCall,
  getPaymentStatus: rejectCall,
  capturePayment: rejectCall,
  getBillingKey: rejectCall,
  authorizeWithBillingKey: rejectCall,
  deleteBillingKey: rejectCall,
  voidPayment: rejectCall,
  refundPayment: rejectCall,
  verifyWebhook: () => Promise.resolve(null),
};
