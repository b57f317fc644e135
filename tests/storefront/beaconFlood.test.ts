import { MAX_EVENTS_PER_MINUTE } from '@/functions/src/storefront/insights/createEventCounter';

import { createBeaconStorefront } from './createBeaconStorefront';

let storefront: Awaited<ReturnType<typeof createBeaconStorefront>>;
let sendBeacon: ReturnType<typeof storefront.createBeaconSender>;

function sendRepeatedly<Result>(count: number, send: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => send(index)));
}

beforeAll(async () => {
  storefront = await createBeaconStorefront();
});

// Each test has a day and an instance of its own.
beforeEach(() => {
  storefront.advanceClock(24 * 60 * 60_000);
  sendBeacon = storefront.createBeaconSender();
});

describe('after a flood from one address', () => {
  const headers = { 'x-forwarded-for': '203.0.113.7' };

  beforeEach(() => sendRepeatedly(MAX_EVENTS_PER_MINUTE + 30, () => sendBeacon({}, headers)));

  test('only 120 of its beacons are counted', async () => {
    expect((await storefront.getTraffic()).visitsBySource).toEqual({ direct: 120 });
  });

  test('another address is counted', async () => {
    await sendBeacon({ utmSource: 'x' }, { 'x-forwarded-for': '203.0.113.8' });

    expect((await storefront.getTraffic()).visitsBySource.x).toBe(1);
  });

  test('the address is counted again a minute later', async () => {
    storefront.advanceClock(61_000);

    await sendBeacon({ utmSource: 'x' }, headers);

    expect((await storefront.getTraffic()).visitsBySource.x).toBe(1);
  });

  test('no rate limit is stored', async () => {
    expect((await storefront.context.firestore.collection('rateLimits').get()).size).toBe(0);
  });
});

test('no count is lost among concurrent beacons on ten instances', async () => {
  const blockId = storefront.blockIds.link;

  await sendRepeatedly(10, () => {
    const send = storefront.createBeaconSender();
    return sendRepeatedly(60, (index) => send(index % 3 ? {} : { kind: 'tap', blockId }));
  });

  expect(await storefront.getTraffic()).toMatchObject({
    visitsBySource: { direct: 400 },
    tapsByBlock: { [blockId]: 200 },
  });
});
