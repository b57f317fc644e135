import { formatSeoulDateTime, getSettlementPeriod } from '@/domain/dates';

const FIRST_OF_FEBRUARY_IN_SEOUL = new Date('2027-01-31T15:30:00Z');

test.each([
  ['en', '1 Feb 2027, 00:30'],
  ['ko', '2027년 2월 1일 00:30'],
] as const)('a time is shown as Seoul time in %s', (language, expected) => {
  expect(formatSeoulDateTime(FIRST_OF_FEBRUARY_IN_SEOUL, language)).toBe(expected);
});

test('the settlement period changes at midnight in Seoul', () => {
  expect(getSettlementPeriod(FIRST_OF_FEBRUARY_IN_SEOUL)).toBe('2027-02');
});
