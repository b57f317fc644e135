import * as logger from 'firebase-functions/logger';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/v2/https';
import * as z from 'zod';

import { type ActionName, actions } from '@/domain/actions';
import { ActionError, type ErrorCode } from '@/domain/errors';

import type { ServerContext } from '../context';
import { parseInput, runAction } from './runAction';

interface ActionCall {
  auth?: { uid: string; token: Record<string, unknown> };
  data: unknown;
}

const actionRequestSchema = z.object({
  action: z.enum(Object.keys(actions) as ActionName[]),
  input: z.unknown(),
});

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  'invalid-input': 'invalid-argument',
  'not-found': 'not-found',
};

/** Every error carries `details.code`: the client treats one without it as a network failure. */
export async function handleActionCall(getContext: () => ServerContext, call: ActionCall) {
  const caller = call.auth && { userId: call.auth.uid, isStaff: call.auth.token.staff === true };
  try {
    const request = parseInput(actionRequestSchema, call.data);
    return await runAction(getContext(), caller ?? null, request);
  } catch (error) {
    if (error instanceof ActionError) {
      const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
      throw new HttpsError(status, error.message, { code: error.code });
    }
    logger.error('An action failed with an unexpected error.', error, { userId: caller?.userId });
    throw new HttpsError('internal', 'The action failed.', { code: 'unexpected' });
  }
}
