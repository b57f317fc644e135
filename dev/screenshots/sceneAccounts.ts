import { createTranslator } from '@/i18n/createTranslator';
import { createTestContext } from '@/tests/support/server/createTestContext';

import { PROJECT_ID } from '../addresses';
import { emulatorEnvironment } from '../emulatorEnvironment';
import type { Scene, SceneTools } from './Scene';

/** Lets a scene create its own accounts and products with the tests' factories. */
export function createSceneContext() {
  Object.assign(process.env, emulatorEnvironment);
  return createTestContext({ projectId: PROJECT_ID });
}

/** For a scene without a `login`. Ends on the Sell tab. */
export async function signInToSell(
  { fill, press }: SceneTools,
  { email, password }: { email: string; password: string },
  language: Scene['language'] = 'en',
): Promise<void> {
  const translate = createTranslator(language);
  await fill(translate('auth.email'), email);
  await fill(translate('auth.password'), password);
  await press(translate('auth.signIn'));
  await press(new RegExp(translate('common.sellTab')), 'tab');
}
