import type { ActionInput, ActionName } from '@/domain/actions';
import type { ErrorCode } from '@/domain/errors';
import type { Caller } from '@/functions/src/actions/runAction';

export interface Refusal {
  callers: Record<string, Caller>;
  code: ErrorCode;
}

export interface ActionCase<Name extends ActionName = ActionName> {
  caller: Caller;
  /** Succeeds for `caller`, whichever other cases have run. */
  input: ActionInput<Name>;
  /** Who must not send `input`. Omitted if `input` names nothing that belongs to another user. */
  wrongUsers?: Refusal;
}

export type ActionCases<Name extends ActionName> = { [Key in Name]: ActionCase<Key> };
