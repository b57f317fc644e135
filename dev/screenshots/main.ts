import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/scripts/paths';

import { launchChromium } from '../launchChromium';
import { captureApp } from './captureApp';
import { captureCreatorPages } from './captureCreatorPages';
import { capturePlatformPages } from './capturePlatformPages';
import { captureStorefront } from './captureStorefront';
import { buildPreviewBundle, isDevStackRunning, startSeededStack } from '../launcher/previewStack';
import { supervise, type Supervisor } from '../launcher/supervise';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** `npm run screenshots -- editor` captures only the scenes with that word in their name. */
const NAME_FILTER = process.argv[2] ?? '';

async function captureScreenshots(supervisor: Supervisor): Promise<void> {
  const browser = await launchChromium();
  // Closing the browser also interrupts a capture in progress.
  supervisor.signal.addEventListener('abort', () => void browser.close());

  if (await isDevStackRunning()) console.log('Using the running "npm run dev" and its data.');
  else await startSeededStack(supervisor);

  console.log('Bundling the preview…');
  await buildPreviewBundle(supervisor.signal);
  console.log('Capturing…');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await captureApp(browser, OUTPUT_DIRECTORY, NAME_FILTER);
  if ('storefront'.includes(NAME_FILTER)) await captureStorefront(browser, OUTPUT_DIRECTORY);
  if ('creator-page'.includes(NAME_FILTER)) await captureCreatorPages(browser, OUTPUT_DIRECTORY);
  if ('platform'.includes(NAME_FILTER)) await capturePlatformPages(browser, OUTPUT_DIRECTORY);
  console.log(`The screenshots are in ${OUTPUT_DIRECTORY}.`);
}

void supervise(captureScreenshots);
