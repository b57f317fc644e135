import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import * as z from 'zod';

import { ActionError, type ErrorCode, errorCodeSchema } from '@/domain/errors';

const ERROR_CODES: Record<string, ErrorCode> = {
  'auth/account-exists-with-different-credential': 'email-in-use',
  'auth/email-already-in-use': 'email-in-use',
  'auth/invalid-credential': 'wrong-credentials',
  'auth/invalid-email': 'wrong-credentials',
  'auth/network-request-failed': 'unreachable',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/timeout': 'unreachable',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-disabled': 'account-disabled',
  'auth/user-mismatch': 'account-mismatch',
  'auth/user-not-found': 'wrong-credentials',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'weak-password',
  'auth/wrong-password': 'wrong-credentials',
  aborted: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'forbidden',
  'resource-exhausted': 'unreachable',
  unauthenticated: 'unauthenticated',
  unavailable: 'unreachable',
  // Firestore reports an HTTP request that failed without a response as `unknown`.
  unknown: 'unreachable',
};

/** In a transaction, these mean that a document has changed or been created since it was read. */
const CONFLICT_CODES = ['failed-precondition', 'already-exists'];

const actionFailureSchema = z.object({ code: errorCodeSchema.catch('unexpected') });

function getCode(error: FirebaseError): ErrorCode {
  if (error instanceof FunctionsError) {
    // The dispatcher adds details to each of its errors, so one without them never reached it.
    return actionFailureSchema.safeParse(error.details).data?.code ?? 'unreachable';
  }
  return ERROR_CODES[error.code] ?? 'unexpected';
}

export function convertFirebaseError(error: unknown): ActionError {
  if (error instanceof ActionError) return error;
  const code = error instanceof FirebaseError ? getCode(error) : 'unexpected';
  return new ActionError(code, String(error), { cause: error });
}

export function throwActionError(error: unknown): never {
  throw convertFirebaseError(error);
}

/** A conflict becomes `unreachable`, which is the code that the write queue retries. */
export function throwTransactionError(error: unknown): never {
  if (error instanceof FirebaseError && CONFLICT_CODES.includes(error.code)) {
    throw new ActionError('unreachable', String(error), { cause: error });
  }
  throwActionError(error);
}
