import { calculateCommission } from '@/domain/commission';
import { getActiveTier, planSchema } from '@/domain/plan';

test.each([
  [20_000, 'free', 0.1, 2_000, 18_000],
  [20_000, 'basic', 0.07, 1_400, 18_600],
  [20_000, 'premium', 0, 0, 20_000],
  [1_005, 'free', 0.1, 101, 904],
  [1_050, 'basic', 0.07, 74, 976],
  [1_004, 'free', 0.1, 100, 904],
] as const)(
  '%p won on the %s plan has rate %p, commission %p and net %p',
  (amountKrw, tier, commissionRate, commissionKrw, netKrw) => {
    expect(calculateCommission(amountKrw, tier)).toEqual({
      amountKrw,
      commissionRate,
      commissionKrw,
      netKrw,
    });
  },
);

const premiumPlan = planSchema.parse({
  userId: 'seller',
  tier: 'premium',
  period: 'monthly',
  renewsAt: new Date('2027-02-01T00:00:00Z'),
  source: 'app-store',
});

test('an account without a plan is on the Free tier', () => {
  expect(getActiveTier(null, new Date('2027-01-10T00:00:00Z'))).toBe('free');
});

test('a paid tier applies until its renewal time', () => {
  expect(getActiveTier(premiumPlan, new Date('2027-01-31T23:59:59Z'))).toBe('premium');
});

test('a lapsed plan returns to the Free tier', () => {
  expect(getActiveTier(premiumPlan, new Date('2027-02-01T00:00:00Z'))).toBe('free');
});
