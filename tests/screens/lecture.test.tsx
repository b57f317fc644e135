import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getEntitlementId } from '@/domain/order';

import { createTestPhone, type TestPhone } from '../support/app/createTestPhone';
import { pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';

/** Opens a lecture of two lessons, the first of which is saved at 754 s. */
async function launchLecture() {
  const [seller, buyer] = await Promise.all([server.createSeller(), server.createUser()]);
  const assets = await Promise.all(
    ['Shapes', 'Turnaround'].map(async (title) => ({
      ...(await server.uploadVideo(seller)),
      title,
      durationSec: 1_200,
    })),
  );
  const product = await server.createProduct(seller, { type: 'lecture', assets });
  await server.purchaseProduct({ buyerId: buyer.userId, productId: product.id });
  const entitlementId = getEntitlementId(buyer.userId, product.id);
  const entitlement = server.collections.entitlements.doc(entitlementId);
  const assetId = product.assets[0]!.id;
  await entitlement.update({ progress: { [assetId]: 754 } });

  const phone = createTestPhone();
  const url = `/purchases/${entitlementId}/lecture`;
  await phone.launchApp({ user: buyer, url });
  await screen.findByText('Resume at 12:34');
  return { phone, player: phone.videoPlayer, url, product, entitlement, assetId };
}

/** Waits for the player's load number `loadCount`, and completes it. */
async function finishLoading({ videoPlayer }: TestPhone, loadCount = 1) {
  await waitFor(() => expect(videoPlayer.loadedUris).toHaveLength(loadCount));
  act(() => videoPlayer.finishLoading());
}

async function playLecture() {
  const lecture = await launchLecture();
  await pressControl('Resume at 12:34');
  await finishLoading(lecture.phone);
  return lecture;
}

test('leaving the screen stops playback and stores the position', async () => {
  const { player, entitlement, assetId } = await playLecture();
  player.reportPosition(757);

  await pressControl('Back');

  await waitFor(async () => expect((await entitlement.get()).data()?.progress[assetId]).toBe(757));
  expect(player.state.isReleased).toBe(true);
});

test('a position that another device saves during loading is where playback starts', async () => {
  const { phone, player, entitlement, assetId } = await launchLecture();
  await pressControl('Resume at 12:34');

  await entitlement.update({ progress: { [assetId]: 900, [`${assetId}:savedAt`]: Date.now() } });
  await screen.findByText('15:00 of 20:00');
  await finishLoading(phone);

  await waitFor(() => expect(player.state).toMatchObject({ positionSec: 900, isPlaying: true }));
});

test("progress that was queued offline keeps another device's later position", async () => {
  const { phone, player, entitlement, assetId } = await playLecture();
  phone.setOnline(false);
  act(() => player.playToEnd());
  await pressControl('Stay here');
  const laterProgress = { [assetId]: 900, [`${assetId}:savedAt`]: Date.now() + 1 };
  await entitlement.update({ progress: laterProgress });

  phone.setOnline(true);

  const expectedProgress = { ...laterProgress, [`${assetId}:finished`]: 1 };
  await waitFor(async () =>
    expect((await entitlement.get()).data()?.progress).toEqual(expectedProgress),
  );
});

test('a lesson that ends is marked as finished, and can be stayed on', async () => {
  const { player } = await playLecture();
  act(() => player.playToEnd());

  await pressControl('Stay here');

  expect(screen.getByRole('button', { name: 'Watch again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Lesson 1.*Finished$/ })).toBeSelected();
});

test('in picture in picture, the next lesson follows without a countdown', async () => {
  const { player, product } = await playLecture();
  await pressControl('Picture in picture');

  act(() => player.playToEnd());

  expect(screen.getByText('Lesson 2 of 2')).toBeOnTheScreen();
  await waitFor(() => expect(player.loadedUris[1]).toContain(product.assets[1]!.id));
});

test('the speed is kept after a restart', async () => {
  const { phone, player, url } = await launchLecture();
  await pressControl('Speed, 1×');
  await userEvent.press(screen.getByRole('radio', { name: '1.5×' }));
  await phone.waitUntilCached('"rate":1.5');

  await phone.launchApp({ url });
  await pressControl('Resume at 12:34');
  await finishLoading(phone);

  expect(player.state.rate).toBe(1.5);
});

test('a downloaded lesson plays from its file after an offline restart', async () => {
  const { phone, player, url } = await launchLecture();
  await pressControl('Download Shapes');
  await screen.findByRole('button', { name: 'Remove the download of Shapes' });
  await phone.waitUntilCached('Turnaround');
  phone.setOnline(false);

  await phone.launchApp({ url });
  await pressControl('Resume at 12:34');

  await waitFor(() => expect(player.loadedUris[0]).toMatch(/^memory:.*\.mp4$/));
});

test('a lesson that is not downloaded waits for a connection', async () => {
  const { phone, player } = await launchLecture();
  phone.setOnline(false);
  await pressControl('Resume at 12:34');
  await screen.findByText('This video needs a connection');

  phone.setOnline(true);
  await finishLoading(phone);

  expect(player.state).toMatchObject({ positionSec: 754, isPlaying: true });
});

test('a video that fails twice although its URL works is reported as unplayable', async () => {
  const { player } = await playLecture();
  act(() => player.fail());
  await waitFor(() => expect(player.loadedUris).toHaveLength(2));

  act(() => player.fail());

  expect(await screen.findByText("This phone can't play this video")).toBeOnTheScreen();
});

test('playback stops when a newly approved version removes the open lesson', async () => {
  const { player, product } = await playLecture();

  const assets = product.assets.slice(1);
  await server.collections.publishedProducts.doc(product.id).update({ assets });

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  expect(player.state.isPlaying).toBe(false);
});
