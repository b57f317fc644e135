import type { ActionInput, ActionName, ActionOutput } from '@/domain/actions';

/** Calls a server action. Rejects with an `ActionError`. */
export type DispatchAction = <Name extends ActionName>(
  action: Name,
  input: ActionInput<Name>,
) => Promise<ActionOutput<Name>>;
