import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { limits } from '@/domain/limits';
import { ROOT_DIRECTORY } from '@/scripts/paths';

import { accounts } from '../../seed/accounts';
import type { Scene, SceneTools } from '../Scene';

async function openEditor({ press, waitForText }: SceneTools) {
  await press(/Sell/, 'tab');
  await press('Edit page');
  await waitForText('New video every Friday');
}

async function createPage({ fill, press, waitForText }: SceneTools) {
  await press('Sell', 'tab');
  await press('Start selling');
  await fill('Handle', `yuri.${randomUUID().slice(0, 4)}`);
  await press('Save');
  await waitForText('Add your first link or product');
}

// Edits to a seeded page are made offline, so they never leave the scene's browser context.
export const editorScenes: Scene[] = [
  {
    name: 'editor-seeded',
    login: accounts.mira,
    async run(tools) {
      const { page, capture, fill, press, waitForText } = tools;
      await openEditor(tools);
      await capture('editor');
      await press(/New video every Friday/);
      await capture('editor-link');
      await press(/Mira's Piano Room/);
      await capture('editor-profile');
      await press('Done');
      await press('Add a block');
      await capture('editor-add');
      await press(/Something you sell/);
      await waitForText('On your page');
      await capture('editor-product-picker');
      await page
        .getByRole('button', { name: /On your page/ })
        .first()
        .click();
      await capture('editor-product');
      await page.context().setOffline(true);
      await press(/Ask about private lessons/);
      await press('Hide from page');
      await press(/Practice clips on Instagram/);
      await fill('Address', 'instagram');
      await capture('editor-offline-invalid');
      await press('Delete block');
      await capture('editor-undo');
      await press('Add a block');
      await press(/A site, channel/);
      await capture('editor-appended-link');
    },
  },
  {
    name: 'editor-new-page',
    login: 'new',
    async run(tools) {
      const { page, capture, fill, press, waitForText } = tools;
      await createPage(tools);
      await capture('editor-empty');
      await press('Add a block');
      await press(/Something you sell/);
      await waitForText('No products yet');
      await capture('editor-no-products');
      await press('Close');
      await press(/Add your first link or product/);
      await press(/A site, channel/);
      await capture('editor-new-link');
      await page.route('**/documents:commit*', (route) =>
        route.fulfill({
          status: 403,
          json: { error: { status: 'PERMISSION_DENIED', message: 'Refused by the scene.' } },
        }),
      );
      await fill('Label', 'Shop');
      await fill('Address', 'example.com/shop');
      await press('Done');
      await waitForText('Not saved.');
      await capture('editor-refused');
      await press(/Shop/);
      await press('Delete block');
      await page.getByText('Block deleted').waitFor({ state: 'detached' });
      await waitForText("hasn't been removed yet");
      await capture('editor-refused-delete');
      await press(/Yuri Choi/);
      await fill('Title', 'Yuri '.repeat(limits.maxTitleLength));
      await capture('editor-too-long');
      await press('Done');
      await capture('editor-discard-text');
    },
  },
  {
    name: 'editor-avatar',
    login: 'new',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await createPage(tools);
      await press(/Yuri Choi/);
      await page.route('**/dispatchAction', (route) => route.abort());
      const fileChooser = page.waitForEvent('filechooser');
      await press('Add photo');
      await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png'));
      await capture('editor-avatar-uploading');
      await waitForText("Can't reach Madang");
      await capture('editor-avatar-failed');
    },
  },
  {
    name: 'editor-unloaded',
    login: accounts.mira,
    async run({ page, capture, press, waitForText }) {
      await press(/Sell/, 'tab');
      await waitForText('Edit page');
      // An unanswered request keeps the listener waiting.
      await page.route('**/Listen/**', () => undefined);
      await press('Edit page');
      await capture('editor-loading');
      await page.context().setOffline(true);
      await waitForText("Couldn't load this");
      await capture('editor-failed');
    },
  },
  {
    name: 'editor-dark',
    login: accounts.mira,
    colorScheme: 'dark',
    async run(tools) {
      await openEditor(tools);
      await tools.press(/New video every Friday/);
      await tools.capture('editor-dark');
    },
  },
  {
    name: 'editor-korean',
    login: accounts.hana,
    language: 'ko',
    width: 320,
    async run({ page, capture, fill, press, waitForText }) {
      await press(/판매/, 'tab');
      await press('페이지 편집');
      await waitForText('달빛 자장가 악보집');
      await capture('editor-korean-320');
      await page.context().setOffline(true);
      await press(/일요일 밤 라이브$/);
      await fill('링크 이름', '일요일 밤 열 시에 시작하는 잠들기 전 피아노 라이브 다시 보기');
      // About the height that a keyboard leaves on a small phone.
      await page.setViewportSize({ width: 320, height: 480 });
      await capture('editor-korean-320-short');
    },
  },
];
