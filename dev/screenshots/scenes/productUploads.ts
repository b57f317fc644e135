import { once } from 'node:events';

import { BYTES_PER_MEGABYTE } from '@/domain/limits';

import { chooseFiles, openNewProduct, scrollToText } from './productFormSteps';
import { covers } from '../../seed/art/covers';
import { renderJpeg } from '../../seed/art/svg';
import { readLessonVideo } from '../../seed/files/seedFiles';
import { createScoreImage } from '../../seed/score/createScoreImage';
import type { Scene, SceneTools } from '../Scene';

const UPLOAD_BYTES_PER_SECOND = 3 * BYTES_PER_MEGABYTE;
const PASSED_PART_COUNT = 2;

/** Lets the first parts pass, and holds the later ones until the returned function fails them. */
async function holdLaterParts({ page }: SceneTools): Promise<() => void> {
  const failure = new AbortController();
  let partCount = 0;
  await page.route('**/*', async (route) => {
    if (route.request().method() !== 'PUT') return route.continue();
    partCount += 1;
    if (partCount <= PASSED_PART_COUNT) return route.continue();
    if (!failure.signal.aborted) await once(failure.signal, 'abort');
    return route.abort();
  });
  return () => failure.abort();
}

async function createVideo(name: string, paddingMegabytes = 0) {
  const padding = Buffer.alloc(paddingMegabytes * BYTES_PER_MEGABYTE);
  return {
    name,
    mimeType: 'video/mp4',
    buffer: Buffer.concat([await readLessonVideo(48), padding]),
  };
}

async function fillLectureDetails(tools: SceneTools) {
  const { page, capture, fill, press } = tools;
  await press(/^Lecture/);
  await capture('product-form-details-empty');
  await fill('Title', 'Jazz piano from zero');
  await page
    .frameLocator('iframe')
    .getByRole('textbox')
    .fill('Twelve short lessons for beginners.');
  await fill('Price', '89,000');
  await capture('product-form-details');

  const cover = await renderJpeg(Object.values(covers)[0] ?? '');
  await chooseFiles(tools, 'Add a cover', [
    { name: 'cover.jpg', mimeType: 'image/jpeg', buffer: cover },
  ]);
  await press('Done');
  for (const firstIndex of [0, 3]) {
    const buffer = await createScoreImage('Shell voicings', firstIndex, 5);
    await chooseFiles(tools, 'Add a preview image', [
      { name: 'page.png', mimeType: 'image/png', buffer },
    ]);
  }
  await page.getByRole('button', { name: 'Remove preview image 2' }).waitFor();
  await scrollToText(page, 'Cover (optional)');
  await capture('product-form-images');
}

/** Holds the row with `fromText`, and drops it on the row with `toText`. */
async function dragRow({ page }: SceneTools, fromText: string, toText: string) {
  const target = await page.getByText(toText).boundingBox();
  if (!target) throw new Error(`No row has the text ${toText}.`);
  await page.getByText(fromText).hover();
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(target.x + 40, target.y - 10, { steps: 12 });
  await page.mouse.up();
}

export const productUploadScene: Scene = {
  name: 'product-form-lecture',
  async run(tools) {
    const { page, capture, press, waitForText } = tools;
    await openNewProduct(tools);
    await capture('product-form-type');
    await fillLectureDetails(tools);
    await press('Next');
    await capture('product-form-lessons-empty');

    const videos = [await createVideo('The ii–V–I.mp4'), await createVideo('Shell voicings.mp4')];
    await chooseFiles(tools, 'Add a video', videos);
    await page.getByText(/^0:48/).nth(1).waitFor();
    await dragRow(tools, '2. Shell voicings', '1. The ii–V–I');
    await press(/1\. Shell voicings/);
    await page.getByRole('switch', { name: 'Free sample' }).click();
    await capture('product-form-lesson-sheet');
    await press('Done');

    const session = await page.context().newCDPSession(page);
    await session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: UPLOAD_BYTES_PER_SECOND,
    });
    const failLaterParts = await holdLaterParts(tools);
    const largeVideo = await createVideo('Walking bass.mp4', 45);
    await chooseFiles(tools, 'Add a video', [largeVideo, await createVideo('Outtakes.avi')]);
    await waitForText(/ left$/);
    await capture('product-form-uploading');
    await press('Submit for review');
    await capture('product-form-waiting');

    failLaterParts();
    await waitForText('Nothing is lost');
    await capture('product-form-upload-stopped');
    await session.detach();
    await page.context().setOffline(true);
    await capture('product-form-offline');
  },
};
