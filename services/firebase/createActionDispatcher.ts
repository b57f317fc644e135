import type { Auth } from 'firebase/auth';
import { type Functions, httpsCallable } from 'firebase/functions';

import { type ActionOutput, actions } from '@/domain/actions';

import { getSignedInUser } from './getSignedInUser';
import type { DispatchAction } from '../DispatchAction';
import { throwActionError } from './convertFirebaseError';

const ACTION_TIMEOUT_MS = 30_000;

export function createActionDispatcher(functions: Functions, auth: Auth): DispatchAction {
  const callDispatcher = httpsCallable(functions, 'dispatchAction', { timeout: ACTION_TIMEOUT_MS });

  return async (action, input) => {
    // After a failed token refresh the SDK sends the call without a token, which reads as a refusal.
    await (await getSignedInUser(auth)).getIdToken().catch(throwActionError);
    const response = await callDispatcher({ action, input }).catch(throwActionError);
    // TypeScript cannot correlate the generic `action` with its row of the table.
    return actions[action].output.parse(response.data) as ActionOutput<typeof action>;
  };
}
