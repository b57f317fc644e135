import * as z from 'zod';

import { type ActionInput, type ActionName, type ActionOutput, actions } from '@/domain/actions';
import { type AccessLevel } from '@/domain/actions/actionContract';
import { ActionError } from '@/domain/errors';

import type { ServerContext, UserContext } from '../context';
import { actionHandlers } from './actionHandlers';
import { getCollections } from '../firestore/collections';
import { isStaffRevoked } from '../moderation/staffMembers';

export type Caller = Pick<UserContext, 'userId' | 'isStaff'>;

/** The mapped type lets TypeScript relate each action's schemas to its handler. */
const actionDefinitions: {
  [Name in ActionName]: {
    access: AccessLevel;
    input: z.ZodType<ActionInput<Name>>;
    output: z.ZodType<ActionOutput<Name>>;
  };
} = actions;

export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (!result.success) throw new ActionError('invalid-input', z.prettifyError(result.error));
  return result.data;
}

async function assertAccess({ firestore, userId, isStaff }: UserContext, access: AccessLevel) {
  if (access === 'staff' && !isStaff) {
    throw new ActionError('forbidden', `User ${userId} does not have the staff claim.`);
  }
  const user = (await getCollections(firestore).users.doc(userId).get()).data();
  if (user?.deletedAt) throw new ActionError('account-deleted', `User ${userId} is deleted.`);
  if (!user && access !== 'signed-in') {
    throw new ActionError('forbidden', `User ${userId} has no profile; call createUserProfile.`);
  }
}

/** Checks the caller's access, validates `input` and runs the handler of `action`. */
export async function runAction<Name extends ActionName>(
  context: ServerContext,
  caller: Caller | null,
  { action, input }: { action: Name; input: unknown },
): Promise<ActionOutput<Name>> {
  if (!caller) throw new ActionError('unauthenticated', `Action ${action} requires an ID token.`);
  const definition = actionDefinitions[action];
  const isStaff = caller.isStaff && !(await isStaffRevoked(context, caller.userId));
  const userContext = { ...context, userId: caller.userId, isStaff };

  await assertAccess(userContext, definition.access);
  const output: unknown = await actionHandlers[action](
    userContext,
    parseInput(definition.input, input),
  );
  return definition.output.parse(output ?? null);
}
