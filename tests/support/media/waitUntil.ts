import { setImmediate } from 'node:timers/promises';

const CONDITION_TIMEOUT_MS = 10_000;

export async function waitUntil(isMet: () => boolean): Promise<void> {
  const deadline = Date.now() + CONDITION_TIMEOUT_MS;
  while (!isMet()) {
    if (Date.now() > deadline) throw new Error(`Timeout while waiting for ${isMet.toString()}.`);
    await setImmediate();
  }
}
