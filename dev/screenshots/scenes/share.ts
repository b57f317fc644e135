import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/scripts/paths';
import { createSeller } from '@/tests/support/server/userFactories';

import { accounts } from '../../seed/accounts';
import type { Scene } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

export const shareScenes: Scene[] = [
  {
    name: 'share-sheet',
    login: accounts.mira,
    async run({ page, capture, press, waitForText }) {
      await page.context().grantPermissions(['clipboard-write']);
      await press(/Sell/, 'tab');
      await press('Share');
      await capture('share');
      await press('Copy');
      await waitForText('Copied');
      await capture('share-copied');
      const download = page.waitForEvent('download');
      await press('Save image');
      await (await download).saveAs(path.join(ROOT_DIRECTORY, 'screenshots/share-qr-code.png'));
      await waitForText('QR code saved');
      await capture('share-saved');
      // Chromium on a desktop has no share sheet.
      await press('Share link');
      await waitForText("Couldn't share the link");
      await capture('share-failed');
    },
  },
  {
    name: 'share-korean-dark',
    login: accounts.hana,
    language: 'ko',
    colorScheme: 'dark',
    width: 320,
    async run({ page, capture, press }) {
      await press(/판매/, 'tab');
      await press('공유');
      await capture('share-korean-dark-320');
      await page.keyboard.press('Escape');
      await press('설정');
      await press(/아이디 변경/);
      await capture('change-handle-korean-dark-320');
    },
  },
  {
    name: 'share-change-handle',
    async run(tools) {
      const { page, capture, fill, press, waitForText } = tools;
      const seller = await createSeller(createSceneContext(), {
        email: `mira.${randomUUID().slice(0, 6)}@example.com`,
      });
      await signInToSell(tools, seller);
      await press('Settings');
      await capture('settings-creator');
      await press(/Change handle/);
      await capture('change-handle');
      await fill('Handle', seller.handle.replace('creator_', 'mira.'));
      await waitForText('Handle available');
      await page.context().setOffline(true);
      await capture('change-handle-offline');
      await page.context().setOffline(false);
      await press('Change handle');
      await capture('change-handle-confirmation');
      await press('Change it');
      await waitForText('Your handle is now');
      await capture('change-handle-done');
    },
  },
];
