import { FieldValue } from 'firebase-admin/firestore';
import sharp from 'sharp';

import { getUploadReferenceByKey } from '@/functions/src/media/uploads';
import { startUpload, uploadImage } from '@/tests/support/server/uploadFactories';

import { createTestStorefront } from './createTestStorefront';

test('an image is resized to the requested width', async () => {
  const { context, seller, client } = await createTestStorefront();
  const { storageKey } = await uploadImage(context, seller);

  const { bytes } = await client.get(`/-/media/288/${storageKey}`);

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 288, height: 216 });
});

test('an image is immutable and usable by other origins', async () => {
  const { context, seller, client } = await createTestStorefront();
  const { storageKey } = await uploadImage(context, seller);

  const { headers } = await client.get(`/-/media/96/${storageKey}`);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'public, max-age=31536000, s-maxage=86400, immutable',
    'cross-origin-resource-policy': 'cross-origin',
    'access-control-allow-origin': '*',
  });
});

test('a rotated photo is served upright and without its metadata', async () => {
  const { context, seller, client } = await createTestStorefront();
  const content = await sharp({ create: { width: 80, height: 40, channels: 3, background: 'red' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { storageKey } = await uploadImage(context, seller, { content });

  const { bytes } = await client.get(`/-/media/96/${storageKey}`);

  const { width, height, exif } = await sharp(bytes).metadata();
  expect({ width, height, exif }).toEqual({ width: 40, height: 80, exif: undefined });
});

test('an upload of version 0.2.0, which has no takedownIds, is served', async () => {
  const { context, seller, client } = await createTestStorefront();
  const { storageKey } = await uploadImage(context, seller);
  const uploadReference = getUploadReferenceByKey(context.firestore, storageKey);
  await uploadReference.update({ takedownIds: FieldValue.delete() });

  expect((await client.get(`/-/media/96/${storageKey}`)).status).toBe(200);
});

test('an unlisted width is not found', async () => {
  const { context, seller, client } = await createTestStorefront();
  const { storageKey } = await uploadImage(context, seller);

  expect((await client.get(`/-/media/500/${storageKey}`)).status).toBe(404);
});

test.each(['file/', 'image/'])('a file for sale is not found under %s', async (prefix) => {
  const { client, product } = await createTestStorefront();
  const storageKey = product.assetKeys[0]!.replace('file/', prefix);

  expect((await client.get(`/-/media/96/${storageKey}`)).status).toBe(404);
});

test('an incomplete upload is not found', async () => {
  const { context, seller, client } = await createTestStorefront();
  const { storageKey } = await startUpload(context, seller, {
    purpose: 'image',
    fileName: 'a.jpg',
  });

  expect((await client.get(`/-/media/96/${storageKey}`)).status).toBe(404);
});
