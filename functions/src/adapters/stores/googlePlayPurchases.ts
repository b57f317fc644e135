import * as z from 'zod';

import { isPlanProductId, packProductIdSchema, planProductIdSchema } from '@/domain/billing';
import { timestampSchema } from '@/domain/documents';

import type { Verification } from '../PurchaseVerifier';

const STATE = {
  pending: 'SUBSCRIPTION_STATE_PENDING',
  pendingCanceled: 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
  active: 'SUBSCRIPTION_STATE_ACTIVE',
  canceled: 'SUBSCRIPTION_STATE_CANCELED',
  gracePeriod: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  onHold: 'SUBSCRIPTION_STATE_ON_HOLD',
  paused: 'SUBSCRIPTION_STATE_PAUSED',
  expired: 'SUBSCRIPTION_STATE_EXPIRED',
} as const;

const identifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

const lineItemSchema = z.object({
  productId: z.string(),
  /** Absent from the item that a deferred replacement has yet to start. */
  expiryTime: timestampSchema.optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().default(false) }).optional(),
  deferredItemReplacement: z.object({ productId: z.string() }).optional(),
});
type LineItem = z.infer<typeof lineItemSchema>;

/** SubscriptionPurchaseV2. */
const subscriptionSchema = z.object({
  subscriptionState: z.enum(STATE),
  acknowledgementState: z.string().optional(),
  startTime: timestampSchema.optional(),
  lineItems: z.array(lineItemSchema).default([]),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: identifiersSchema.optional(),
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: identifiersSchema.optional() })
    .optional(),
});

const offerDetailsSchema = z.object({
  quantity: z.int().default(1),
  refundableQuantity: z.int().optional(),
  consumptionState: z.string().optional(),
});

/** ProductPurchaseV2. Unlike the first version, it always names the product that was bought. */
const productSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'CANCELLED', 'PENDING']) }),
  productLineItem: z.array(
    z.object({ productId: z.string(), productOfferDetails: offerDetailsSchema.prefault({}) }),
  ),
  orderId: z.string().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
  testPurchaseContext: z.object({}).optional(),
});

export function parseGooglePlayPack(response: unknown, token: string): Verification {
  const purchase = productSchema.parse(response);
  const { purchaseState } = purchase.purchaseStateContext;
  if (purchaseState === 'PENDING') return { kind: 'pending' };

  const [item] = purchase.productLineItem;
  const productId = packProductIdSchema.safeParse(item?.productId).data;
  if (!item || !productId) return { kind: 'invalid', reason: 'The product is not a pack.' };
  const { quantity, refundableQuantity = quantity, consumptionState } = item.productOfferDetails;
  return {
    kind: 'pack',
    // A purchase with a promo code has no order.
    id: purchase.orderId ?? token,
    productId,
    quantity: purchaseState === 'CANCELLED' ? 0 : refundableQuantity,
    accountToken: purchase.obfuscatedExternalAccountId ?? null,
    isAcknowledged: consumptionState === 'CONSUMPTION_STATE_CONSUMED',
    isTest: purchase.testPurchaseContext !== undefined,
  };
}

/** A deferred replacement has two items, of which the one with the later expiry is owned. */
function findOwnedItem(lineItems: LineItem[]): LineItem | undefined {
  const getExpiryMs = ({ expiryTime }: LineItem) => expiryTime?.getTime() ?? 0;
  return [...lineItems].sort((first, second) => getExpiryMs(second) - getExpiryMs(first))[0];
}

/** Returns the account of a resubscription in the Play Store, which has no identifiers of its own. */
export function findFormerAccountToken(response: unknown): string | undefined {
  return subscriptionSchema.parse(response).outOfAppPurchaseContext
    ?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId;
}

export function parseGooglePlaySubscription(response: unknown, token: string): Verification {
  const purchase = subscriptionSchema.parse(response);
  const { subscriptionState: state, startTime, lineItems } = purchase;
  if (state === STATE.pending) return { kind: 'pending' };

  const item = findOwnedItem(lineItems);
  if (state === STATE.pendingCanceled || !startTime || !item?.expiryTime) {
    return { kind: 'invalid', reason: `The subscription never started. Its state is ${state}.` };
  }
  if (!isPlanProductId(item.productId)) {
    return { kind: 'invalid', reason: `Product ${item.productId} is not a plan.` };
  }

  const accountToken = purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId;
  const nextProductId = item.deferredItemReplacement?.productId;
  return {
    kind: 'subscription',
    id: token,
    productId: item.productId,
    accountToken: accountToken ?? findFormerAccountToken(response) ?? null,
    purchasedAt: startTime,
    expiresAt: item.expiryTime,
    hasEnded: state === STATE.onHold || state === STATE.paused || state === STATE.expired,
    willRenew: lineItems.some(({ autoRenewingPlan }) => autoRenewingPlan?.autoRenewEnabled),
    pendingProductId: planProductIdSchema.safeParse(nextProductId).data ?? null,
    hasPaymentIssue: state === STATE.gracePeriod || state === STATE.onHold,
    replacedId: purchase.linkedPurchaseToken ?? null,
    isAcknowledged: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    isTest: purchase.testPurchase !== undefined,
  };
}
