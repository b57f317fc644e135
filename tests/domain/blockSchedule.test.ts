import { getSchedulePhase } from '@/domain/block';

const schedule = {
  startsAt: new Date('2027-02-01T00:00:00Z'),
  endsAt: new Date('2027-03-01T00:00:00Z'),
};

test.each([
  ['2027-01-31T23:59:59Z', 'upcoming'],
  ['2027-02-01T00:00:00Z', 'active'],
  ['2027-02-28T23:59:59Z', 'active'],
  ['2027-03-01T00:00:00Z', 'ended'],
])('at %s a block scheduled for February is %s', (now, phase) => {
  expect(getSchedulePhase(schedule, new Date(now))).toBe(phase);
});

test('a block without a start or an end is active', () => {
  expect(getSchedulePhase({ startsAt: null, endsAt: null }, new Date())).toBe('active');
});
