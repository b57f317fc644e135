import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import { FieldValue } from 'firebase-admin/firestore';

import { callAction } from '@/tests/support/server/callAction';
import {
  createIdToken,
  deleteAccount,
  getRevokingClient,
  hasAuthAccount,
} from '@/tests/support/server/deletionFactories';
import { getUser } from '@/tests/support/server/storedDocuments';
import { createStaff, createUser } from '@/tests/support/server/userFactories';

import { createMarket, runDeletionJob } from './createMarket';
import { interruptStep, simulateCrash } from '../checkout/interruptStep';

describe('re-authentication', () => {
  test('a sign-in older than five minutes is refused', async () => {
    const { context, buyer } = await createMarket();
    context.clock.setCurrentTime(dayjs().add(6, 'minute').toDate());

    await expect(deleteAccount(context, buyer)).rejects.toMatchObject({ code: 'sign-in-stale' });
  });

  test.each([
    ['another account', 'account-mismatch'],
    ['no account', 'sign-in-stale'],
  ])('the ID token of %s is refused', async (owner, code) => {
    const { context, seller, buyer } = await createMarket();
    const idToken = owner === 'no account' ? 'invalid' : await createIdToken(context, seller);

    const result = callAction(context, buyer, 'deleteAccount', { idToken, appleCode: null });

    await expect(result).rejects.toMatchObject({ code });
  });

  test("the app's Apple code is revoked with its bundle id", async () => {
    const { context, buyer } = await createMarket();
    const appleCode = randomUUID();

    await deleteAccount(context, buyer, appleCode);

    expect(await getRevokingClient(appleCode)).toBe('example.madang');
  });

  test('a failed revocation does not stop the deletion', async () => {
    const { context, buyer } = await createMarket();
    context.storefront.revokeTokenUrl += '/unknown';

    await deleteAccount(context, buyer, randomUUID());

    expect(await hasAuthAccount(context, buyer.userId)).toBe(false);
  });
});

describe('the request', () => {
  test('frees the email for a new account', async () => {
    const { context, buyer } = await createMarket();
    await deleteAccount(context, buyer);

    const newUser = await createUser(context, { email: buyer.email });

    expect(newUser.userId).not.toBe(buyer.userId);
  });

  test('leaves an ID token that is still valid no way to create a profile', async () => {
    const { context, buyer } = await createMarket();
    await deleteAccount(context, buyer);

    const result = callAction(context, buyer, 'createUserProfile', {
      displayName: 'Jun',
      language: 'en',
    });

    await expect(result).rejects.toMatchObject({ code: 'account-deleted' });
  });

  test('revokes the staff claim that such a token still has', async () => {
    const { context, readDocument } = await createMarket();
    const staff = await createStaff(context);

    await deleteAccount(context, staff);

    expect(await readDocument(`staffRevocations/${staff.userId}`)).toBeDefined();
  });

  test.each(['commit 1', 'commit 2'] as const)(
    'is finished by the job after a crash after %s',
    async (step) => {
      const { context, buyer } = await createMarket();
      const crashingContext = interruptStep(context, 'after', step, simulateCrash);
      await expect(deleteAccount(crashingContext, buyer)).rejects.toThrow('Simulated crash.');

      await runDeletionJob(context);

      expect(await hasAuthAccount(context, buyer.userId)).toBe(false);
    },
  );

  test('succeeds although Auth fails, and the job then deletes the Auth account', async () => {
    const { context, buyer } = await createMarket();
    jest.spyOn(context.auth, 'deleteUser').mockImplementationOnce(simulateCrash);
    await deleteAccount(context, buyer);

    await runDeletionJob(context);

    expect(await hasAuthAccount(context, buyer.userId)).toBe(false);
  });

  test('accepts a profile of version 0.2.0, which has no erasedAt', async () => {
    const { context, buyer } = await createMarket();
    await context.firestore.doc(`users/${buyer.userId}`).update({ erasedAt: FieldValue.delete() });

    await deleteAccount(context, buyer);

    expect(await getUser(context, buyer.userId)).toMatchObject({ email: '', displayName: '' });
  });
});
