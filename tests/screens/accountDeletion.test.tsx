import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { fakeAppleSignIn } from '@/dev/app/fakeAppleSignIn';
import { createIdentityToken } from '@/dev/fakes/apple/createIdentityToken';
import type { AppleSignIn } from '@/services/AppleSignIn';

import { createTestPhone, type TestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

const DELETION_URL = '/settings/delete-account';

/** Authorizes a new Apple user, always with the same `authorizationCode`. */
function createAppleSignIn(email: string, authorizationCode = randomUUID()): AppleSignIn {
  const user = { sub: randomUUID(), email };
  return {
    ...fakeAppleSignIn,
    requestIdentity: (nonce) => {
      const identityToken = createIdentityToken(user, { clientId: 'example.madang', nonce });
      return Promise.resolve({ identityToken, authorizationCode, fullName: 'Jun Park' });
    },
  };
}

async function listFilesAfterDeletion(phone: TestPhone, userId: string): Promise<string[]> {
  await screen.findByText('Your account has been deleted');
  return phone.fileStorage.listPaths().filter((path) => path.includes(userId));
}

test("the right password after a wrong one deletes the account and the phone's data", async () => {
  const user = await server.createUser();
  const phone = createTestPhone();
  await phone.launchApp({ user, url: DELETION_URL });
  await phone.waitUntilCached(user.email);
  await pressControl('Delete account');
  await fillField('Password', 'wrong-password');
  await pressControl('Delete permanently');
  await screen.findByText('Wrong password.');

  await fillField('Password', user.password);
  await pressControl('Delete permanently');

  expect(await listFilesAfterDeletion(phone, user.userId)).toEqual([]);
});

test('a pending balance links to the settlements', async () => {
  const seller = await server.createSeller();
  await server.addSales(seller.userId, [{ createdAt: new Date().toISOString() }]);
  await createTestPhone().launchApp({ user: seller, url: DELETION_URL });

  await pressControl(/₩18,000 to be paid out/);

  await waitFor(() => expect(screen).toHavePathnameWithParams('/settlements'));
});

test('a creator whom renewals keep blocked can stop them', async () => {
  const [seller, member] = await Promise.all([server.createSeller(), server.createUser()]);
  const product = await server.createProduct(seller, { type: 'membership' });
  await server.purchaseProduct({ buyerId: member.userId, productId: product.id });
  await createTestPhone().launchApp({ user: seller, url: DELETION_URL });

  await pressControl('Stop renewals');
  await pressControl('Stop all renewals');

  await waitFor(() => expect(screen.queryByText('Your members still renew')).not.toBeOnTheScreen());
});

test('deleting an Apple account revokes its token', async () => {
  const appleCode = randomUUID();
  const appleSignIn = createAppleSignIn(`${randomUUID()}@example.com`, appleCode);
  await createTestPhone().launchApp({ services: { appleSignIn } });
  await pressControl('Sign in with Apple');
  await pressControl('Settings');
  await pressControl(/Delete account/);
  await screen.findByText('What happens');
  await pressControl('Delete account');

  await pressControl('Delete permanently');

  await waitFor(async () =>
    expect(await server.getRevokingClient(appleCode)).toBe('example.madang'),
  );
});

test('a running phone learns of a deletion elsewhere, and removes its data', async () => {
  const user = await server.createUser();
  const phone = createTestPhone();
  await phone.launchApp({ user });
  await phone.waitUntilCached(user.email);

  await act(() => server.deleteAccount(user));

  expect(await listFilesAfterDeletion(phone, user.userId)).toEqual([]);
});

test('a phone that was offline learns of it at the next launch', async () => {
  const user = await server.createUser();
  const phone = createTestPhone();
  await phone.launchApp({ user });
  await phone.waitUntilCached(user.email);
  phone.setOnline(false);
  await server.deleteAccount(user);

  await phone.launchApp();
  phone.setOnline(true);

  expect(await listFilesAfterDeletion(phone, user.userId)).toEqual([]);
});

test('Apple sign-in does not take over a password account with the same email', async () => {
  const { email } = await server.createUser();
  await createTestPhone().launchApp({ services: { appleSignIn: createAppleSignIn(email) } });

  await pressControl('Sign in with Apple');

  expect(await screen.findByText(/Sign in with its password/)).toBeOnTheScreen();
});
