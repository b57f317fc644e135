import { getOrderEntitlementId, isEntitlementActive, type Order } from '@/domain/order';
import { productTypeSchema } from '@/domain/product';
import { OPEN_CHECKOUT_STATUSES } from '@/functions/src/checkout/Checkout';

import type { Outcome } from './readOutcome';

type Invariant = (outcome: Outcome) => string[];

function listPaidOrders({ orders }: Outcome): Order[] {
  return orders.filter(({ refund }) => refund === null);
}

/** Every charge has one order with its amount and its refund, and every order has one charge. */
const checkCharges: Invariant = ({ charges, orders }) => {
  const chargeTexts = charges.map(
    ({ checkoutId, amountKrw, isRefunded }) =>
      `${checkoutId} (${amountKrw} KRW, refund: ${isRefunded ? 'completed' : 'none'})`,
  );
  const orderTexts = orders.map(
    ({ id, amountKrw, refund }) => `${id} (${amountKrw} KRW, refund: ${refund?.status ?? 'none'})`,
  );
  return [
    ...chargeTexts
      .filter((text) => !orderTexts.includes(text))
      .map((text) => `Charge ${text} has no matching order.`),
    ...orderTexts
      .filter((text) => !chargeTexts.includes(text))
      .map((text) => `Order ${text} has no matching charge.`),
  ];
};

/** Two orders of a product that is bought once have the same entitlement id. */
const checkDoubleCharges: Invariant = (outcome) =>
  listPaidOrders(outcome)
    .map(getOrderEntitlementId)
    .filter((id, index, ids) => ids.indexOf(id) !== index)
    .map((id) => `Entitlement ${id} was charged twice.`);

const checkSlots: Invariant = (outcome) =>
  outcome.slots.flatMap(({ id, capacity, booked }) => {
    const orderCount = listPaidOrders(outcome).filter(({ slotId }) => slotId === id).length;
    if (orderCount <= capacity && orderCount === booked) return [];
    return `Slot ${id} has ${orderCount} paid orders; capacity is ${capacity}, booked is ${booked}.`;
  });

const checkDiscounts: Invariant = ({ discounts, orders }) =>
  discounts.flatMap(({ id, maxUseCount, useCount }) => {
    const orderCount = orders.filter(({ redemption }) => redemption?.discountId === id).length;
    if (orderCount <= maxUseCount! && orderCount === useCount) return [];
    return `Discount ${id} has ${orderCount} orders; maxUseCount is ${maxUseCount!}, useCount is ${useCount}.`;
  });

const checkAccess: Invariant = (outcome) => {
  const paidOrderIds = listPaidOrders(outcome).map(({ id }) => id);
  const entitledOrderIds = outcome.entitlements
    .filter((entitlement) => isEntitlementActive(entitlement, outcome.readAt))
    .map(({ orderId }) => orderId);
  return [
    ...paidOrderIds
      .filter((id) => !entitledOrderIds.includes(id))
      .map((id) => `Paid order ${id} has no active entitlement.`),
    ...entitledOrderIds
      .filter((id) => !paidOrderIds.includes(id))
      .map((id) => `Order ${id} has an active entitlement, but is not paid.`),
  ];
};

const checkBalance: Invariant = ({ charges, ledgerBalanceKrw }) => {
  const gatewayBalanceKrw = charges
    .filter(({ isRefunded }) => !isRefunded)
    .reduce((sum, { amountKrw }) => sum + amountKrw, 0);
  if (gatewayBalanceKrw === ledgerBalanceKrw) return [];
  return [`The gateway holds ${gatewayBalanceKrw} KRW; the ledger has ${ledgerBalanceKrw} KRW.`];
};

const checkOpenCheckouts: Invariant = ({ checkouts }) =>
  checkouts
    .filter(({ status }) => OPEN_CHECKOUT_STATUSES.includes(status))
    .map(({ id, status }) => `Checkout ${id} still has status ${status}.`);

/** A run without sales would satisfy every other invariant. */
const checkProductTypes: Invariant = ({ orders }) =>
  productTypeSchema.options
    .filter((type) => !orders.some(({ productType }) => productType === type))
    .map((type) => `No product of type ${type} was sold.`);

export function listViolations(outcome: Outcome): string[] {
  return [
    checkCharges,
    checkDoubleCharges,
    checkSlots,
    checkDiscounts,
    checkAccess,
    checkBalance,
    checkOpenCheckouts,
    checkProductTypes,
  ].flatMap((checkInvariant) => checkInvariant(outcome));
}
