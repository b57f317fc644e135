import { getPromotionCollection } from '@/functions/src/promotions/collections';
import { BATCH_TTL_MS } from '@/functions/src/storefront/platform/featured/createFeaturedRotation';
import { callAction } from '@/tests/support/server/callAction';
import { editProduct } from '@/tests/support/server/productFactories';
import {
  addAdCredit,
  copyPromotion,
  startPromotion,
} from '@/tests/support/server/promotionFactories';
import { startStorefrontServer } from '@/tests/support/server/startStorefrontServer';
import { USER_AGENTS } from '@/tests/support/userAgents';

import { createBrowserClient } from './createBrowserClient';
import { BASE_URL, createTestStorefront } from './createTestStorefront';
import { readText } from './readHtml';

jest.mock('firebase-functions/logger');

const BROWSER_HEADERS = { 'user-agent': USER_AGENTS.safari };
const CRAWLER_HEADERS = { 'user-agent': 'facebookexternalhit/1.1' };

let storefront: Awaited<ReturnType<typeof createTestStorefront>>;

beforeAll(async () => {
  storefront = await createTestStorefront();
});

afterEach(async () => {
  const { firestore } = storefront.context;
  await firestore.recursiveDelete(getPromotionCollection(firestore));
});

/** On a new instance, `mira` promotes her product for seven days, beside `copyCount` copies. */
async function createPromotedStorefront(copyCount = 0) {
  const { context, seller, product } = storefront;
  context.clock.setCurrentTime(new Date('2027-01-10T03:00:00Z'));
  await addAdCredit(context, seller, 7_000);
  const promotionId = await startPromotion(context, product);
  await copyPromotion(context, promotionId, copyCount);
  return {
    ...storefront,
    client: createBrowserClient(context),
    promotionId,
    tapPath: `/-/featured/${promotionId}`,
    getResults: () => callAction(context, seller, 'getPromotionResults', { promotionId }),
    advanceClock: (durationMs: number) =>
      context.clock.setCurrentTime(new Date(context.clock.getCurrentTime().getTime() + durationMs)),
  };
}

function listFeaturedIds(html: string): string[] {
  return [...html.matchAll(/\/-\/featured\/([\w-]+)/g)].map(([, promotionId = '']) => promotionId);
}

function countOccurrences(values: unknown[]): number[] {
  return [...new Set(values)].map((value) => values.filter((other) => other === value).length);
}

test.each([
  ['en', /Featured Advertising\..* Ad PDF Spring Etudes P Piano Room ₩20,000/],
  ['ko', /추천 상품 .*광고 상품이에요\. 광고 PDF Spring Etudes/],
])('the %s list shows the product as advertising', async (language, expectedText) => {
  const { client } = await createPromotedStorefront();

  const { html } = await client.get('/', { 'accept-language': language });

  expect(readText(html)).toMatch(expectedText);
});

test('the home page with a full list fits in 14 KB with gzip', async () => {
  const { client } = await createPromotedStorefront(5);

  const { bytes } = await client.get('/', { 'accept-language': 'ko', 'accept-encoding': 'gzip' });

  expect(bytes.length).toBeLessThan(14_000);
});

test('the approved title is shown while another awaits review', async () => {
  const { context, client, product } = await createPromotedStorefront();
  await editProduct(context, product, { title: 'Unreviewed title' });

  expect((await client.get('/')).html).toContain('Spring Etudes');
});

test('the list is absent once the only promotion has ended', async () => {
  const { context, client } = await createPromotedStorefront();
  context.clock.setCurrentTime(new Date('2027-01-17T03:00:00Z'));

  expect(readText((await client.get('/')).html)).not.toContain('Featured');
});

test('a stopped promotion leaves the list within 5 s', async () => {
  const { context, client, seller, promotionId, advanceClock } = await createPromotedStorefront();
  await client.get('/');
  await callAction(context, seller, 'stopPromotion', { promotionId });

  advanceClock(5_000);

  expect(listFeaturedIds((await client.get('/')).html)).toEqual([]);
});

test('a creator’s page carries no advertising', async () => {
  const { client } = await createPromotedStorefront();

  expect(listFeaturedIds((await client.get('/mira')).html)).toEqual([]);
});

describe('the rotation', () => {
  test.each([
    { promotionCount: 3, batchCount: 1, expectedViewCount: 2 },
    { promotionCount: 7, batchCount: 7, expectedViewCount: 6 },
    { promotionCount: 12, batchCount: 4, expectedViewCount: 2 },
  ])(
    'gives each of $promotionCount promotions each position equally often',
    async ({ promotionCount, batchCount, expectedViewCount }) => {
      const { client, advanceClock } = await createPromotedStorefront(promotionCount - 1);

      const placements: string[] = [];
      for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
        for (let visitIndex = 0; visitIndex < 6; visitIndex++) {
          const promotionIds = listFeaturedIds((await client.get('/')).html);
          placements.push(...promotionIds.map((id, position) => `${id} at ${position}`));
        }
        advanceClock(BATCH_TTL_MS + 1);
      }

      const placementCount = promotionCount * Math.min(promotionCount, 6);
      expect(countOccurrences(placements)).toEqual(Array(placementCount).fill(expectedViewCount));
    },
  );

  test('continues on a new instance where the previous one stopped', async () => {
    const { context } = await createPromotedStorefront(11);

    const firstPage = await createBrowserClient(context).get('/');
    const secondPage = await createBrowserClient(context).get('/');

    expect(new Set(listFeaturedIds(firstPage.html + secondPage.html)).size).toBe(12);
  });

  test('starts at a varying position on a new instance', async () => {
    const { context } = await createPromotedStorefront(1);

    const visits = Array.from({ length: 24 }, () => createBrowserClient(context).get('/'));
    const firstIds = (await Promise.all(visits)).map(({ html }) => listFeaturedIds(html)[0]);

    expect(new Set(firstIds).size).toBe(2);
  });
});

describe('counting', () => {
  test('each visit is a view, also behind the response cache', async () => {
    const { context, getResults } = await createPromotedStorefront();
    const { baseUrl, close } = await startStorefrontServer(context);

    await fetch(baseUrl, { headers: BROWSER_HEADERS });
    await fetch(baseUrl, { headers: BROWSER_HEADERS });
    close();

    expect(await getResults()).toEqual({ viewCount: 2, tapCount: 0 });
  });

  test('a tap is counted, and leads to the product', async () => {
    const { client, product, tapPath, getResults } = await createPromotedStorefront();

    const { location } = await client.get(tapPath, BROWSER_HEADERS);

    expect(location).toBe(`${BASE_URL}/mira/p/${product.id}`);
    expect(await getResults()).toEqual({ viewCount: 0, tapCount: 1 });
  });

  test('a tap after the end is not counted', async () => {
    const { context, client, tapPath, getResults } = await createPromotedStorefront();
    context.clock.setCurrentTime(new Date('2027-01-17T03:00:00Z'));

    await client.get(tapPath, BROWSER_HEADERS);

    expect(await getResults()).toMatchObject({ tapCount: 0 });
  });

  test('a crawler is not counted', async () => {
    const { client, tapPath, getResults } = await createPromotedStorefront();

    await client.get('/', CRAWLER_HEADERS);
    await client.get(tapPath, CRAWLER_HEADERS);

    expect(await getResults()).toEqual({ viewCount: 0, tapCount: 0 });
  });

  test('a view and a tap set no cookie', async () => {
    const { client, tapPath } = await createPromotedStorefront();

    const responses = await Promise.all(
      ['/', tapPath].map((path) => client.get(path, BROWSER_HEADERS)),
    );

    expect(responses.flatMap(({ headers }) => headers.getSetCookie())).toEqual([]);
  });
});

test('the home page is served when the promotions cannot be read', async () => {
  const { context, client, promotionId } = await createPromotedStorefront();
  await context.firestore.doc(`promotions/${promotionId}`).update({ dayCount: 'invalid' });

  expect((await client.get('/')).status).toBe(200);
});
