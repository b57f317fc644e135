import { calculateTrend } from '@/domain/insights';

test.each([
  [118, 100, 0.18],
  [-50, 100, -1.5],
  [100, 0, null],
  [100, -50, null],
])('the trend to %i from %i is %s', (current, previous, expected) => {
  expect(calculateTrend(current, previous)).toBe(expected);
});
