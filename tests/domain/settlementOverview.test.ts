import { ZERO_TOTALS } from '@/domain/settlement';
import {
  getPeriodStatus,
  includeCurrentPeriod,
  summarizeOpenPeriod,
} from '@/domain/settlementOverview';
import { formatPeriod, getPeriodDates } from '@/domain/settlementPeriods';

/** 00:30 on 1 February in Seoul. */
const NOW = new Date('2027-01-31T15:30:00Z');
const january = summarizeOpenPeriod('2027-01', { ...ZERO_TOTALS, netKrw: 18_000 });
const february = summarizeOpenPeriod('2027-02', { ...ZERO_TOTALS, netKrw: 9_000 });

test.each([
  ['the current month', february, 'inProgress'],
  ['a month that has ended', january, 'pending'],
  ['a month with a payout', { ...january, paidAt: NOW }, 'paid'],
])('the status of %s', (_name, summary, expectedStatus) => {
  expect(getPeriodStatus(summary, NOW)).toBe(expectedStatus);
});

test('the current month is listed before its first sale', () => {
  expect(includeCurrentPeriod([january], NOW)).toMatchObject([
    { period: '2027-02', netKrw: 0 },
    { period: '2027-01', netKrw: 18_000 },
  ]);
});

test('a current month with sales is listed once', () => {
  expect(includeCurrentPeriod([february, january], NOW)).toEqual([february, january]);
});

test('February of a leap year ends on the 29th', () => {
  expect(getPeriodDates('2028-02').periodEnd).toBe('2028-02-29');
});

test.each([
  ['en', 'January 2027'],
  ['ko', '2027년 1월'],
] as const)('a period in %s is "%s"', (language, expectedText) => {
  expect(formatPeriod('2027-01', language)).toBe(expectedText);
});
