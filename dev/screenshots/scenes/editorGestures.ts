import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import { addLink, createPage } from './editorSteps';
import type { Scene } from '../Scene';

const LONG_PRESS_MS = 800;

/** Puts the mouse button down on the right part of a row, and returns that point. */
async function grabRow(page: Page, label: string) {
  const box = await page.getByRole('button', { name: label }).last().boundingBox();
  assert(box, `The row ${label} is not visible.`);
  const point = { x: box.x + box.width * 0.8, y: box.y + box.height / 2 };
  await page.mouse.move(point.x, point.y);
  await page.mouse.down();
  return point;
}

async function assertLabels(page: Page, expectedLabels: string[]) {
  await page.getByText('Saved').waitFor();
  const labels = page.getByText(/^(Boutique|Journal|Lessons)$/).filter({ visible: true });
  assert.deepEqual(await labels.allTextContents(), expectedLabels);
}

/** Drags and swipes with the mouse, and fails unless each gesture has its effect. */
export const editorGestureScene: Scene = {
  name: 'editor-gestures',
  login: 'new',
  async run(tools) {
    const { page, capture, press, waitForText } = tools;
    await createPage(tools);
    await addLink(tools, 'Boutique', 'smartstore.naver.com/yuri');
    await addLink(tools, 'Journal', 'brunch.co.kr/@yuri');
    await addLink(tools, 'Lessons', 'open.kakao.com/o/yuri');
    await waitForText('Saved');

    const dragStart = await grabRow(page, 'Boutique');
    await page.waitForTimeout(LONG_PRESS_MS);
    await page.mouse.move(dragStart.x, dragStart.y + 135, { steps: 30 });
    await capture('editor-dragging');
    await page.mouse.up();
    await waitForText('Saving…');
    await assertLabels(page, ['Journal', 'Lessons', 'Boutique']);

    const swipeStart = await grabRow(page, 'Lessons');
    await page.mouse.move(swipeStart.x - 30, swipeStart.y);
    await page.mouse.move(swipeStart.x - 190, swipeStart.y, { steps: 10 });
    await capture('editor-swiping');
    await page.mouse.up();
    await waitForText('Block deleted');
    await capture('editor-undo');
    await press('Undo');
    await assertLabels(page, ['Journal', 'Lessons', 'Boutique']);
  },
};
