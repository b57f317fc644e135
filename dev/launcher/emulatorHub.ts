import * as z from 'zod';

import devConfig from '@/firebase.dev.json';

import { fetchOrThrow } from '../fakes/fetchOrThrow';

const HUB_URL = `http://${devConfig.emulators.hub.host}:${devConfig.emulators.hub.port}`;

const runningEmulatorsSchema = z.object({ firestore: z.object({ pid: z.int() }) });

export async function getFirestorePid(): Promise<number> {
  const response = await fetchOrThrow(`${HUB_URL}/emulators`);
  return runningEmulatorsSchema.parse(await response.json()).firestore.pid;
}

export async function setTriggersEnabled(isEnabled: boolean): Promise<void> {
  const endpoint = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  await fetchOrThrow(`${HUB_URL}/functions/${endpoint}`, { method: 'PUT' });
}
