import { formatKrw, priceInputSchema } from '@/domain/price';

import { getParseResult } from './getParseResult';

test.each([
  ['15000', 15_000],
  ['15,000원', 15_000],
  ['₩15,000', 15_000],
  ['￦ １５，０００', 15_000],
  ['15 000 KRW', 15_000],
  ['1000', 1_000],
  ['10,000,000', 10_000_000],
])('the price %p is %p won', (input, expected) => {
  expect(getParseResult(priceInputSchema, input)).toBe(expected);
});

test.each([
  ['', 'price-required'],
  ['15.5', 'price-not-whole'],
  ['15.000', 'price-not-whole'],
  ['15000,00', 'price-not-whole'],
  ['999', 'price-out-of-range'],
  ['10,000,001', 'price-out-of-range'],
  ['9'.repeat(400), 'price-out-of-range'],
  ['-5000', 'price-not-a-number'],
  ['1e4', 'price-not-a-number'],
  ['1만원', 'price-not-a-number'],
])('the price %p is refused with %s', (input, code) => {
  expect(getParseResult(priceInputSchema, input)).toEqual({ code });
});

test.each([
  [0, '₩0'],
  [-0, '₩0'],
  [10_000_000, '₩10,000,000'],
  [-2_000, '−₩2,000'],
])('%p won is formatted as %p', (amountKrw, expected) => {
  expect(formatKrw(amountKrw)).toBe(expected);
});
