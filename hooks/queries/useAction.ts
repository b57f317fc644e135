import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import type { ActionInput, ActionName } from '@/domain/actions';

/** Returns a mutation that calls a server action directly, for work that is never queued. */
export function useAction<Name extends ActionName>(action: Name) {
  const { dispatchAction } = useServices().backend;
  return useMutation({ mutationFn: (input: ActionInput<Name>) => dispatchAction(action, input) });
}
