import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/scripts/paths';

import { getFakesUrl, LOOPBACK_HOST, ports } from '../addresses';
import { fetchOrThrow } from '../fakes/fetchOrThrow';
import { launchChromium } from '../launchChromium';
import { captureApp } from './captureApp';
import { captureStorefront } from './captureStorefront';
import { loopbackNetwork } from '../launcher/network';
import {
  assertStackCanStart,
  createTemporaryStackOptions,
  seedBackend,
  startBackend,
} from '../launcher/stack';
import { startMetro } from '../launcher/startMetro';
import { supervise, type Supervisor } from '../launcher/supervise';
import { warmFunctions } from '../launcher/warmFunctions';

const METRO_URL = `http://${LOOPBACK_HOST}:${ports.metro}`;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** `npm run screenshots -- editor` captures only the scenes with that word in their name. */
const NAME_FILTER = process.argv[2] ?? '';

async function isDevStackRunning(): Promise<boolean> {
  const healthUrls = [`${getFakesUrl(LOOPBACK_HOST)}/health`, `${METRO_URL}/status`];
  const results = await Promise.allSettled(healthUrls.map((url) => fetchOrThrow(url)));
  return results.every(({ status }) => status === 'fulfilled');
}

async function startSeededStack(supervisor: Supervisor): Promise<void> {
  await assertStackCanStart(loopbackNetwork, { hasMetro: true });
  const options = await createTemporaryStackOptions(supervisor);
  await Promise.all([startBackend(supervisor, options), startMetro(supervisor, options)]);
  await seedBackend(supervisor);
  await warmFunctions(supervisor.signal);
}

/** With a cold Metro cache, the first bundle takes longer than Playwright's navigation timeout. */
async function buildPreviewBundle(signal: AbortSignal): Promise<void> {
  const html = await (await fetchOrThrow(METRO_URL, { signal })).text();
  for (const [bundlePath] of html.matchAll(/(?<=<script src=")\/[^"]+/g)) {
    await (await fetchOrThrow(`${METRO_URL}${bundlePath}`, { signal })).arrayBuffer();
  }
}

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
  console.log(`The screenshots are in ${OUTPUT_DIRECTORY}.`);
}

void supervise(captureScreenshots);
