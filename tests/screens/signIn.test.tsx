import { createHash, randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fakeAppleSignIn } from '@/dev/app/fakeAppleSignIn';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

async function submitSignIn({ email, password }: { email: string; password: string }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

async function submitSignUp(email: string, { acceptsTerms = true } = {}) {
  await pressControl('Create an account', 'link');
  await fillField('Display name', ' 김서연 ');
  await fillField('Email', email);
  await fillField('Password', 'a-long-password');
  if (acceptsTerms) await pressControl(/I accept/, 'checkbox');
  await pressControl('Create account');
}

function findSelectedLibraryTab() {
  return screen.findByRole('tab', { name: 'Library', selected: true });
}

afterEach(() => jest.restoreAllMocks());

test('signing in lands in the Library', async () => {
  const user = await server.createUser();
  await createTestPhone().launchApp();

  await submitSignIn(user);

  expect(await findSelectedLibraryTab()).toBeOnTheScreen();
});

test('an email typed with capitals and spaces signs in', async () => {
  const user = await server.createUser();
  await createTestPhone().launchApp();

  await submitSignIn({ ...user, email: ` ${user.email.toUpperCase()} ` });

  expect(await findSelectedLibraryTab()).toBeOnTheScreen();
});

test('a wrong password is refused beside its field', async () => {
  const user = await server.createUser();
  await createTestPhone().launchApp();

  await submitSignIn({ ...user, password: 'wrong-password' });

  expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
});

test("a field's error is announced to the screen reader", async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await createTestPhone().launchApp();

  await submitSignIn({ email: 'nobody@example.com', password: 'wrong-password' });

  await waitFor(() => expect(announce).toHaveBeenCalledWith('Wrong email or password.'));
});

test('the button is busy while sign-in is slow', async () => {
  const phone = createTestPhone();
  await phone.launchApp();
  const resumeRequests = phone.stallRequests();

  await submitSignIn({ email: 'mira@example.com', password: 'a-long-password' });

  expect(await screen.findByRole('button', { name: 'Sign in', busy: true })).toBeDisabled();
  resumeRequests();
});

test('Retry signs in after the server was unreachable', async () => {
  const user = await server.createUser();
  const phone = createTestPhone();
  await phone.launchApp();
  phone.setServerReachable(false);
  await submitSignIn(user);
  await screen.findByText(/Can't reach Madang/);
  phone.setServerReachable(true);

  await pressControl('Retry');

  expect(await findSelectedLibraryTab()).toBeOnTheScreen();
});

test('signing up creates a buyer profile with the typed name', async () => {
  const email = `${randomUUID()}@example.com`;
  await createTestPhone().launchApp();

  await submitSignUp(email);
  await findSelectedLibraryTab();

  const { uid } = await server.context.auth.getUserByEmail(email);
  const profile = await server.collections.users.doc(uid).get();
  expect(profile.data()).toMatchObject({ displayName: '김서연', roles: ['buyer'] });
});

test('signing up needs the terms to be accepted', async () => {
  await createTestPhone().launchApp();

  await submitSignUp(`${randomUUID()}@example.com`, { acceptsTerms: false });

  expect(await screen.findByText('Accept the terms to continue.')).toBeOnTheScreen();
});

test('signing up with a registered email says so', async () => {
  const { email } = await server.createUser();
  await createTestPhone().launchApp();

  await submitSignUp(email);

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

test('a password reset sends a link to the account', async () => {
  const { email } = await server.createUser();
  await createTestPhone().launchApp();
  await fillField('Email', email);
  await pressControl('Forgot password?', 'link');

  await pressControl('Send link');
  await screen.findByText('Check your email');

  expect(await server.listSentEmails()).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('a password reset does not reveal that an email has no account', async () => {
  await createTestPhone().launchApp({ url: '/reset-password' });
  await fillField('Email', `${randomUUID()}@example.com`);

  await pressControl('Send link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('Apple receives the hash of the nonce that Firebase receives', async () => {
  const requestIdentity = jest.spyOn(fakeAppleSignIn, 'requestIdentity');
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await createTestPhone().launchApp();

  await pressControl('Sign in with Apple');
  await findSelectedLibraryTab();

  const [, request] = fetchSpy.mock.calls.find(([url]) =>
    (url as string).includes('signInWithIdp'),
  )!;
  const rawNonce = new URLSearchParams(JSON.parse(request!.body as string).postBody).get('nonce')!;
  expect(requestIdentity).toHaveBeenCalledWith(createHash('sha256').update(rawNonce).digest('hex'));
});
