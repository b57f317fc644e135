import { decodeJwt } from 'jose';
import * as z from 'zod';

import { isPlanProductId, packProductIdSchema, planProductIdSchema } from '@/domain/billing';

import type { Verification } from '../PurchaseVerifier';

const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 } as const;
const AUTO_RENEW_ON = 1;

/** The JWS comes from Apple over TLS and never from a client, so its signature is not checked. */
const jwsSchema = z.string().transform((jws): unknown => decodeJwt(jws));
const unixTimeSchema = z.number().transform((milliseconds) => new Date(milliseconds));

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  appAccountToken: z.string().optional(),
  quantity: z.int().default(1),
  purchaseDate: unixTimeSchema,
  revocationDate: unixTimeSchema.optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

const renewalSchema = z.object({
  autoRenewStatus: z.int(),
  autoRenewProductId: z.string().optional(),
  gracePeriodExpiresDate: unixTimeSchema.optional(),
});

const subscriptionSchema = z.object({
  status: z.enum(STATUS),
  signedTransactionInfo: jwsSchema.pipe(transactionSchema.extend({ expiresDate: unixTimeSchema })),
  signedRenewalInfo: jwsSchema.pipe(renewalSchema),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })),
});
const transactionResponseSchema = z.object({
  signedTransactionInfo: jwsSchema.pipe(transactionSchema),
});

function getCommonFields({ appAccountToken, environment }: Transaction) {
  return {
    accountToken: appAccountToken?.toLowerCase() ?? null,
    // The app finishes an App Store transaction itself.
    isAcknowledged: true,
    isTest: environment !== 'Production',
  };
}

/** Reads a response of Get Transaction Info. */
export function parseAppStorePack(response: unknown, bundleId: string): Verification {
  const transaction = transactionResponseSchema.parse(response).signedTransactionInfo;
  const { transactionId: id } = transaction;
  const productId = packProductIdSchema.safeParse(transaction.productId).data;
  if (transaction.bundleId !== bundleId || !productId) {
    return { kind: 'invalid', reason: `Transaction ${id} is not a pack of ${bundleId}.` };
  }
  const quantity = transaction.revocationDate ? 0 : transaction.quantity;
  return { ...getCommonFields(transaction), kind: 'pack', id, productId, quantity };
}

/** Reads a response of Get All Subscription Statuses, which lists the customer's subscriptions. */
export function parseAppStoreSubscription(response: unknown, bundleId: string): Verification {
  const [latest] = statusResponseSchema
    .parse(response)
    .data.flatMap(({ lastTransactions }) => lastTransactions)
    .map(({ status, signedTransactionInfo, signedRenewalInfo }) => ({
      status,
      ...signedTransactionInfo,
      ...signedRenewalInfo,
    }))
    .filter((item) => item.bundleId === bundleId)
    .sort((first, second) => second.purchaseDate.getTime() - first.purchaseDate.getTime());
  if (!latest || !isPlanProductId(latest.productId)) {
    return { kind: 'invalid', reason: `The customer has no plan of ${bundleId}.` };
  }

  const { status, productId, purchaseDate, expiresDate, revocationDate } = latest;
  const graceEndsAt = status === STATUS.gracePeriod ? latest.gracePeriodExpiresDate : undefined;
  const nextProductId = planProductIdSchema.safeParse(latest.autoRenewProductId).data ?? null;
  return {
    ...getCommonFields(latest),
    kind: 'subscription',
    id: latest.originalTransactionId,
    productId,
    purchasedAt: purchaseDate,
    expiresAt: revocationDate ?? graceEndsAt ?? expiresDate,
    hasEnded: status !== STATUS.active && status !== STATUS.gracePeriod,
    willRenew: latest.autoRenewStatus === AUTO_RENEW_ON,
    pendingProductId: nextProductId === productId ? null : nextProductId,
    hasPaymentIssue: status === STATUS.billingRetry || status === STATUS.gracePeriod,
    replacedId: null,
  };
}
