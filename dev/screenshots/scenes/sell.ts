import { randomUUID } from 'node:crypto';

import { accounts } from '../../seed/accounts';
import type { Scene } from '../Scene';

export const sellScenes: Scene[] = [
  {
    name: 'sell-new-account',
    login: 'new',
    async run({ capture, fill, press, waitForText }) {
      await press('Sell', 'tab');
      await waitForText('Start selling');
      await capture('sell-start');
      await press('Start selling');
      await fill('Handle', 'Mira');
      await waitForText('Handle unavailable');
      await capture('handle-unavailable');
      await fill('Handle', `yuri.${randomUUID().slice(0, 4)}`);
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
      await press('Share');
      await capture('share');
      await page.keyboard.press('Escape');
      await press(/Orders/);
      await capture('orders');
      await page.getByRole('button', { name: /Paid/ }).first().click();
      await capture('order');
      await press('Back');
      await press('Refunded', 'tab');
      await waitForText('No orders with this status');
      await capture('orders-no-match');
      await page.context().setOffline(true);
      await press('All', 'tab');
      await capture('orders-offline');
      await press('Cancelled', 'tab');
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
    name: 'sell-korean',
    login: accounts.hana,
    language: 'ko',
    width: 320,
    async run({ capture, press, waitForText }) {
      await press(/판매/, 'tab');
      await waitForText('최근 주문');
      await capture('sell-korean-320');
    },
  },
];
