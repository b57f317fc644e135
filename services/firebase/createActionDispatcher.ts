import { type Functions, httpsCallable } from 'firebase/functions';

import { type ActionOutput, actions } from '@/domain/actions';

import type { DispatchAction } from '../DispatchAction';
import { throwActionError } from './convertFirebaseError';

const ACTION_TIMEOUT_MS = 30_000;

export function createActionDispatcher(functions: Functions): DispatchAction {
  const callDispatcher = httpsCallable(functions, 'dispatchAction', { timeout: ACTION_TIMEOUT_MS });

  return async (action, input) => {
    const response = await callDispatcher({ action, input }).catch(throwActionError);
    // TypeScript cannot correlate the generic `action` with its row of the table.
    return actions[action].output.parse(response.data) as ActionOutput<typeof action>;
  };
}
