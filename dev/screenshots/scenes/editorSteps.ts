import { randomUUID } from 'node:crypto';

import type { SceneTools } from '../Scene';

/** Leaves each of the editor's writes unanswered, so that a seeded page does not change. */
export async function holdPageWrites({ page }: SceneTools) {
  await page.route('**/documents:commit*', () => undefined);
}

export async function openSeededEditor(tools: SceneTools) {
  await holdPageWrites(tools);
  await tools.press(/Sell/, 'tab');
  await tools.press('Edit page');
  // The list renders its rows in batches, and each product row then loads its cover.
  await tools.waitForText('Ask about private lessons');
  await tools.page.getByText('Loading', { exact: true }).first().waitFor({ state: 'detached' });
}

export async function createPage({ fill, press, waitForText }: SceneTools) {
  await press('Sell', 'tab');
  await press('Start selling');
  await fill('Handle', `yuri.${randomUUID().slice(0, 4)}`);
  await press('Save');
  await waitForText('Add your first link or product');
}

export async function addLink({ fill, press }: SceneTools, label: string, address: string) {
  await press('Add a block');
  await press(/A site, channel/);
  await fill('Label', label);
  await fill('Address', address);
  await press('Done');
}

export function chooseOption({ page }: SceneTools, name: string) {
  return page.getByRole('radio', { name }).click();
}
