import { chooseOption, holdPageWrites, openSeededEditor } from './editorSteps';
import { accounts } from '../../seed/accounts';
import type { Scene } from '../Scene';

export const editorSheetScenes: Scene[] = [
  {
    name: 'editor-sheets-blocks',
    login: accounts.mira,
    async run(tools) {
      const { page, capture, fill, press, waitForText } = tools;
      await openSeededEditor(tools);
      await capture('editor');
      // A held write also stalls Firestore's new listeners, so the picker opens before any edit.
      await press('Add a block');
      await capture('editor-add');
      await press(/Something you sell/);
      await waitForText('On your page');
      await capture('editor-product-picker');
      await press(/Jazz piano from zero.*On your page/);
      await chooseOption(tools, 'Large card');
      await capture('editor-product-large');
      await chooseOption(tools, 'Compact card');
      await capture('editor-product-compact');
      await press('Done');
      await press(/New video every Friday/);
      await capture('editor-link');
      await press(/^.?Schedule/);
      await capture('editor-schedule-unset');
      await press('Add a start time');
      await press('Add an end time');
      await capture('editor-schedule');
      await press('Start');
      await press('Next month');
      await page.getByText('20', { exact: true }).last().click();
      await press('Done');
      await capture('editor-schedule-invalid');
      await press('Remove the start time');
      await press('Done');
      await press('Add a block');
      await press(/A line between/);
      await capture('editor-divider');
      await press('Done');
      await press('Add a block');
      await press(/A note or/);
      await fill('Content', 'Lessons resume in March.\n3월에 레슨을 다시 시작해요.');
      await capture('editor-text');
      await page.context().setOffline(true);
      await press(/Ask about private lessons/);
      await press('Hide from page');
      await press(/Practice clips on Instagram/);
      await fill('Address', 'instagram');
      await capture('editor-offline-invalid');
    },
  },
  {
    name: 'editor-sheets-profile',
    login: accounts.mira,
    async run(tools) {
      const { capture, fill, press } = tools;
      await openSeededEditor(tools);
      await press(/Mira's Piano Room/);
      await capture('editor-profile');
      await press(/Social icons/);
      await fill('TikTok', 'mira.piano');
      await fill('Instagram', '@mira.piano');
      await fill('YouTube', 'vimeo.com/mira');
      await capture('editor-social-links');
      await fill('YouTube', 'mira');
      await press('Theme');
      for (const theme of ['Blossom', 'Midnight', 'Forest']) {
        await chooseOption(tools, theme);
        await capture(`editor-theme-${theme.toLowerCase()}`);
      }
    },
  },
  {
    name: 'editor-sheets-dark',
    login: accounts.mira,
    colorScheme: 'dark',
    async run(tools) {
      await openSeededEditor(tools);
      await tools.press('Theme');
      await chooseOption(tools, 'Ink');
      await tools.capture('editor-dark-theme');
      await tools.press(/Jazz piano from zero/);
      await tools.capture('editor-dark');
      await tools.page.context().setOffline(true);
      await tools.page.setViewportSize({ width: 320, height: 568 });
      await tools.capture('editor-dark-320');
    },
  },
  {
    name: 'editor-sheets-korean',
    login: accounts.hana,
    language: 'ko',
    width: 320,
    async run(tools) {
      const { page, capture, fill, press, waitForText } = tools;
      await holdPageWrites(tools);
      await press(/판매/, 'tab');
      await press('페이지 편집');
      await waitForText('달빛 자장가 악보집');
      await capture('editor-korean-320');
      await press('테마');
      await capture('editor-korean-320-theme');
      await press(/달빛 자장가 악보집/);
      await chooseOption(tools, '큰 카드');
      await capture('editor-korean-320-product');
      await page.context().setOffline(true);
      await press(/일요일 밤 라이브$/);
      await press(/공개 기간/);
      await press('시작 시간 추가');
      await capture('editor-korean-320-schedule');
      await press('이전 단계');
      await fill('링크 이름', '일요일 밤 열 시에 시작하는 잠들기 전 피아노 라이브 다시 보기');
      // About the height that a keyboard leaves on a small phone.
      await page.setViewportSize({ width: 320, height: 480 });
      await capture('editor-korean-320-short');
    },
  },
];
