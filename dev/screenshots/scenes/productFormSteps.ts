import type { Page } from 'playwright-core';

import { createSeller } from '@/tests/support/server/userFactories';

import type { SceneTools } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

export async function chooseFiles(
  { page, press }: SceneTools,
  button: string,
  files: ChosenFile[],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(button)]);
  await chooser.setFiles(files);
}

/** Signs in as a new creator, and opens the type picker. */
export async function openNewProduct(tools: SceneTools): Promise<void> {
  await signInToSell(tools, await createSeller(createSceneContext()));
  await tools.press(/Products/);
  await tools.press('Create product');
}

/** From the type picker, fills in the details and opens the third step. */
export async function fillDetails({ fill, press }: SceneTools, type: RegExp, title: string) {
  await press(type);
  await fill('Title', title);
  await fill('Price', '55,000');
  await press('Next');
}
