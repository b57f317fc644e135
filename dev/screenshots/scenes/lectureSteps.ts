import type { Page } from 'playwright-core';

import type { Language } from '@/domain/language';
import { getEntitlementId } from '@/domain/order';
import type { Product } from '@/domain/product';
import { getCollections } from '@/functions/src/firestore/collections';
import { createTranslator } from '@/i18n/createTranslator';
import { createProduct } from '@/tests/support/server/productFactories';
import { uploadFile, uploadImage } from '@/tests/support/server/uploadFactories';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

import { METRO_URL } from '../../addresses';
import { purchaseProduct } from '../../fakes/payment/purchaseProduct';
import { covers } from '../../seed/art/covers';
import { renderJpeg } from '../../seed/art/svg';
import { readLessonVideo } from '../../seed/files/seedFiles';
import type { SceneTools } from '../Scene';
import { createSceneContext } from '../sceneAccounts';

export const LESSON_DURATION_SEC = 48;

interface LectureOptions {
  title: string;
  /** Each lesson is the seed's video, unless it has its own `content`. */
  lessons: { title: string; positionSec?: number; content?: Uint8Array }[];
  language?: Language;
}

async function createLecturePurchase({ title, lessons }: LectureOptions) {
  const context = createSceneContext();
  const [seller, buyer] = await Promise.all([createSeller(context), createUser(context)]);
  const video = await readLessonVideo(LESSON_DURATION_SEC);
  const cover = await uploadImage(context, seller, {
    content: await renderJpeg(covers.sunsetKeys),
  });
  const assets = [];
  for (const { title: lessonTitle, content = video } of lessons) {
    const file = await uploadFile(context, seller, {
      purpose: 'video',
      fileName: `${lessonTitle}.mp4`,
      content,
    });
    assets.push({ ...file, title: lessonTitle, durationSec: LESSON_DURATION_SEC });
  }
  const draft = { type: 'lecture', title, coverKey: cover.storageKey, assets } as const;
  const product = await createProduct(context, seller, draft);
  await purchaseProduct(context, { buyerId: buyer.userId, productId: product.id });

  const entitlementId = getEntitlementId(buyer.userId, product.id);
  const positions = product.assets.map(({ id }, index) => [id, lessons[index]?.positionSec ?? 0]);
  await getCollections(context.firestore)
    .entitlements.doc(entitlementId)
    .update({ progress: Object.fromEntries(positions) as Record<string, number> });
  return { buyer, product, entitlementId };
}

/** For a scene without a `login`. Signs in as a new buyer of a new lecture, and opens it. */
export async function openLecture({ page, fill, press }: SceneTools, options: LectureOptions) {
  const translate = createTranslator(options.language ?? 'en');
  const { buyer, product, entitlementId } = await createLecturePurchase(options);
  await fill(translate('auth.email'), buyer.email);
  await fill(translate('auth.password'), buyer.password);
  await press(translate('auth.signIn'));
  await page.getByRole('tab', { name: translate('common.libraryTab') }).waitFor();
  // expo-video's web build ignores the promise of `play()`, which rejects for a failing source.
  await page.addInitScript(`addEventListener('unhandledrejection', (event) => {
    if (!(event.reason instanceof DOMException)) return;
    event.stopImmediatePropagation();
    event.preventDefault();
  })`);
  const purchaseUrl = `${METRO_URL}/purchases/${entitlementId}`;
  await page.goto(`${purchaseUrl}/lecture`);
  return { product, purchaseUrl };
}

/** Approves a version with `lessonCount` lessons, whose last ones are the product's own. */
export async function prependLessons({ id, assets }: Product, lessonCount: number) {
  const copies = assets.flatMap((asset) =>
    Array.from({ length: lessonCount }, (_, index) => ({
      ...asset,
      id: `${asset.id}-${index}`,
      storageKey: `${asset.storageKey}-${index}`,
    })),
  );
  const { publishedProducts } = getCollections(createSceneContext().firestore);
  await publishedProducts.doc(id).update({ assets: [...copies, ...assets].slice(-lessonCount) });
}

export function getVideoState(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => ({
    url: video.currentSrc,
    positionSec: video.currentTime,
    rate: video.playbackRate,
    isPaused: video.paused,
  }));
}

/** Waits until the video is playing at or after `positionSec`, from another URL than `formerUrl`. */
export async function waitForPlayback(page: Page, positionSec: number, formerUrl = '') {
  await page.waitForFunction(
    (expected) => {
      const video = document.querySelector('video');
      if (!video || video.paused || video.seeking) return false;
      return video.currentSrc !== expected.formerUrl && video.currentTime >= expected.positionSec;
    },
    { positionSec, formerUrl },
  );
  return getVideoState(page);
}

export function pauseVideo(page: Page): Promise<void> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.pause());
}

export function seekVideo(page: Page, positionSec: number): Promise<void> {
  return page.locator('video').evaluate((video: HTMLVideoElement, seconds) => {
    video.currentTime = seconds;
  }, positionSec);
}
