import { createStorefrontApp } from '@/functions/src/storefront/createStorefrontApp';
import { getTodaysTraffic } from '@/tests/support/server/insightFactories';
import { addBlocks } from '@/tests/support/server/storedDocuments';
import { USER_AGENTS } from '@/tests/support/userAgents';

import { BASE_URL, createTestStorefront } from './createTestStorefront';

export const NO_TRAFFIC = {
  visitsBySource: {},
  tapsByBlock: {},
  tapsBySocialLink: {},
  viewsByProduct: {},
};

/** The page `mira` with a link, a product and an Instagram icon. */
export async function createBeaconStorefront() {
  const storefront = await createTestStorefront();
  const { context, seller, publishPage } = storefront;
  await addBlocks(context, seller.userId, [{ label: 'Shop' }]);
  const { blocks } = await publishPage({ socialLinks: { instagram: 'mira' } });
  const findBlockId = (kind: string) => blocks.find((block) => block.kind === kind)!.id;

  /** Starts another instance of the function. */
  function createBeaconSender() {
    const app = createStorefrontApp(context);
    return async (fields: object, headers: Record<string, string> = {}) =>
      app.request('/-/beacon', {
        method: 'POST',
        body: JSON.stringify({
          kind: 'load',
          handle: 'mira',
          referrer: '',
          utmSource: '',
          ...fields,
        }),
        headers: { origin: new URL(BASE_URL).origin, 'user-agent': USER_AGENTS.safari, ...headers },
      });
  }

  return {
    ...storefront,
    blockIds: { link: findBlockId('link'), product: findBlockId('product') },
    createBeaconSender,
    advanceClock: (durationMs: number) =>
      context.clock.setCurrentTime(new Date(context.clock.getCurrentTime().getTime() + durationMs)),
    getTraffic: () => getTodaysTraffic(context, seller.userId),
  };
}
