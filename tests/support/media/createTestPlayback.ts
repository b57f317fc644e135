import { VideoPlayback } from '@/services/playback/VideoPlayback';

import { createFakeVideoPlayer } from '../app/createFakeVideoPlayer';

/** Runs the pending promise callbacks. Requires fake timers. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Opens the video `lesson` at `positionSec`, and stops before the player has loaded it. */
export async function openVideo(positionSec = 0) {
  const player = createFakeVideoPlayer();
  const sources = {
    getUri: jest.fn(() => Promise.resolve(`url-${player.loadedUris.length + 1}`)),
    isReadable: jest.fn(() => Promise.resolve(false)),
  };
  const { createVideoPlayer } = player;
  const playback = new VideoPlayback({ createVideoPlayer, sources, reportError: jest.fn() });
  const savedPositions: number[] = [];

  const stopPlayback = playback.start();
  playback.open('lesson', { positionSec, savedAt: 1 }, (saved) => {
    savedPositions.push(saved.positionSec);
  });
  await flushPromises();
  return { playback, player, sources, savedPositions, stopPlayback };
}

/** Plays a video that was saved at 100 s up to 103 s. */
export async function playVideo() {
  const fixture = await openVideo(100);
  fixture.player.finishLoading();
  fixture.player.reportPosition(103);
  return fixture;
}

export type TestPlayback = Awaited<ReturnType<typeof openVideo>>;
