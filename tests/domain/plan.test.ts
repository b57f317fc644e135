import { calculatePlanSavings } from '@/domain/commission';
import { getActiveTier, planSchema } from '@/domain/plan';

const RELEASED_PLAN = {
  userId: 'seller',
  tier: 'premium',
  period: 'monthly',
  renewsAt: new Date('2027-02-01T00:00:00Z'),
  source: 'app-store',
};

function createPlan({ willRenew = true, verifiedAt = '2027-01-31T00:00:00Z' } = {}) {
  const receipt = { store: 'app-store', productId: 'premium_monthly', token: '1' };
  const purchasedAt = '2027-01-01T00:00:00Z';
  const subscription = { id: '1', receipt, purchasedAt, verifiedAt, nextCheckAt: null };
  return planSchema.parse({ ...RELEASED_PLAN, willRenew, subscription });
}

test('a plan stored by version 0.2.0 parses', () => {
  expect(planSchema.parse(RELEASED_PLAN)).toEqual({
    ...RELEASED_PLAN,
    willRenew: false,
    pendingProductId: null,
    hasPaymentIssue: false,
    subscription: null,
  });
});

test.each([
  ['2027-02-03T23:59:59Z', 'premium'],
  ['2027-02-04T00:00:00Z', 'free'],
])('without an answer about the renewal, the tier at %s is %s', (now, tier) => {
  expect(getActiveTier(createPlan(), new Date(now))).toBe(tier);
});

test('a plan is Free as soon as the store reports no renewal', () => {
  const plan = createPlan({ verifiedAt: '2027-02-01T00:00:00Z' });

  expect(getActiveTier(plan, new Date('2027-02-01T00:00:00Z'))).toBe('free');
});

test('a cancelled plan is Free at the end of its period', () => {
  const plan = createPlan({ willRenew: false });

  expect(getActiveTier(plan, new Date('2027-02-01T00:00:00Z'))).toBe('free');
});

test.each([
  [1_000_000, 'basic_monthly', 9_900, 30_000, 20_100],
  [1_000_000, 'premium_yearly', 390_000, 100_000, 67_500],
  [0, 'basic_yearly', 99_000, 0, -8_250],
] as const)(
  'on sales of %p won, %s at %p won saves %p in commission and %p net',
  (grossKrw, productId, priceKrw, commissionSavingsKrw, netSavingsKrw) => {
    expect(calculatePlanSavings(grossKrw, productId, priceKrw)).toMatchObject({
      commissionSavingsKrw,
      netSavingsKrw,
    });
  },
);
