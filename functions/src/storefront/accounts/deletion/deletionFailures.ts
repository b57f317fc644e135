import { error as logError } from 'firebase-functions/logger';
import * as z from 'zod';

import { getErrorCode } from '@/domain/errors';

/** The `failure` parameter of the deletion page. */
export const deletionFailureSchema = z.enum([
  'apple-cancelled',
  'account-mismatch',
  'deletion-blocked',
  'rate-limited',
  'wrong-credentials',
  'unreachable',
]);
export type DeletionFailure = z.infer<typeof deletionFailureSchema>;

export function getDeletionFailure(error: unknown): DeletionFailure {
  const failure = deletionFailureSchema.safeParse(getErrorCode(error)).data;
  if (!failure) logError('Account deletion on the web failed.', error);
  return failure ?? 'unreachable';
}
