import { reconcileCheckouts } from '@/functions/src/checkout/reconcileCheckouts';
import { renewMemberships } from '@/functions/src/memberships/renewMemberships';
import { reconcileRefunds } from '@/functions/src/orders/reconcileRefunds';
import { closeSettlements } from '@/functions/src/settlements/closeSettlements';

/** The scheduled jobs that move or record money. */
export const ACCOUNTING_JOBS = [
  reconcileCheckouts,
  reconcileRefunds,
  renewMemberships,
  closeSettlements,
];
