import { accounts } from '../../seed/accounts';
import type { Scene, SceneTools } from '../Scene';

const SCREENS = [
  ['reports', /Reports/],
  ['takedowns', /Take down by address, or restore/],
  ['members', /Add or remove people/],
] as const;

/** Captures the hub and its screens, none of which is cached, after `changeNetwork`. */
function createStateScene(
  state: 'loading' | 'failed' | 'offline',
  changeNetwork: (tools: SceneTools) => Promise<unknown>,
): Scene {
  async function run(tools: SceneTools) {
    const { page, capture, press, waitForText } = tools;
    async function captureState(name: string) {
      if (state !== 'loading') await waitForText("Couldn't load this");
      await capture(`moderation-${name}-${state}`);
    }

    await press(/Sell/, 'tab');
    await waitForText('Staff tools');
    await changeNetwork(tools);
    await press(/Staff tools/);
    await captureState('hub');
    for (const [name, label] of SCREENS) {
      await page.getByRole('button', { name: label }).last().click();
      await captureState(name);
      await press('Back');
    }
  }

  return { name: `moderation-state-${state}`, login: accounts.staff, run };
}

const SERVER_REQUESTS = /Listen\/channel|dispatchAction/;

export const moderationStateScenes: Scene[] = [
  createStateScene('loading', ({ page }) => page.route(SERVER_REQUESTS, () => undefined)),
  createStateScene('failed', ({ page }) => page.route(SERVER_REQUESTS, (route) => route.abort())),
  createStateScene('offline', ({ page }) => page.context().setOffline(true)),
  {
    name: 'moderation-state-empty',
    login: accounts.staff,
    async run({ capture, press, waitForText }) {
      await press(/Sell/, 'tab');
      await press(/Staff tools/);
      await press(/\d.*Reports/);
      await press('Dismissed', 'tab');
      await waitForText('No reports here');
      await capture('moderation-reports-empty');
    },
  },
];
