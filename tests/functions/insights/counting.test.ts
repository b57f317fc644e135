import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { Hono } from 'hono';

import { getInsightCollections } from '@/functions/src/insights/collections';
import { createEventRecorder } from '@/functions/src/insights/createEventRecorder';
import { createWriteCoalescer } from '@/functions/src/insights/createWriteCoalescer';
import { getPromotionCounts } from '@/functions/src/insights/getPromotionCounts';
import { countPromotionEvents } from '@/functions/src/storefront/insights/countPromotionEvents';
import {
  createEventCounter,
  type EventCounter,
} from '@/functions/src/storefront/insights/createEventCounter';
import type { StorefrontEnv } from '@/functions/src/storefront/StorefrontEnv';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { addTraffic, getTodaysTraffic } from '@/tests/support/server/insightFactories';
import { CRAWLER_USER_AGENTS, USER_AGENTS } from '@/tests/support/userAgents';

const context = createTestContext();

async function listShards(ownerId: string) {
  const { trafficShards } = getInsightCollections(context.firestore);
  const { docs } = await trafficShards.where('ownerId', '==', ownerId).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Writes 24 times in sequence, so that some of the 8 shards are written more than once. */
async function addVisitsAndTaps(ownerId: string): Promise<void> {
  for (let index = 0; index < 12; index++) {
    await addTraffic(context, ownerId, { visitsBySource: { direct: 1 } });
    await addTraffic(context, ownerId, { tapsByBlock: { constructor: 1 } });
  }
}

test('a write keeps the other counts of its shard', async () => {
  const ownerId = randomUUID();

  await addVisitsAndTaps(ownerId);

  expect(await getTodaysTraffic(context, ownerId)).toMatchObject({
    visitsBySource: { direct: 12 },
    tapsByBlock: { constructor: 12 },
  });
});

test('a day’s writes are spread over several shards', async () => {
  const ownerId = randomUUID();

  await addVisitsAndTaps(ownerId);

  expect((await listShards(ownerId)).length).toBeGreaterThan(1);
});

test.each([
  ['2027-01-10T14:59:59Z', '2027-01-10'],
  ['2027-01-10T15:00:00Z', '2027-01-11'],
])('a visit at %s counts on the Seoul day %s', async (time, isoDate) => {
  const ownerId = randomUUID();
  context.clock.setCurrentTime(new Date(time));

  await createEventRecorder(context).recordTraffic(ownerId, { visitsBySource: { direct: 1 } });

  expect(await listShards(ownerId)).toMatchObject([{ isoDate }]);
});

test('a day’s counts expire after 180 days', async () => {
  const ownerId = randomUUID();

  await addTraffic(context, ownerId, { isoDate: '2027-01-01', visitsBySource: { direct: 1 } });

  expect(await listShards(ownerId)).toMatchObject([
    { expiresAt: new Date('2027-06-30T00:00+09:00') },
  ]);
});

test('the items that arrive during a write share the next write', async () => {
  const enqueueWrite = createWriteCoalescer<number>();
  const writes: number[][] = [];
  const laterResults: Promise<void>[] = [];
  async function writeItems(items: number[]) {
    writes.push([...items]);
    for (const item of items.includes(1) ? [2, 3] : []) {
      laterResults.push(enqueueWrite('page', item, writeItems));
      await setImmediate();
    }
  }

  await enqueueWrite('page', 1, writeItems);
  await Promise.all(laterResults);

  expect(writes).toEqual([[1], [2, 3]]);
});

test('a failed write does not block the next', async () => {
  const enqueueWrite = createWriteCoalescer<number>();
  await Promise.allSettled([enqueueWrite('page', 1, () => Promise.reject(new Error('Timeout.')))]);

  await expect(enqueueWrite('page', 2, () => Promise.resolve())).resolves.toBeUndefined();
});

describe('a promotion', () => {
  function createPromotionApp(overrides: Partial<EventCounter> = {}) {
    const promotion = { id: randomUUID(), ownerId: 'mira' };
    const eventCounter = { ...createEventCounter(context), ...overrides };
    const app = new Hono<StorefrontEnv>().get('/:event', async (c) => {
      c.set('server', context);
      c.set('eventCounter', eventCounter);
      await countPromotionEvents(c, c.req.param('event') === 'tap' ? 'tap' : 'view', [promotion]);
      return c.body(null, 204);
    });
    return {
      sendRequest: async (path: string, { method = 'GET', headers = {} } = {}) =>
        app.request(path, { method, headers: { 'user-agent': USER_AGENTS.safari, ...headers } }),
      getCounts: () => getPromotionCounts(context.firestore, promotion.id),
    };
  }

  test('counts concurrent views and taps', async () => {
    const { sendRequest, getCounts } = createPromotionApp();

    await Promise.all(['/view', '/tap', '/view', '/view'].map((path) => sendRequest(path)));

    expect(await getCounts()).toEqual({ viewCount: 3, tapCount: 1 });
  });

  test('does not block the response with a write that never settles', async () => {
    const { sendRequest } = createPromotionApp({
      recordPromotionEvent: () => new Promise(() => undefined),
    });

    expect((await sendRequest('/view')).status).toBe(204);
  });

  test.each([
    ['a crawler', { headers: { 'user-agent': CRAWLER_USER_AGENTS.kakaoTalk } }],
    ['a prefetch', { headers: { 'sec-purpose': 'prefetch;prerender' } }],
    ['a HEAD request', { method: 'HEAD' }],
  ])('does not count %s', async (_name, init) => {
    const { sendRequest, getCounts } = createPromotionApp();

    await sendRequest('/view', init);

    expect(await getCounts()).toEqual({ viewCount: 0, tapCount: 0 });
  });
});
