import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller } from '@/tests/support/server/userFactories';
import { CRAWLER_USER_AGENTS, USER_AGENTS } from '@/tests/support/userAgents';

import { createBeaconStorefront, NO_TRAFFIC } from './createBeaconStorefront';
import { BASE_URL } from './createTestStorefront';

let storefront: Awaited<ReturnType<typeof createBeaconStorefront>>;
let sendBeacon: ReturnType<typeof storefront.createBeaconSender>;

async function listTodaysShards() {
  const { firestore, clock } = storefront.context;
  const isoDate = clock.getCurrentTime().toISOString().slice(0, 10);
  return (await firestore.collection('trafficShards').where('isoDate', '==', isoDate).get()).docs;
}

beforeAll(async () => {
  storefront = await createBeaconStorefront();
});

// Each test has a day and an instance of its own.
beforeEach(() => {
  storefront.advanceClock(24 * 60 * 60_000);
  sendBeacon = storefront.createBeaconSender();
});

test('a load of the creator’s page is a visit from its source', async () => {
  await sendBeacon({ referrer: 'https://l.instagram.com/' });

  expect(await storefront.getTraffic()).toEqual({
    ...NO_TRAFFIC,
    visitsBySource: { instagram: 1 },
  });
});

test('an arrival at a product page is a visit and a view', async () => {
  await sendBeacon({ productId: storefront.product.id, utmSource: 'youtube' });

  expect(await storefront.getTraffic()).toMatchObject({
    visitsBySource: { youtube: 1 },
    viewsByProduct: { [storefront.product.id]: 1 },
  });
});

test('a product opened from the creator’s page is a view and no visit', async () => {
  const productId = storefront.product.id;

  await sendBeacon({ productId, referrer: `${BASE_URL}/Mira` });

  expect(await storefront.getTraffic()).toEqual({
    ...NO_TRAFFIC,
    viewsByProduct: { [productId]: 1 },
  });
});

test.each(['/mira', '/mira/seller', '/mira/p/waltz', '/-/receipts/ORDER'])(
  'a return to the page from %s is no visit',
  async (path) => {
    await sendBeacon({ referrer: `${BASE_URL}${path}` });

    expect(await storefront.getTraffic()).toEqual(NO_TRAFFIC);
  },
);

test('another page of the same product’s slots is no view', async () => {
  const productId = storefront.product.id;

  await sendBeacon({ productId, referrer: `${BASE_URL}/mira/p/${productId}` });

  expect(await storefront.getTraffic()).toEqual(NO_TRAFFIC);
});

test.each(['', '/', '/mirabelle'])('an arrival from "%s" of Madang is a visit', async (path) => {
  await sendBeacon({ referrer: `${BASE_URL}${path}` });

  expect((await storefront.getTraffic()).visitsBySource).toEqual({ madang: 1 });
});

test.each(['link', 'product'] as const)('a tap counts for its %s block', async (kind) => {
  const blockId = storefront.blockIds[kind];

  await sendBeacon({ kind: 'tap', blockId });

  expect(await storefront.getTraffic()).toEqual({ ...NO_TRAFFIC, tapsByBlock: { [blockId]: 1 } });
});

test('a tap counts for its social icon', async () => {
  await sendBeacon({ kind: 'tap', platform: 'instagram' });

  expect((await storefront.getTraffic()).tapsBySocialLink).toEqual({ instagram: 1 });
});

test.each([
  ['handle', { handle: 'nobody' }],
  ['block', { kind: 'tap', blockId: 'unknown' }],
  ['social icon', { kind: 'tap', platform: 'twitch' }],
  ['product', { productId: 'unknown' }],
  ['product path', { productId: 'a/b' }],
])('a beacon for an unknown %s writes nothing', async (_name, fields) => {
  await sendBeacon(fields);

  expect(await listTodaysShards()).toEqual([]);
});

test('a beacon for another creator’s product writes nothing', async () => {
  const { context } = storefront;
  const otherProduct = await createProduct(context, await createSeller(context));

  await sendBeacon({ productId: otherProduct.id });

  expect(await listTodaysShards()).toEqual([]);
});

test('a malformed beacon is refused', async () => {
  expect((await sendBeacon({ kind: 'purchase' })).status).toBe(400);
});

test('a beacon from another site writes nothing', async () => {
  await sendBeacon({}, { origin: 'https://other.example' });

  expect(await listTodaysShards()).toEqual([]);
});

test.each(Object.entries({ ...CRAWLER_USER_AGENTS, unnamed: '' }))(
  'the %s crawler is not counted',
  async (_name, userAgent) => {
    await sendBeacon({}, { 'user-agent': userAgent });

    expect(await storefront.getTraffic()).toEqual(NO_TRAFFIC);
  },
);

test.each([
  ['kakaoTalkIos', 'kakaotalk'],
  ['kakaoTalkAndroid', 'kakaotalk'],
  ['instagram', 'instagram'],
  ['threads', 'threads'],
  ['naver', 'naver'],
  ['tikTok', 'tiktok'],
  ['facebook', 'facebook'],
  ['x', 'x'],
  ['google', 'google'],
] as const)('the in-app browser %s counts for %s without a referrer', async (name, source) => {
  await sendBeacon({}, { 'user-agent': USER_AGENTS[name] });

  expect((await storefront.getTraffic()).visitsBySource).toEqual({ [source]: 1 });
});

test('a beacon sets no cookie', async () => {
  expect((await sendBeacon({})).headers.getSetCookie()).toEqual([]);
});

test('a visit stores nothing but its count', async () => {
  await sendBeacon({ referrer: 'https://blog.example/me' }, { 'x-forwarded-for': '203.0.113.7' });

  expect((await listTodaysShards()).map((shard) => Object.keys(shard.data()).sort())).toEqual([
    ['expiresAt', 'isoDate', 'ownerId', 'tapCount', 'visitCount', 'visitsBySource'],
  ]);
});
