import type { Slot } from '@/domain/slot';
import { planSeries, slotSizeSchema, suggestSlot } from '@/hooks/slots/slotFormValues';

/** Monday 11 January, 12:00 in Korea. */
const NOW = new Date('2027-01-11T03:00:00Z');
const MONDAYS_AT_TEN = {
  weekdays: [1],
  firstDay: NOW,
  startsAt: new Date('2027-01-12T01:00:00Z'),
  weekCount: 2,
};

function createSlot(startsAt: string): Slot {
  const ids = { id: 'slot', productId: 'product', ownerId: 'owner' };
  return { ...ids, startsAt: new Date(startsAt), minutes: 50, capacity: 2, booked: 0 };
}

describe('a weekly series', () => {
  test('that starts today omits a time that has passed', () => {
    expect(planSeries(MONDAYS_AT_TEN, [], NOW).startTimes).toEqual([
      new Date('2027-01-18T01:00:00Z'),
      new Date('2027-01-25T01:00:00Z'),
    ]);
  });

  test('includes its first day, whatever the time of `firstDay`', () => {
    const values = { ...MONDAYS_AT_TEN, firstDay: new Date('2027-02-01T14:00:00Z') };

    expect(planSeries(values, [], NOW).startTimes[0]).toEqual(new Date('2027-02-01T01:00:00Z'));
  });

  test('skips the start times that the product has', () => {
    expect(planSeries(MONDAYS_AT_TEN, [createSlot('2027-01-18T01:00:00Z')], NOW)).toEqual({
      startTimes: [new Date('2027-01-25T01:00:00Z')],
      skippedCount: 1,
    });
  });
});

test('the suggested slot repeats the last one a day later', () => {
  expect(suggestSlot([createSlot('2027-01-18T05:30:00Z')], NOW)).toEqual({
    startsAt: new Date('2027-01-19T05:30:00Z'),
    minutes: 50,
    capacity: 2,
  });
});

test.each(['', 'abc', '1.5', '0'])('a capacity of "%s" is refused with its limits', (capacity) => {
  const { error } = slotSizeSchema.safeParse({ minutes: '60', capacity });

  expect(error?.issues).toMatchObject([{ message: 'slot-capacity' }]);
});
