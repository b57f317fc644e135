import dayjs from 'dayjs';

import { getEntitlementId } from '@/domain/order';
import { republishPage } from '@/functions/src/pages/republishPage';
import { callAction } from '@/tests/support/server/callAction';
import {
  getPageTarget,
  getProductTarget,
  restoreContent,
  TAKEDOWN_KINDS,
  takeDownContent,
} from '@/tests/support/server/moderationFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { uploadFile, uploadImage } from '@/tests/support/server/uploadFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { createBuyerStorefront } from './createBuyerStorefront';
import { createTestStorefront } from './createTestStorefront';

async function createProductWithCover() {
  const { context, client, seller } = await createTestStorefront();
  const { storageKey: coverKey } = await uploadImage(context, seller);
  const product = await createProduct(context, seller, { coverKey });
  const getCoverStatus = async () => (await client.get(`/-/media/96/${coverKey}`)).status;
  return { context, seller, coverKey, product, getCoverStatus };
}

describe.each(TAKEDOWN_KINDS)('the takedown of a %s', (_kind, getTarget) => {
  test('removes the cached product page and its sample after 2 s', async () => {
    const { context, client, seller } = await createTestStorefront();
    const assets = [
      { ...(await uploadFile(context, seller)), isSample: true },
      await uploadFile(context, seller),
    ];
    const product = await createProduct(context, seller, { assets });
    const paths = [`/mira/p/${product.id}`, `/-/samples/${product.id}`, `/-/ask/${product.id}`];
    const getStatuses = () =>
      Promise.all(paths.map(async (path) => (await client.get(path)).status));
    expect(await getStatuses()).toEqual([200, 302, 200]);

    await takeDownContent(context, getTarget(product));
    context.clock.setCurrentTime(new Date(context.clock.getCurrentTime().getTime() + 2_001));

    expect(await getStatuses()).toEqual([404, 404, 404]);
  });

  test('withholds a cover that has already been served', async () => {
    const { context, product, getCoverStatus } = await createProductWithCover();
    expect(await getCoverStatus()).toBe(200);

    await takeDownContent(context, getTarget(product));

    expect(await getCoverStatus()).toBe(404);
  });

  test('leaves the purchase page to a buyer', async () => {
    const { context, client, buyer, product, makePayment, returnFromPayment } =
      await createBuyerStorefront();
    await returnFromPayment(await makePayment('approve'));

    await takeDownContent(context, getTarget(product));
    context.clock.setCurrentTime(new Date(context.clock.getCurrentTime().getTime() + 2_001));

    const { status } = await client.get(
      `/-/purchases/${getEntitlementId(buyer.userId, product.id)}`,
    );
    expect(status).toBe(200);
  });

  test('ends with a restoration', async () => {
    const { context, client, product, publishPage } = await createTestStorefront();
    await takeDownContent(context, getTarget(product));

    await restoreContent(context, getTarget(product));
    await publishPage();

    expect((await client.get(`/mira/p/${product.id}`)).status).toBe(200);
  });
});

test('a product that is taken down leaves its page', async () => {
  const { context, product, publishPage } = await createTestStorefront();

  await takeDownContent(context, getProductTarget(product));

  expect((await publishPage()).blocks).toEqual([]);
});

test.each(['/mira', '/mira/seller'])('an edit does not bring back %s', async (path) => {
  const { context, client, product, publishPage } = await createTestStorefront();
  await takeDownContent(context, getPageTarget(product));

  await publishPage({ title: 'Back again' });

  expect((await client.get(path)).status).toBe(404);
});

test('a new handle does not bring back a page', async () => {
  const { context, client, seller, product } = await createTestStorefront();
  await takeDownContent(context, getPageTarget(product));

  await callAction(context, seller, 'changeHandle', { handle: 'mira.piano' });
  await republishPage(context, seller.userId);

  expect((await client.get('/mira.piano')).status).toBe(404);
});

test('the former handle of a page that is taken down is still held on day 31', async () => {
  const { context, seller, product } = await createTestStorefront();
  await takeDownContent(context, getPageTarget(product));
  await callAction(context, seller, 'changeHandle', { handle: 'mira.piano' });
  context.clock.setCurrentTime(dayjs(context.clock.getCurrentTime()).add(31, 'day').toDate());

  const result = createSeller(context, { handle: 'mira' });

  await expect(result).rejects.toMatchObject({ code: 'handle-unavailable' });
});

describe('the cover of a product that is taken down', () => {
  test('returns with the restoration', async () => {
    const { context, product, getCoverStatus } = await createProductWithCover();
    await takeDownContent(context, getProductTarget(product));

    await restoreContent(context, getProductTarget(product));

    expect(await getCoverStatus()).toBe(200);
  });

  test('does not return with the restoration of its page', async () => {
    const { context, product, getCoverStatus } = await createProductWithCover();
    await takeDownContent(context, getProductTarget(product));
    await takeDownContent(context, getPageTarget(product));

    await restoreContent(context, getPageTarget(product));

    expect(await getCoverStatus()).toBe(404);
  });

  test('is still served if a product on sale shares it', async () => {
    const { context, seller, coverKey, product, getCoverStatus } = await createProductWithCover();
    await createProduct(context, seller, { coverKey });

    await takeDownContent(context, getProductTarget(product));

    expect(await getCoverStatus()).toBe(200);
  });
});
