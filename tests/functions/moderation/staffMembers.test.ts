import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_ID } from '@/dev/addresses';
import type { Caller } from '@/functions/src/actions/runAction';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { getUser } from '@/tests/support/server/storedDocuments';
import { createSeller, createStaff, type TestUser } from '@/tests/support/server/userFactories';

// The script needs accounts and profiles in one project, and accounts are always in this one.
const context = createTestContext({ projectId: PROJECT_ID });
let staff: TestUser;
let user: TestUser;

beforeEach(async () => {
  [staff, user] = await Promise.all([createStaff(context), createSeller(context)]);
  await context.auth.setCustomUserClaims(user.userId, { beta: true });
});

const addMember = (caller: Caller, email: string) =>
  callAction(context, caller, 'addStaffMember', { email });
const removeMember = (caller: Caller, email: string) =>
  callAction(context, caller, 'removeStaffMember', { email });

/** Calls with an ID token that has the staff claim. */
const listMembersAs = ({ userId }: Caller) =>
  callAction(context, { userId, isStaff: true }, 'listStaffMembers', {});

async function getAccess({ userId }: Caller) {
  const { customClaims } = await context.auth.getUser(userId);
  return { customClaims, roles: (await getUser(context, userId)).roles };
}

test('adding a member keeps their other claims and roles', async () => {
  await addMember(staff, ` ${user.email.toUpperCase()} `);

  expect(await getAccess(user)).toEqual({
    customClaims: { beta: true, staff: true },
    roles: ['buyer', 'creator', 'staff'],
  });
});

test('removing a member keeps their other claims and roles', async () => {
  await addMember(staff, user.email);

  await removeMember(staff, user.email);

  expect(await getAccess(user)).toEqual({
    customClaims: { beta: true, staff: false },
    roles: ['buyer', 'creator'],
  });
});

test('a removed member is refused while their ID token still has the claim', async () => {
  await addMember(staff, user.email);

  await removeMember(staff, user.email);

  await expect(listMembersAs(user)).rejects.toMatchObject({ code: 'forbidden' });
});

test('a member who is added again has access', async () => {
  await removeMember(staff, user.email);

  await addMember(staff, user.email);

  expect(await listMembersAs(user)).toContainEqual({
    id: user.userId,
    email: user.email,
    displayName: 'Mira Kim',
  });
});

test('of two members who remove each other at once, one stays', async () => {
  const otherStaff = await createStaff(context);

  const results = await Promise.allSettled([
    removeMember(staff, otherStaff.email),
    removeMember(otherStaff, staff.email),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('nobody removes themselves', async () => {
  await expect(removeMember(staff, staff.email)).rejects.toMatchObject({ code: 'own-staff-role' });
});

test('a user without the claim cannot add themselves', async () => {
  await expect(addMember(user, user.email)).rejects.toMatchObject({ code: 'forbidden' });
});

test('an email without an account is refused', async () => {
  await expect(addMember(staff, 'nobody@example.com')).rejects.toMatchObject({
    code: 'account-unknown',
  });
});

describe('the operator script', () => {
  function runScript(email: string) {
    const scriptArguments = [
      'scripts/addStaffMember.ts',
      '--project',
      PROJECT_ID,
      '--email',
      email,
    ];
    // Jest gives each test file a copy of `process.env`, and only that copy names the emulators.
    return promisify(execFile)(process.execPath, ['--import', 'tsx', ...scriptArguments], {
      env: process.env,
    });
  }

  test('appoints a member without a staff caller', async () => {
    await runScript(user.email);

    expect(await getAccess(user)).toMatchObject({ customClaims: { staff: true } });
  });

  test('fails with the cause for an unknown email', async () => {
    await expect(runScript('nobody@example.com')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No account with a profile has the email nobody@example.com'),
    });
  });
});
