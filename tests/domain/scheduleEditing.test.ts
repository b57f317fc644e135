import {
  findNextScheduleChange,
  getDefaultSchedule,
  isScheduleValid,
} from '@/domain/blockSchedule';

const EARLIER = new Date('2027-03-01T00:00:00Z');
const LATER = new Date('2027-03-02T00:00:00Z');

test.each([
  { startsAt: null, endsAt: EARLIER, expected: true },
  { startsAt: EARLIER, endsAt: LATER, expected: true },
  { startsAt: EARLIER, endsAt: EARLIER, expected: false },
  { startsAt: LATER, endsAt: EARLIER, expected: false },
])('a schedule from $startsAt to $endsAt is valid: $expected', ({ expected, ...schedule }) => {
  expect(isScheduleValid(schedule)).toBe(expected);
});

test.each([
  { now: new Date('2027-02-01T00:00:00Z'), expected: EARLIER },
  { now: EARLIER, expected: LATER },
  { now: LATER, expected: null },
])('the next change after $now is $expected', ({ now, expected }) => {
  expect(findNextScheduleChange({ startsAt: EARLIER, endsAt: LATER }, now)).toEqual(expected);
});

describe('the default schedule', () => {
  const now = new Date('2027-02-01T10:20:00Z');

  test('starts at the next full hour and lasts a week', () => {
    expect(getDefaultSchedule({ startsAt: null, endsAt: null }, now)).toEqual({
      startsAt: new Date('2027-02-01T11:00:00Z'),
      endsAt: new Date('2027-02-08T11:00:00Z'),
    });
  });

  test('ends a week after a later start', () => {
    const { endsAt } = getDefaultSchedule({ startsAt: EARLIER, endsAt: null }, now);

    expect(endsAt).toEqual(new Date('2027-03-08T00:00:00Z'));
  });
});
