import { FirebaseError } from 'firebase/app';

import {
  convertFirebaseError,
  throwTransactionError,
} from '@/services/firebase/convertFirebaseError';

test('a missing index is an unexpected error', () => {
  const error = new FirebaseError('failed-precondition', 'The query requires an index.');

  expect(convertFirebaseError(error).code).toBe('unexpected');
});

test.each([
  ['failed-precondition', 'unreachable'],
  ['already-exists', 'unreachable'],
  ['permission-denied', 'forbidden'],
])('a transaction that fails with %s throws %s', (firebaseCode, code) => {
  const error = new FirebaseError(firebaseCode, 'The commit failed.');

  expect(() => throwTransactionError(error)).toThrow(expect.objectContaining({ code }));
});
