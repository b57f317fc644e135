import fc from 'fast-check';

import { planProductIdSchema } from '@/domain/billing';

/** An index selects modulo the length of its list. */
const index = fc.nat(999);

function createCrash<Step extends string>(...steps: Step[]) {
  const crash = fc.record({
    moment: fc.constantFrom('before', 'after'),
    step: fc.constantFrom(...steps),
  });
  return fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, crash);
}

const sale = fc.record({
  kind: fc.constant('sale'),
  buyerIndex: index,
  productIndex: index,
  discountCode: fc.constantFrom(undefined, 'PERCENT', 'AMOUNT'),
  crash: createCrash('commit 1', 'capturePayment', 'commit 2'),
});

const refund = fc.record({
  kind: fc.constant('refund'),
  orderIndex: index,
  crash: createCrash('commit 1', 'refundPayment', 'commit 2'),
});

const renewal = fc.record({
  kind: fc.constant('renewal'),
  crash: createCrash('authorizeWithBillingKey', 'capturePayment'),
});

const planChange = fc.record({
  kind: fc.constant('plan-change'),
  sellerIndex: index,
  productId: fc.constantFrom(...planProductIdSchema.options),
});

/** The clock moves to `offsetMinutes` after the next midnight that starts a month in Seoul. */
const monthEnd = fc.record({
  kind: fc.constant('month-end'),
  offsetMinutes: fc.constantFrom(-1, 0, 59, 60, 24 * 60),
});

const jobs = fc.record({ kind: fc.constant('jobs'), runCount: fc.constantFrom(1, 2) });

const payout = fc.record({ kind: fc.constant('payout') });

export const operationArbitrary = fc.oneof(
  { arbitrary: sale, weight: 6 },
  { arbitrary: refund, weight: 3 },
  { arbitrary: jobs, weight: 3 },
  { arbitrary: monthEnd, weight: 2 },
  { arbitrary: renewal, weight: 2 },
  { arbitrary: payout, weight: 2 },
  planChange,
);

export type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
