import { HTTPException } from 'hono/http-exception';

import {
  MONTHS_PER_PERIOD,
  PLAN_OPTIONS,
  type PlanProductId,
  type Receipt,
} from '@/domain/billing';
import { addSeoulMonths } from '@/domain/dates';

import type { Customer, Subscription } from './customers';
import type { SubscriptionEvent } from './protocol';
import { addTransaction, getTransaction } from './transactions';

function getPeriodEnd(productId: PlanProductId, startsAt: Date): Date {
  return addSeoulMonths(startsAt, MONTHS_PER_PERIOD[PLAN_OPTIONS[productId].period]);
}

function isUpgrade(currentId: PlanProductId, nextId: PlanProductId): boolean {
  return PLAN_OPTIONS[currentId].tier === 'basic' && PLAN_OPTIONS[nextId].tier === 'premium';
}

/** A new subscription or an upgrade starts at once. Any other change waits for the renewal. */
export function purchasePlan(
  customer: Customer,
  request: Pick<Subscription, 'productId' | 'accountToken' | 'purchasedAt'>,
): Receipt {
  const { productId, accountToken, purchasedAt } = request;
  const current = customer.subscription;
  if (current && current.expiresAt > purchasedAt && !isUpgrade(current.productId, productId)) {
    current.pendingProductId = productId === current.productId ? null : productId;
    current.willRenew = true;
    getTransaction(customer, current.receipt).isFinished = false;
    return current.receipt;
  }

  customer.subscription = {
    ...request,
    receipt: addTransaction(customer, productId, accountToken),
    pendingProductId: null,
    expiresAt: getPeriodEnd(productId, purchasedAt),
    willRenew: true,
  };
  return customer.subscription.receipt;
}

function renewSubscription(customer: Customer, subscription: Subscription): void {
  subscription.productId = subscription.pendingProductId ?? subscription.productId;
  subscription.pendingProductId = null;
  subscription.expiresAt = getPeriodEnd(subscription.productId, subscription.expiresAt);
  subscription.willRenew = true;
  subscription.receipt = addTransaction(
    customer,
    subscription.productId,
    subscription.accountToken,
  );
}

export function applyDueRenewals(customer: Customer, now: Date): void {
  const { subscription } = customer;
  while (subscription?.willRenew && subscription.expiresAt <= now) {
    renewSubscription(customer, subscription);
  }
}

/** Each event leaves an unfinished transaction, from which the app learns of it. */
export function applySubscriptionEvent(customer: Customer, event: SubscriptionEvent): void {
  const { subscription } = customer;
  if (!subscription) {
    throw new HTTPException(409, { message: `Customer ${customer.id} has no subscription.` });
  }
  if (event === 'renew') {
    renewSubscription(customer, subscription);
    return;
  }

  subscription.willRenew = event === 'resume';
  if (event === 'lapse' || event === 'revoke') subscription.expiresAt = new Date();
  if (event === 'revoke') getTransaction(customer, subscription.receipt).isRefunded = true;
  getTransaction(customer, subscription.receipt).isFinished = false;
}
