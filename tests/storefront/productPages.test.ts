import { callAction } from '@/tests/support/server/callAction';
import { editProduct, reviewProduct } from '@/tests/support/server/productFactories';
import {
  PDF_CONTENT,
  uploadFile,
  uploadImage,
  uploadVideo,
} from '@/tests/support/server/uploadFactories';

import { createProductStorefront } from './createProductStorefront';
import { readText } from './readHtml';

/** A lecture whose second lesson, a free sample, is saved but not yet approved. */
async function createRevisedLecture() {
  const storefront = await createProductStorefront({ type: 'lecture' });
  const { context, seller, product } = storefront;
  const video = await uploadVideo(context, seller);
  const sample = { ...video, title: 'Blues scales', durationSec: 3_725, isSample: true };
  const assets = [...product.assets, sample];
  await editProduct(context, product, { title: 'Summer Etudes', priceKrw: 30_000, assets });
  return { ...storefront, samplePath: `/-/samples/${product.id}` };
}

test('a lecture lists its lessons with their durations and the total', async () => {
  const { context, product, client, productPath } = await createRevisedLecture();
  await reviewProduct(context, product.id);

  const text = readText((await client.get(productPath)).html);

  expect(text).toContain('Lecture · 2 lessons · 1 hour 15 minutes');
  expect(text).toContain('1 First steps 12:34 2 Blues scales 1:02:05');
});

test('the approved title, price and lessons stay public while a revision waits', async () => {
  const { client, productPath } = await createRevisedLecture();

  const text = readText((await client.get(productPath)).html);

  expect(text).toMatch(/Spring Etudes.*First steps.*₩20,000/);
  expect(text).not.toMatch(/Summer Etudes|Blues scales|₩30,000/);
});

test('a sample that awaits review is not signed', async () => {
  const { client, samplePath } = await createRevisedLecture();

  expect((await client.get(samplePath)).status).toBe(404);
});

test('the sample of a hidden product is not signed', async () => {
  const { context, seller, product, client, samplePath } = await createRevisedLecture();
  await reviewProduct(context, product.id);
  const input = { productId: product.id, isVisible: false };
  await callAction(context, seller, 'setProductVisibility', input);

  expect((await client.get(samplePath)).status).toBe(404);
});

test('the policy of the page allows the origin that a sample video redirects to', async () => {
  const { context, product, client, productPath, samplePath } = await createRevisedLecture();
  await reviewProduct(context, product.id);

  const { headers } = await client.get(productPath);

  const { origin } = new URL((await client.get(samplePath)).location);
  expect(headers.get('content-security-policy')).toContain(
    `media-src https://madang.example ${origin};`,
  );
});

test('a sample file downloads as an attachment', async () => {
  const { context, seller, product, client } = await createProductStorefront({ type: 'pdf' });
  const content = Buffer.concat([PDF_CONTENT, Buffer.from('% sample')]);
  const sample = await uploadFile(context, seller, { fileName: 'sample.pdf', content });
  await editProduct(context, product, {
    assets: [...product.assets, { ...sample, isSample: true }],
  });
  await reviewProduct(context, product.id);

  const response = await fetch((await client.get(`/-/samples/${product.id}`)).location);

  expect(response.headers.get('content-disposition')).toMatch(/^attachment;.*sample\.pdf/);
  expect(await response.text()).toContain('% sample');
});

test('a score shows its preview images and its video link', async () => {
  const { context, seller, product, client, productPath } = await createProductStorefront({
    type: 'sheet_music',
  });
  const { storageKey } = await uploadImage(context, seller);
  await editProduct(context, product, { previewKeys: [storageKey], videoUrl: 'youtu.be/abc' });

  const { html } = await client.get(productPath);

  expect(html).toContain(`${storageKey}" alt="Preview 1 of 1"`);
  expect(html).toContain('href="https://youtu.be/abc"');
});

test('a membership states its monthly terms', async () => {
  const { client, productPath } = await createProductStorefront({ type: 'membership' });

  const text = readText((await client.get(productPath)).html);

  expect(text).toMatch(/Renews on the day you join.*₩20,000 \/ month Join now/);
});

test('the checkout and the receipt of a membership show the next charge', async () => {
  const { buyer, client, checkoutPath, finishPayment } = await createProductStorefront({
    type: 'membership',
  });
  await client.signIn(buyer);
  const checkoutPage = await client.get(checkoutPath);

  const receiptPage = await finishPayment(checkoutPage.html, 'approve');

  expect(readText(checkoutPage.html)).toContain('Next charge 10 Feb 2027 · ₩20,000');
  expect(readText(receiptPage.html)).toMatch(/Payment complete.*Next charge 10 Feb 2027 · ₩20,000/);
});

test('markup in the title of a lesson stays text', async () => {
  const { context, product, client, productPath } = await createProductStorefront({
    type: 'lecture',
  });
  const assets = product.assets.map((asset) => ({ ...asset, title: '"><img src=x>' }));
  await editProduct(context, product, { assets });
  await reviewProduct(context, product.id);

  expect((await client.get(productPath)).html).toContain('>&quot;&gt;&lt;img src=x&gt;</p>');
});

test.each([
  ['announces the stamp if stamps are on', true],
  ['has no notice of a stamp if stamps are off', false],
])('a product page %s', async (_name, isStampEnabled) => {
  const { client, productPath } = await createProductStorefront({ isStampEnabled });

  const { html } = await client.get(productPath);

  expect(html.includes('Your name and order number are printed')).toBe(isStampEnabled);
});

test('checkout announces the stamp', async () => {
  const { client, buyer, checkoutPath } = await createProductStorefront({ isStampEnabled: true });
  await client.signIn(buyer);

  expect((await client.get(checkoutPath)).html).toContain('Your name and order number are printed');
});
