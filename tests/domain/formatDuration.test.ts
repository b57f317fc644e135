import { formatDuration } from '@/domain/formatDuration';

test.each([
  [5, '0:05'],
  [754, '12:34'],
  [3_600, '1:00:00'],
  [3_725, '1:02:05'],
])('%d seconds read as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
