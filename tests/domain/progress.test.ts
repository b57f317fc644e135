import { omitStalePositions } from '@/domain/progress';

describe('a queued position', () => {
  const stored = { a: 754, 'a:savedAt': 20 };

  test.each([
    ['is kept if it is later', { a: 100, 'a:savedAt': 30 }, { a: 100, 'a:savedAt': 30 }],
    ['is omitted if it is earlier', { a: 100, 'a:savedAt': 10 }, {}],
    ['keeps its finished mark', { a: 0, 'a:savedAt': 10, 'a:finished': 1 }, { 'a:finished': 1 }],
    ['of another lesson is kept', { b: 5, 'b:savedAt': 10 }, { b: 5, 'b:savedAt': 10 }],
  ])('%s', (_description, changes, expectedChanges) => {
    expect(omitStalePositions(changes, stored)).toEqual(expectedChanges);
  });
});
