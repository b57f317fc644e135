import * as z from 'zod';

import { languageSchema } from '@/domain/language';

import type { FileStorage } from './FileStorage';
import { readJsonFile, type StorageServices } from './readJsonFile';

/** Outside every account's directory, so the choices outlast a sign-out and apply to sign-in. */
const PREFERENCES_PATH = 'preferences.json';

export const LANGUAGE_CHOICES = ['system', ...languageSchema.options] as const;
export const APPEARANCE_CHOICES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES).default('system'),
  appearance: z.enum(APPEARANCE_CHOICES).default('system'),
});
export type DevicePreferences = z.infer<typeof preferencesSchema>;

const preferencesFileSchema = z.object({ version: z.literal(1), preferences: preferencesSchema });

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export async function readPreferences(services: StorageServices): Promise<DevicePreferences> {
  const file = await readJsonFile(services, PREFERENCES_PATH, preferencesFileSchema);
  return file?.preferences ?? DEFAULT_PREFERENCES;
}

export function storePreferences(fileStorage: FileStorage, preferences: DevicePreferences) {
  const content: z.infer<typeof preferencesFileSchema> = { version: 1, preferences };
  return fileStorage.writeText(PREFERENCES_PATH, JSON.stringify(content));
}
