import type { Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/context';

export type Moment = 'before' | 'after';

/** A call of the gateway, or the nth read-write transaction. */
export type Step =
  | 'authorizeWithBillingKey'
  | 'getPaymentStatus'
  | 'capturePayment'
  | 'getBillingKey'
  | 'voidPayment'
  | 'refundPayment'
  | `commit ${number}`;

export function simulateCrash(): Promise<never> {
  return Promise.reject(new Error('Simulated crash.'));
}

/** Returns a copy of `context` that awaits `interrupt` before or after `step`. */
export function interruptStep(
  context: ServerContext,
  moment: Moment,
  step: Step,
  interrupt: () => Promise<unknown>,
): ServerContext {
  async function runStep<Result>(name: string, run: () => Promise<Result>): Promise<Result> {
    if (name === step && moment === 'before') await interrupt();
    const result = await run();
    if (name === step && moment === 'after') await interrupt();
    return result;
  }

  let commitCount = 0;
  const firestore: Firestore = Object.create(context.firestore);
  firestore.runTransaction = (update, options) => {
    const run = () => context.firestore.runTransaction(update, options);
    if (options?.readOnly) return run();
    commitCount += 1;
    return runStep(`commit ${commitCount}`, run);
  };

  const gateway = context.paymentGateway;
  return {
    ...context,
    firestore,
    paymentGateway: {
      ...gateway,
      authorizeWithBillingKey: (request) =>
        runStep('authorizeWithBillingKey', () => gateway.authorizeWithBillingKey(request)),
      getPaymentStatus: (id) => runStep('getPaymentStatus', () => gateway.getPaymentStatus(id)),
      capturePayment: (id, amountKrw) =>
        runStep('capturePayment', () => gateway.capturePayment(id, amountKrw)),
      getBillingKey: (id) => runStep('getBillingKey', () => gateway.getBillingKey(id)),
      voidPayment: (id) => runStep('voidPayment', () => gateway.voidPayment(id)),
      refundPayment: (id) => runStep('refundPayment', () => gateway.refundPayment(id)),
    },
  };
}
