import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { createInlineAvatar } from '@/functions/src/pages/createInlineAvatar';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { createImageContent, uploadImage } from '@/tests/support/server/uploadFactories';
import { createSeller } from '@/tests/support/server/userFactories';

function decodeDataUrl(dataUrl: string): Buffer {
  return Buffer.from(dataUrl.replace('data:image/webp;base64,', ''), 'base64');
}

function createNoise(size: number): Promise<Buffer> {
  const raw = { width: size, height: size, channels: 3 } as const;
  return sharp(randomBytes(size * size * 3), { raw })
    .png()
    .toBuffer();
}

async function createSellerWithImage() {
  const context = createTestContext();
  const seller = await createSeller(context);
  const { storageKey: avatarKey } = await uploadImage(context, seller);
  return { context, seller, avatarKey };
}

test('a plain image becomes a square of three times its displayed size', async () => {
  const webp = decodeDataUrl(await createInlineAvatar(await createImageContent()));

  expect(await sharp(webp).metadata()).toMatchObject({ format: 'webp', width: 264, height: 264 });
});

test.each([48, 88, 264])('%i px of random noise stay within 5,500 bytes', async (size) => {
  const webp = decodeDataUrl(await createInlineAvatar(await createNoise(size)));

  expect(webp.length).toBeLessThanOrEqual(5_500);
});

test('a republish keeps the inline avatar without reading the image again', async () => {
  const { context, seller, avatarKey } = await createSellerWithImage();
  await publishProfile(context, seller, { avatarKey });
  const readObject = jest.spyOn(context.objectStore, 'readObject');

  const { inlineAvatar } = await publishProfile(context, seller, { title: 'New title' });

  expect(inlineAvatar).toMatch(/^data:image\/webp;base64,/);
  expect(readObject).not.toHaveBeenCalled();
});

test('a new avatar replaces the inline copy', async () => {
  const { context, seller, avatarKey } = await createSellerWithImage();
  const content = await createNoise(48);
  const { storageKey } = await uploadImage(context, seller, { fileName: 'a.png', content });
  await publishProfile(context, seller, { avatarKey });

  const { inlineAvatar } = await publishProfile(context, seller, { avatarKey: storageKey });

  expect(inlineAvatar).toBe(await createInlineAvatar(content));
});

test('an avatar that is removed while it is encoded is not published', async () => {
  const { context, seller, avatarKey } = await createSellerWithImage();
  jest.spyOn(context.objectStore, 'readObject').mockImplementationOnce(async () => {
    await publishProfile(context, seller, { avatarKey: null });
    return createImageContent();
  });

  const page = await publishProfile(context, seller, { avatarKey });

  expect(page).toMatchObject({ avatarKey: null, inlineAvatar: null });
});

test('the page is published while the object store is unreachable', async () => {
  const { context, seller, avatarKey } = await createSellerWithImage();
  jest.spyOn(context.objectStore, 'readObject').mockRejectedValue(new Error('Unreachable.'));

  await expect(publishProfile(context, seller, { avatarKey })).rejects.toThrow('Unreachable.');

  const page = await context.firestore.doc(`publishedPages/${seller.handle}`).get();
  expect(page.data()).toMatchObject({ avatarKey, inlineAvatar: null });
});
