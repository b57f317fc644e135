import type { Browser } from 'playwright-core';

import { openScene } from './openScene';
import { accountScenes } from './scenes/account';
import { editorScenes } from './scenes/editor';
import { firstSaleScene } from './scenes/firstSale';
import { libraryScenes } from './scenes/library';
import { productScenes } from './scenes/products';
import { reviewScenes } from './scenes/review';
import { sellScenes } from './scenes/sell';

const scenes = [
  ...accountScenes,
  ...editorScenes,
  ...libraryScenes,
  ...productScenes,
  ...reviewScenes,
  ...sellScenes,
  firstSaleScene,
];

/** Runs the scenes whose name contains `nameFilter`. */
export async function captureApp(browser: Browser, outputDirectory: string, nameFilter: string) {
  for (const scene of scenes.filter(({ name }) => name.includes(nameFilter))) {
    const tools = await openScene(browser, scene, outputDirectory);
    try {
      await scene.run(tools);
    } catch (error) {
      await tools.capture(`${scene.name}-failed`);
      throw error;
    }
    await tools.page.context().close();
  }
}
