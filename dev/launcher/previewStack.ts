import { getFakesUrl, LOOPBACK_HOST, METRO_URL } from '../addresses';
import { loopbackNetwork } from './network';
import {
  assertStackCanStart,
  createTemporaryStackOptions,
  seedBackend,
  startBackend,
} from './stack';
import { startMetro } from './startMetro';
import type { Supervisor } from './supervise';
import { warmFunctions } from './warmFunctions';
import { fetchOrThrow } from '../fakes/fetchOrThrow';

export async function isDevStackRunning(): Promise<boolean> {
  const healthUrls = [`${getFakesUrl(LOOPBACK_HOST)}/health`, `${METRO_URL}/status`];
  const results = await Promise.allSettled(healthUrls.map((url) => fetchOrThrow(url)));
  return results.every(({ status }) => status === 'fulfilled');
}

/** Starts a stack with Metro, whose data is deleted when it stops. */
export async function startSeededStack(supervisor: Supervisor): Promise<void> {
  await assertStackCanStart(loopbackNetwork, { hasMetro: true });
  const options = await createTemporaryStackOptions(supervisor);
  await Promise.all([startBackend(supervisor, options), startMetro(supervisor, options)]);
  await seedBackend(supervisor);
  await warmFunctions(supervisor.signal);
}

/** With a cold Metro cache, the first bundle takes longer than Playwright's navigation timeout. */
export async function buildPreviewBundle(signal: AbortSignal): Promise<void> {
  const html = await (await fetchOrThrow(METRO_URL, { signal })).text();
  for (const [bundlePath] of html.matchAll(/(?<=<script src=")\/[^"]+/g)) {
    await (await fetchOrThrow(`${METRO_URL}${bundlePath}`, { signal })).arrayBuffer();
  }
}
