import type { Discount } from '@/domain/discount';
import { discountCodeSchema, discountFormSchema } from '@/domain/discountInputs';
import { calculateDiscount, getDiscountStatus, quoteDiscount } from '@/domain/discountRules';
import { getDiscountUrl } from '@/domain/discountUrls';

import { getParseResult } from './getParseResult';

const NOW = new Date('2027-01-10T03:00:00Z');
const DISCOUNT: Discount = {
  id: 'spring',
  ownerId: 'mira',
  code: 'SPRING20',
  kind: 'percent',
  value: 20,
  productId: null,
  lastDate: null,
  maxUseCount: null,
  useCount: 0,
  isPaused: false,
  createdAt: NOW,
};
const FORM_VALUES = { ...DISCOUNT, value: '20', maxUseCount: '' };

test.each([
  [' spring20\n', 'SPRING20'],
  ['ｓｐｒｉｎｇ２０\u3000', 'SPRING20'],
  ['Spring 20\u200b', 'SPRING20'],
  ['봄할인'.normalize('NFD'), '봄할인'],
  ['early-bird_1', 'EARLY-BIRD_1'],
  ['20%OFF', { code: 'discount-code-characters' }],
  ['AB', { code: 'discount-code-length' }],
  ['A'.repeat(21), { code: 'discount-code-length' }],
])('the code %j is read as %j', (input, expected) => {
  expect(getParseResult(discountCodeSchema, input)).toEqual(expected);
});

test.each([
  [{ value: ' ２０ %' }, { value: 20, maxUseCount: null }],
  [{ kind: 'amount', value: '5,000원' }, { value: 5_000 }],
  [{ maxUseCount: '1,000' }, { maxUseCount: 1_000 }],
])('the form reads %j as %j', (values, expected) => {
  expect(discountFormSchema.parse({ ...FORM_VALUES, ...values })).toMatchObject(expected);
});

test.each([
  [{ value: '' }, 'discount-percent'],
  [{ value: '100' }, 'discount-percent'],
  [{ value: '12.5' }, 'discount-percent'],
  [{ value: '1,5' }, 'discount-percent'],
  [{ kind: 'amount', value: '20%' }, 'discount-amount'],
  [{ kind: 'amount', value: '99' }, 'discount-amount'],
  [{ maxUseCount: '0' }, 'discount-use-limit'],
  [{ maxUseCount: 'ten' }, 'discount-use-limit'],
])('the form refuses %j with %s', (values, code) => {
  expect(getParseResult(discountFormSchema, { ...FORM_VALUES, ...values })).toEqual({ code });
});

test.each([
  [20_000, 'percent', 20, 4_000],
  [9_999, 'percent', 15, 1_500],
  [20_000, 'amount', 5_000, 5_000],
] as const)('of %i, the %s %i takes %i off', (priceKrw, kind, value, discountKrw) => {
  expect(calculateDiscount(priceKrw, { kind, value })).toEqual({ discountKrw, isCapped: false });
});

test.each([
  ['percent', 99],
  ['amount', 50_000],
] as const)('the %s %i leaves ₩1,000 to pay', (kind, value) => {
  expect(calculateDiscount(4_500, { kind, value })).toEqual({ discountKrw: 3_500, isCapped: true });
});

test.each([
  ['2027-01-31T14:59:59.999Z', 'active'],
  ['2027-01-31T15:00:00.000Z', 'expired'],
])('at %s, a code whose last day is 31 January is %s', (time, expected) => {
  expect(getDiscountStatus({ ...DISCOUNT, lastDate: '2027-01-31' }, new Date(time))).toBe(expected);
});

test.each([
  [{ isPaused: true }, 20_000, 'paused'],
  [{ maxUseCount: 5, useCount: 4 }, 20_000, null],
  [{ maxUseCount: 5, useCount: 5 }, 20_000, 'used-up'],
  [{ productId: 'etudes' }, 20_000, null],
  [{ productId: 'waltz' }, 20_000, 'other-product'],
  [{}, 1_000, 'minimum-price'],
])('with %j and a price of %i, the refusal is %s', (overrides, priceKrw, expected) => {
  const quote = quoteDiscount({ ...DISCOUNT, ...overrides }, { id: 'etudes', priceKrw }, NOW);

  expect(quote.refusal).toBe(expected);
});

test.each([
  ['SPRING20', 'etudes', 'https://madang.example/mira/p/etudes?code=SPRING20'],
  ['봄할인', null, 'https://madang.example/mira/code/%EB%B4%84%ED%95%A0%EC%9D%B8'],
])('the link of %s for the product %s is %s', (code, productId, expected) => {
  expect(getDiscountUrl('https://madang.example', 'mira', { code, productId })).toBe(expected);
});
