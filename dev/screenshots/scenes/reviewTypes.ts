import dayjs from 'dayjs';

import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';
import { createProduct, editProduct, savePost } from '@/tests/support/server/productFactories';
import { uploadFile, uploadImage, uploadVideo } from '@/tests/support/server/uploadFactories';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

import { accounts } from '../../seed/accounts';
import { covers } from '../../seed/art/covers';
import { renderJpeg } from '../../seed/art/svg';
import type { Scene } from '../Scene';
import { createSceneContext } from '../sceneAccounts';

/** Shows a whole product in one picture. */
const TALL_VIEWPORT = { width: 390, height: 2_000 };

const POST_HTML = [
  '<p>Keep the left hand <strong>light</strong>, and <em>listen</em> to the bass.</p>',
  '<h2>This week</h2><ul><li><p>Bars 1 to 8</p></li><li><p>Hands apart</p></li></ul>',
  '<blockquote><p>Slow is smooth.</p></blockquote>',
  '<p><a href="https://example.com/waltz">Hear it played</a></p>',
].join('');

async function createLectureRevision(context: ServerContext, seller: TestSeller) {
  const uploadLesson = async (title: string, durationSec: number) => ({
    ...(await uploadVideo(context, seller)),
    title,
    durationSec,
  });
  const uploadArt = async (svg: string) =>
    (await uploadImage(context, seller, { content: await renderJpeg(svg) })).storageKey;
  const voicings = await uploadLesson('Shell voicings', 760);
  const bass = await uploadLesson('Walking bass', 1_325);
  const product = await createProduct(context, seller, {
    type: 'lecture',
    title: 'Jazz piano basics',
    priceKrw: 79_000,
    coverKey: await uploadArt(covers.sunsetKeys),
    previewKeys: [await uploadArt(covers.flowingStaff)],
    videoUrl: 'https://example.com/watch/jazz-piano',
    assets: [voicings, await uploadLesson('Scales', 410), bass],
  });
  return editProduct(context, product, {
    title: 'Jazz piano from zero',
    priceKrw: 89_000,
    assets: [
      { ...bass, title: 'Your first bass line' },
      { ...voicings, isSample: true },
      await uploadLesson('The ii–V–I', 3_725),
    ],
  });
}

async function createSubmissions(context: ServerContext, seller: TestSeller) {
  const status = 'in_review';
  const club = await createProduct(context, seller, { type: 'membership', title: 'Club', status });
  const attachments = [await uploadFile(context, seller, { fileName: 'Waltz.pdf' })];
  await savePost(context, club, { title: 'A new waltz', bodyHtml: POST_HTML, attachments });
  const slots = Array.from({ length: 8 }, (_, index) => ({ hoursAhead: 48 + index * 24 }));

  return [
    club,
    await createLectureRevision(context, seller),
    await createProduct(context, seller, { type: 'booking', title: 'Lesson', status, slots }),
    await createProduct(context, seller, { type: 'commission', title: 'Arrangement', status }),
  ];
}

export const reviewTypesScene: Scene = {
  name: 'review-types',
  login: accounts.staff,
  async run({ page, capture, press, waitForText }) {
    const context = createSceneContext();
    const seller = await createSeller(context);
    const products = await createSubmissions(context, seller);
    // Other submissions could push these off the queue's first page.
    const { products: collection } = getCollections(context.firestore);
    const submittedAt = dayjs().subtract(90, 'day').toDate();
    await Promise.all(products.map(({ id }) => collection.doc(id).update({ submittedAt })));
    try {
      await page.setViewportSize(TALL_VIEWPORT);
      await press(/Sell/, 'tab');
      await press(/Staff tools/);
      await press(/Review Queue/);
      for (const { type, title } of products) {
        await press(new RegExp(`${seller.handle}.*${title}`));
        await waitForText('Legal name');
        await capture(`review-${type}`);
        await press('Back');
      }
      await page.setViewportSize({ ...TALL_VIEWPORT, height: 844 });
      await Promise.all(
        products.map((product) => editProduct(context, product, { priceKrw: 5_000 })),
      );
      await waitForText('has changed this product');
      await capture('review-changed');
    } finally {
      await Promise.all(products.map(({ id }) => collection.doc(id).delete()));
    }
  },
};
