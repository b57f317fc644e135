import { type BillingProductId, isPlanProductId, type Receipt } from '@/domain/billing';

import type { BillingService } from '../BillingService';
import type { DispatchAction } from '../DispatchAction';
import type { ReceiptRecorder, RecordStatus } from './ReceiptRecorder';

export type BillingRequest =
  { kind: 'purchase'; productId: BillingProductId } | { kind: 'restore' | 'manage' };

export type BillingOutcome =
  RecordStatus | 'cancelled' | 'delayed' | 'restored' | 'nothing-to-restore' | 'synchronized';

interface RequestContext {
  billingService: BillingService;
  dispatchAction: DispatchAction;
  recorder: ReceiptRecorder;
}

function recordReceipts({ recorder }: RequestContext, receipts: Receipt[]) {
  return Promise.all(receipts.map((receipt) => recorder.recordReceipt(receipt)));
}

async function purchaseProduct(
  context: RequestContext,
  productId: BillingProductId,
): Promise<BillingOutcome> {
  const { billingService, dispatchAction, recorder } = context;
  // A store account has one subscription. If another Madang account owns it, a purchase would
  // change that account's plan, so the server's refusal must come before the charge.
  if (isPlanProductId(productId)) {
    await recordReceipts(context, await billingService.listActiveReceipts());
  }
  const { store } = billingService;
  const { accountToken } = await dispatchAction('preparePurchase', { store, productId });

  const result = await billingService.purchase(productId, accountToken);
  if (result.status !== 'purchased') return result.status;
  return recorder.recordOrDelayReceipt(result.receipt);
}

async function restorePurchases(context: RequestContext): Promise<BillingOutcome> {
  const activeReceipts = await context.billingService.restore();
  const replayedReceipts = await context.recorder.replayReceipts();
  const statuses = await recordReceipts(context, activeReceipts);
  const isRestored = replayedReceipts.length > 0 || statuses.includes('granted');
  return isRestored ? 'restored' : 'nothing-to-restore';
}

/** The stores send the device no transaction for a cancellation, so the server asks them. */
async function manageSubscription(context: RequestContext): Promise<BillingOutcome> {
  await context.billingService.manageSubscription();
  await context.dispatchAction('syncPlan', {});
  return 'synchronized';
}

export function runBillingRequest(context: RequestContext, request: BillingRequest) {
  switch (request.kind) {
    case 'purchase':
      return purchaseProduct(context, request.productId);
    case 'restore':
      return restorePurchases(context);
    case 'manage':
      return manageSubscription(context);
  }
}
