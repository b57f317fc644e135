import path from 'node:path';

import { limits } from '@/domain/limits';
import { ROOT_DIRECTORY } from '@/scripts/paths';

import { editorGestureScene } from './editorGestures';
import { editorSheetScenes } from './editorSheets';
import { createPage } from './editorSteps';
import { accounts } from '../../seed/accounts';
import type { Scene } from '../Scene';

export const editorScenes: Scene[] = [
  editorGestureScene,
  ...editorSheetScenes,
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
      await capture('editor-avatar-crop');
      await page.getByTestId('crop-dialog').getByRole('button', { name: 'Done' }).click();
      await waitForText('Stopped at');
      await capture('editor-avatar-failed');
      await page.context().setOffline(true);
      await capture('editor-avatar-offline');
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
];
