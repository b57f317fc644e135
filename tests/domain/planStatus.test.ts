import { type Plan, planSchema } from '@/domain/plan';
import {
  canManagePlan,
  getPlanChange,
  getPlanStatus,
  isBilledByOtherStore,
} from '@/domain/planStatus';

const NOW = new Date('2027-01-15T00:00:00Z');
const YESTERDAY = new Date('2027-01-14T00:00:00Z');
const PURCHASED_AT = new Date('2027-01-01T00:00:00Z');

function createStatus(overrides: Partial<Plan> = {}) {
  const plan = planSchema.parse({
    userId: 'mira',
    tier: 'basic',
    period: 'monthly',
    renewsAt: new Date('2027-02-01T00:00:00Z'),
    source: 'app-store',
    willRenew: true,
    subscription: {
      id: 'subscription-1',
      receipt: { store: 'app-store', productId: 'basic_monthly', token: 'token' },
      purchasedAt: PURCHASED_AT,
      verifiedAt: PURCHASED_AT,
      nextCheckAt: null,
    },
    ...overrides,
  });
  return getPlanStatus(plan, NOW);
}

test.each<[string, Partial<Plan>, string]>([
  ['renewing', {}, 'basic'],
  ['changing', { pendingProductId: 'basic_yearly' }, 'basic'],
  ['ending', { willRenew: false, pendingProductId: 'basic_yearly' }, 'basic'],
  ['payment-issue', { hasPaymentIssue: true }, 'basic'],
  ['verifying', { renewsAt: YESTERDAY }, 'basic'],
  ['lapsed', { renewsAt: YESTERDAY, willRenew: false }, 'free'],
])('a plan is %s with %p', (phase, overrides, tier) => {
  expect(createStatus(overrides)).toMatchObject({ phase, tier });
});

test('an account without a plan document is on Free', () => {
  expect(getPlanStatus(null, NOW)).toMatchObject({ phase: 'free', tier: 'free' });
});

test.each([
  ['current', 'basic_monthly', {}],
  ['upgrade', 'premium_yearly', {}],
  ['switch', 'basic_yearly', {}],
  ['switch', 'basic_monthly', { tier: 'premium' }],
  ['scheduled', 'basic_yearly', { pendingProductId: 'basic_yearly' }],
  ['keep', 'basic_monthly', { pendingProductId: 'basic_yearly' }],
  ['keep', 'basic_monthly', { willRenew: false }],
  ['subscribe', 'basic_monthly', { renewsAt: YESTERDAY, willRenew: false }],
] as const)(
  'the change is %s for %s on Basic monthly with %p',
  (expected, productId, overrides) => {
    expect(getPlanChange(createStatus(overrides), productId)).toBe(expected);
  },
);

test.each([
  ['an active', {}, true],
  ['a lapsed', { renewsAt: YESTERDAY, willRenew: false }, false],
])('%s App Store plan with %p blocks Google Play: %p', (_name, overrides, expected) => {
  expect(isBilledByOtherStore(createStatus(overrides), 'google-play')).toBe(expected);
});

test('a plan that lapsed for a failed payment can still be managed', () => {
  const status = createStatus({ renewsAt: YESTERDAY, willRenew: false, hasPaymentIssue: true });

  expect(canManagePlan(status, 'app-store')).toBe(true);
});
