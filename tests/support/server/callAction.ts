import type { ActionInput, ActionName, ActionOutput } from '@/domain/actions';
import { type Caller, runAction } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';

/** `runAction` with a type-checked `input`. */
export function callAction<Name extends ActionName>(
  context: ServerContext,
  caller: Caller | null,
  action: Name,
  input: ActionInput<Name>,
): Promise<ActionOutput<Name>> {
  return runAction(context, caller, { action, input });
}
