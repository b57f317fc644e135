import { randomUUID } from 'node:crypto';

import { pickerScenes } from './pickers';
import { shareScenes } from './share';
import { accounts } from '../../seed/accounts';
import type { Scene } from '../Scene';

export const sellScenes: Scene[] = [
  ...pickerScenes,
  ...shareScenes,
  {
    name: 'sell-new-account',
    login: 'new',
    async run({ page, capture, fill, press, waitForText }) {
      await press('Sell', 'tab');
      await waitForText('Start selling');
      await capture('sell-start');
      await press('Start selling');
      await fill('Handle', 'Mira');
      await waitForText('Handle unavailable');
      await capture('handle-unavailable');
      await page.context().setOffline(true);
      await fill('Handle', `yuri.${randomUUID().slice(0, 4)}`);
      await waitForText("Couldn't check this handle");
      await capture('handle-check-failed');
      await page.context().setOffline(false);
      await press('Retry');
      await waitForText('Handle available');
      await capture('handle-available');
      await press('Save');
      await waitForText('Add your first link or product');
      await press('Back');
      await capture('sell-new-creator');
      await press(/Orders/);
      await waitForText('each sale will appear here');
      await capture('orders-empty');
    },
  },
  {
    name: 'sell-orders',
    login: accounts.mira,
    async run({ page, capture, press, waitForText }) {
      await press(/Sell/, 'tab');
      await waitForText('Paid');
      await capture('sell');
      await press(/Orders/);
      await capture('orders');
      await page.getByRole('button', { name: /Paid/ }).first().click();
      await capture('order');
      await press('Back');
      await press('Cancelled', 'tab');
      await waitForText('No orders with this status');
      await capture('orders-no-match');
      await page.context().setOffline(true);
      await press('All', 'tab');
      await capture('orders-offline');
      await press('Delivered', 'tab');
      await capture('orders-failed');
    },
  },
  {
    name: 'sell-dark',
    login: accounts.mira,
    colorScheme: 'dark',
    async run({ capture, press, waitForText }) {
      await press(/Sell/, 'tab');
      await waitForText('Paid');
      await capture('sell-dark');
    },
  },
  {
    name: 'sell-staff',
    login: accounts.staff,
    async run({ capture, press, waitForText }) {
      await press('Sell', 'tab');
      await waitForText('Staff tools');
      await capture('sell-staff');
    },
  },
  {
    name: 'sell-loading',
    login: accounts.hana,
    async run({ page, capture, press, waitForText }) {
      await waitForText('Nothing here yet');
      await page.route(/Firestore\/Listen/, () => undefined);
      await press(/Sell/, 'tab');
      await capture('sell-loading');
      await page.context().setOffline(true);
      await capture('sell-failed');
    },
  },
  {
    name: 'sell-korean',
    login: accounts.hana,
    language: 'ko',
    width: 320,
    async run({ page, capture, press, waitForText }) {
      await press(/판매/, 'tab');
      await waitForText('최근 주문');
      await capture('sell-korean-320');
      await page
        .getByRole('button', { name: /결제 완료/ })
        .first()
        .click();
      await capture('order-korean-320');
    },
  },
];
