import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { storedFileSchema } from '@/domain/files';
import { createQueuedUpload } from '@/services/media/queuedUploads';
import { storeUploads } from '@/services/media/uploadsFile';

import { createTestPhone, type TestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

async function openSettings() {
  const user = await server.createUser({ displayName: 'Jun Park' });
  const phone = createTestPhone();
  await phone.launchApp({ user });
  await pressControl('Settings');
  await screen.findByText(user.email);
  return { phone, user };
}

async function renameUser(displayName: string) {
  await fillField('Display name', displayName);
  await pressControl('Save');
}

async function getStoredUser(userId: string) {
  return (await server.collections.users.doc(userId).get()).data();
}

async function signOut() {
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  const confirmButton = screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!;
  await userEvent.press(confirmButton);
  await screen.findByText('Forgot password?');
}

function listAccountFiles(phone: TestPhone) {
  return phone.fileStorage.listPaths().filter((path) => path.startsWith('accounts/'));
}

test('the session survives a restart', async () => {
  const { phone, user } = await openSettings();

  await phone.launchApp({ url: '/settings' });

  expect(await screen.findByText(user.email)).toBeOnTheScreen();
});

test('a restart without a connection opens the cached account', async () => {
  const { phone, user } = await openSettings();
  await phone.waitUntilCached(user.email);
  phone.setOnline(false);

  await phone.launchApp({ url: '/settings' });

  expect(await screen.findByText(user.email)).toBeOnTheScreen();
});

test('a launch does not wait for a request that stalls', async () => {
  const { phone, user } = await openSettings();
  await phone.waitUntilCached(user.email);
  const resumeRequests = phone.stallRequests();

  await phone.launchApp({ url: '/settings' });

  expect(await screen.findByText(user.email)).toBeOnTheScreen();
  resumeRequests();
});

test.each(['cache.json', 'write-queue.json'])(
  'a truncated %s does not lock the account out',
  async (fileName) => {
    const user = await server.createUser();
    const phone = createTestPhone();
    await phone.fileStorage.writeText(`accounts/${user.userId}/${fileName}`, '{"version');

    await phone.launchApp({ user, url: '/settings' });

    expect(await screen.findByText(user.email)).toBeOnTheScreen();
  },
);

test('a link to a signed-in screen leads to sign-in when signed out', async () => {
  await createTestPhone().launchApp({ url: '/orders' });

  expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
});

test('a new display name reaches the server', async () => {
  const { user } = await openSettings();

  await renameUser(' Jun ');

  await waitFor(async () =>
    expect(await getStoredUser(user.userId)).toMatchObject({ displayName: 'Jun' }),
  );
});

test('a name saved while the server is unreachable is marked Unsent', async () => {
  const { phone } = await openSettings();
  phone.setServerReachable(false);

  await renameUser('Jun');

  expect(await screen.findByText('Unsent')).toBeOnTheScreen();
});

test('sign-out warns about unsent changes', async () => {
  const { phone } = await openSettings();
  phone.setOnline(false);
  await renameUser('Jun');

  await pressControl('Sign out');

  expect(await screen.findByText(/1 change hasn't been sent/)).toBeOnTheScreen();
});

test('sign-out warns about unfinished uploads', async () => {
  const { phone, user } = await openSettings();
  const file = storedFileSchema.parse({
    storageKey: `file/${user.userId}/score`,
    fileName: 'score.pdf',
    bytes: 3,
  });
  phone.setOnline(false);
  await storeUploads(phone.fileStorage, user.userId, [createQueuedUpload(file, null)]);
  await phone.fileStorage.writeText(
    `accounts/${user.userId}/drafts.json`,
    JSON.stringify({ version: 1, drafts: { 'product/etudes': { assets: [file] } } }),
  );
  await phone.waitUntilCached(user.email);
  await phone.launchApp({ url: '/settings' });

  await pressControl('Sign out');

  expect(await screen.findByText(/1 file hasn't finished uploading/)).toBeOnTheScreen();
});

test("sign-out removes the account's files, unsent changes included", async () => {
  const { phone } = await openSettings();
  phone.setOnline(false);
  await renameUser('Jun');

  await signOut();

  await waitFor(() => expect(listAccountFiles(phone)).toEqual([]));
});

test("sign-out removes the phone's push token from the account", async () => {
  const user = await server.createUser();
  const phone = createTestPhone();
  await phone.pushService.requestPermission();
  await phone.launchApp({ user, url: '/settings' });
  await waitFor(async () => expect((await getStoredUser(user.userId))?.pushToken).toBeTruthy());

  await signOut();

  expect(await getStoredUser(user.userId)).toMatchObject({ pushToken: null });
});

test('the next account on the phone lands in its own Library', async () => {
  await openSettings();
  await signOut();
  const nextUser = await server.createUser();

  await fillField('Email', nextUser.email);
  await fillField('Password', nextUser.password);
  await pressControl('Sign in');

  expect(await screen.findByRole('tab', { name: 'Library', selected: true })).toBeOnTheScreen();
});

test('an error during launch shows the crash screen and is reported', async () => {
  const error = new Error('The storage is unreadable.');
  const phone = createTestPhone();
  jest.spyOn(phone.fileStorage, 'readText').mockRejectedValue(error);
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  await phone.launchApp({ user: await server.createUser() });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(phone.reportError).toHaveBeenCalledWith(error);
});
