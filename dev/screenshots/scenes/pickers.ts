import { openSeededEditor } from './editorSteps';
import { accounts } from '../../seed/accounts';
import { portrait } from '../../seed/art/portrait';
import { renderJpeg } from '../../seed/art/svg';
import type { Scene, SceneTools } from '../Scene';

async function pickPhoto({ page, press }: SceneTools, buttonName: string | RegExp) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(buttonName)]);
  const buffer = await renderJpeg(portrait);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByTestId('crop-dialog').waitFor();
}

export const pickerScenes: Scene[] = [
  {
    name: 'picker-avatar-and-date',
    login: accounts.mira,
    async run(tools) {
      const { page, capture, press } = tools;
      await openSeededEditor(tools);
      await press(/Mira's Piano Room/);
      await pickPhoto(tools, 'Change photo');
      await capture('crop-avatar');
      await press('Zoom in');
      await press('Zoom in');
      await page.mouse.move(200, 380);
      await page.mouse.down();
      await page.mouse.move(200, 460, { steps: 10 });
      await page.mouse.up();
      await capture('crop-avatar-zoomed');
      await press('Cancel');
      await press('Done');
      await press(/New video every Friday/);
      await press(/^.?Schedule/);
      await press('Add a start time');
      await press('Start');
      await capture('date-time-picker');
    },
  },
  {
    name: 'picker-cover-korean-dark',
    login: accounts.hana,
    language: 'ko',
    colorScheme: 'dark',
    width: 320,
    async run(tools) {
      const { capture, press } = tools;
      await press(/판매/, 'tab');
      await press(/상품/);
      await press(/달빛 자장가 악보집.*₩/);
      await pickPhoto(tools, '표지 바꾸기');
      await capture('crop-cover-korean-dark-320');
    },
  },
];
