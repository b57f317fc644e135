import {
  calculateSwitchSavingsKrw,
  getPlanAdvice,
  getUnrefundedSalesKrw,
} from '@/domain/planComparison';

const OPTIONS = [
  { productId: 'basic_monthly', priceKrw: 9_900 } as const,
  { productId: 'basic_yearly', priceKrw: 99_000 } as const,
  { productId: 'premium_monthly', priceKrw: 39_000 } as const,
  { productId: 'premium_yearly', priceKrw: 390_000 } as const,
];

test.each([
  [0, 'no-sales', 'basic_monthly', 330_000],
  [100_000, 'below-break-even', 'basic_monthly', 330_000],
  [400_000, 'saves', 'basic_monthly', 2_100],
  [1_381_000, 'saves', 'premium_monthly', 99_100],
])('on Free with sales of %p, the advice is %s', (salesKrw, kind, productId, amountKrw) => {
  expect(getPlanAdvice(OPTIONS, salesKrw, null)).toMatchObject({ kind, productId, amountKrw });
});

test.each([
  [0, 'no-sales', 325_000],
  [100_000, 'costs', 22_500],
  [1_000_000, 'saves', 67_500],
])('on Premium yearly with sales of %p, the advice is %s', (salesKrw, kind, amountKrw) => {
  expect(getPlanAdvice(OPTIONS, salesKrw, 'premium_yearly')).toMatchObject({ kind, amountKrw });
});

test.each([
  ['Free', undefined, 20_100],
  ['Premium monthly', OPTIONS[2], -40_900],
  ['itself', OPTIONS[0], null],
])('on sales of ₩1,000,000, Basic monthly is compared with %s', (_name, current, expected) => {
  expect(calculateSwitchSavingsKrw(OPTIONS[0]!, current, 1_000_000)).toBe(expected);
});

test('prices in another currency give no advice', () => {
  expect(getPlanAdvice([{ productId: 'basic_monthly', priceKrw: null }], 500_000, null)).toBeNull();
});

test.each([
  [50_000, 20_000, 30_000],
  [0, 20_000, 0],
])('sales of %p with refunds of %p count as %p', (grossKrw, refundsKrw, expected) => {
  expect(getUnrefundedSalesKrw({ grossKrw, refundsKrw })).toBe(expected);
});
