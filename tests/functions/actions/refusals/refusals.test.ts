import { type ActionName, actions } from '@/domain/actions';
import type { ErrorCode } from '@/domain/errors';
import { handleActionCall } from '@/functions/src/actions/handleActionCall';
import type { Caller } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';
import { callAction } from '@/tests/support/server/callAction';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import { createAccount, createStaff, createUser } from '@/tests/support/server/userFactories';

import type { ActionCase, ActionCases } from './ActionCase';
import { createActionCases } from './createActionCases';
import { listMalformedInputs, listOversizedInputs } from './inputVariants';
import { listAllDocuments } from '../../accounts/projectDocuments';

jest.mock('firebase-functions/logger');

const ACTION_NAMES = Object.keys(actions) as ActionName[];

/** A call that differs from its action's valid call in the caller or in the input. */
interface RefusedCall {
  description: string;
  caller: Caller | null;
  input: unknown;
  code: ErrorCode;
}
type ListCalls = (actionCase: ActionCase, action: ActionName) => RefusedCall[];

let context: ServerContext;
let cases: ActionCases<ActionName>;
let roles: Record<'noProfile' | 'notStaff' | 'formerStaff' | 'deleted', Caller>;

async function createRoles(): Promise<typeof roles> {
  const [noProfile, notStaff, staff, formerStaff, deleted] = await Promise.all([
    createAccount(context),
    createUser(context),
    createStaff(context),
    createStaff(context),
    createStaff(context),
  ]);
  await callAction(context, staff, 'removeStaffMember', { email: formerStaff.email });
  await context.firestore.doc(`users/${deleted.userId}`).update({ deletedAt: new Date() });
  return { noProfile, notStaff, formerStaff, deleted };
}

beforeAll(async () => {
  context = await createEmptyTestContext();
  [cases, roles] = await Promise.all([createActionCases(context), createRoles()]);
});

/** Sends `input` as JSON, as a client does. Returns the error code, or `accepted`. */
async function dispatchAction(action: ActionName, caller: Caller | null, input: unknown) {
  const auth = caller ? { uid: caller.userId, token: { staff: caller.isStaff } } : undefined;
  const data: unknown = JSON.parse(JSON.stringify({ action, input }));
  try {
    await handleActionCall(() => context, { auth, data });
    return 'accepted';
  } catch (error) {
    return (error as { details: { code: ErrorCode } }).details.code;
  }
}

/** `rateLimits` counts attempts, also the refused ones. */
async function readDocuments() {
  const documents = (await listAllDocuments(context)).filter(
    ({ ref }) => ref.parent.id !== 'rateLimits',
  );
  return Object.fromEntries(documents.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

const listSignedOutCalls: ListCalls = ({ input }) => [
  { description: 'signed out', caller: null, input, code: 'unauthenticated' },
];

const listWrongUserCalls: ListCalls = ({ input, wrongUsers }) => {
  if (!wrongUsers) return [];
  const { callers, code } = wrongUsers;
  return Object.entries(callers).map(([name, caller]) => ({
    description: `as ${name}`,
    caller,
    input,
    code,
  }));
};

const listWrongRoleCalls: ListCalls = ({ input }, action) => {
  const forbiddenRoles = {
    'signed-in': [],
    user: ['noProfile'],
    staff: ['noProfile', 'notStaff', 'formerStaff'],
  } as const;
  return [...forbiddenRoles[actions[action].access], 'deleted' as const].map((role) => ({
    description: `as ${role}`,
    caller: roles[role],
    input,
    code: role === 'deleted' ? 'account-deleted' : 'forbidden',
  }));
};

function createInputCallLister(listInputs: typeof listMalformedInputs): ListCalls {
  return ({ caller, input: validInput }) =>
    listInputs(validInput).map(({ path, input }) => ({
      description: `at ${path}`,
      caller,
      input,
      code: 'invalid-input',
    }));
}

describe.each<[string, ListCalls]>([
  ['signed out', listSignedOutCalls],
  ['as the wrong user', listWrongUserCalls],
  ['with the wrong role', listWrongRoleCalls],
  ['with malformed input', createInputCallLister(listMalformedInputs)],
  ['with oversized input', createInputCallLister(listOversizedInputs)],
])('every action, called %s,', (_description, listCalls) => {
  const results: string[] = [];
  const expectedResults: string[] = [];
  let documentsBefore: object;

  beforeAll(async () => {
    documentsBefore = await readDocuments();
    for (const action of ACTION_NAMES) {
      const calls = listCalls(cases[action], action);
      const codes = await Promise.all(
        calls.map(({ caller, input }) => dispatchAction(action, caller, input)),
      );
      calls.forEach(({ description, code }, index) => {
        results.push(`${action} ${description}: ${codes[index]}`);
        expectedResults.push(`${action} ${description}: ${code}`);
      });
    }
  });

  test('is refused with the code of that cause', () => {
    expect(results).toEqual(expectedResults);
  });

  test('changes no document', async () => {
    expect(await readDocuments()).toEqual(documentsBefore);
  });
});

// These run last, because they change the documents that the refused calls name.
test.each(ACTION_NAMES)('%s accepts its valid input from its own caller', async (action) => {
  const { caller, input } = cases[action];

  expect(await dispatchAction(action, caller, input)).toBe('accepted');
});
