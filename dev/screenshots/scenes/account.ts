import { METRO_URL } from '../../addresses';
import { accounts } from '../../seed/accounts';
import type { Scene } from '../Scene';

const BREAK_FILE_STORAGE = `
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key.endsWith('write-queue.json')) throw new Error('Caused by the screenshot scene.');
    return getItem.call(this, key);
  };`;

export const accountScenes: Scene[] = [
  {
    name: 'account-signed-out',
    async run({ page, capture, fill, press, waitForText }) {
      await waitForText('Forgot password?');
      await capture('sign-in');
      await fill('Email', accounts.mira.email);
      await fill('Password', 'wrong-password');
      await press('Sign in');
      await waitForText('Wrong email or password.');
      await capture('sign-in-refused');
      await page.context().setOffline(true);
      await press('Sign in');
      await waitForText("Can't reach Madang");
      await capture('sign-in-unreachable');
      await page.context().setOffline(false);
      await press('Forgot password?', 'link');
      await capture('reset-password');
      await press('Send link');
      await waitForText('Check your email');
      await capture('reset-password-sent');
      await press('Back to sign-in');
      await press('Create an account', 'link');
      await capture('sign-up');
      await press('Create account');
      await capture('sign-up-invalid');
    },
  },
  {
    name: 'account-profile-setup',
    async run({ page, capture, fill, press, waitForText }) {
      await page.route(/signInWithPassword/, () => undefined);
      await fill('Email', accounts.buyer.email);
      await fill('Password', accounts.buyer.password);
      await press('Sign in');
      await capture('sign-in-busy');
      await page.route(/Firestore\/Listen/, () => undefined);
      await press('Sign in with Apple');
      await waitForText('Opening your account');
      await capture('account-opening');
      await page.context().setOffline(true);
      await capture('account-failed');
    },
  },
  {
    name: 'account-unexpected',
    login: accounts.buyer,
    async run({ page, capture, waitForText }) {
      await page.goto(`${METRO_URL}/no/such/screen`);
      await waitForText("There's nothing here");
      await capture('not-found');
      await page.addInitScript(BREAK_FILE_STORAGE);
      await page.goto(METRO_URL);
      await waitForText('Something went wrong');
      await capture('crash');
    },
  },
  {
    name: 'account-korean',
    language: 'ko',
    colorScheme: 'dark',
    width: 320,
    async run({ capture, waitForText }) {
      await waitForText('회원가입');
      await capture('sign-in-korean-dark-320');
    },
  },
  {
    name: 'account-settings',
    login: accounts.buyer,
    async run({ page, capture, fill, press }) {
      await press('Settings');
      await capture('settings');
      await page.context().setOffline(true);
      await fill('Display name', 'Jun');
      await press('Save');
      await capture('settings-unsent');
      await press('Sign out');
      await capture('settings-sign-out');
    },
  },
];
