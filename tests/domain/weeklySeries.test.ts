import { expandWeeklySeries } from '@/domain/weeklySeries';

const [SUNDAY, MONDAY, THURSDAY] = [0, 1, 4];
const MONDAY_NOON = '2027-01-11T12:00+09:00';

test.each([
  [
    'two weekdays',
    [THURSDAY, MONDAY],
    19 * 60,
    2,
    ['01-11T19:00', '01-14T19:00', '01-18T19:00', '01-21T19:00'],
  ],
  ['a time that has passed today', [MONDAY], 9 * 60, 2, ['01-18T09:00', '01-25T09:00']],
  ['the current time', [MONDAY], 12 * 60, 1, ['01-18T12:00']],
  ['a time that is still Saturday in UTC', [SUNDAY], 30, 1, ['01-17T00:30']],
  ['a repeated weekday', [SUNDAY, SUNDAY], 600, 1, ['01-17T10:00']],
  ['no weekday', [], 600, 4, []],
])(
  'a series with %s expands in Korea time',
  (_name, weekdays, minuteOfDay, weekCount, expectedTimes) => {
    const starts = expandWeeklySeries({ weekdays, minuteOfDay, weekCount }, new Date(MONDAY_NOON));

    expect(starts).toEqual(expectedTimes.map((time) => new Date(`2027-${time}+09:00`)));
  },
);
