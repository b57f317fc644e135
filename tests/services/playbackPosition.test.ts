import {
  flushPromises,
  openVideo,
  playVideo,
  type TestPlayback,
} from '../support/media/createTestPlayback';

jest.useFakeTimers({ now: 1_000 });

const NEWER_POSITION = { positionSec: 900, savedAt: 2_000 };

describe('resuming', () => {
  test('plays from the saved position', async () => {
    const { player } = await openVideo(754);

    player.finishLoading();

    expect(player.state).toMatchObject({ positionSec: 754, isPlaying: true });
  });

  test('saves nothing when the video is closed before the seek ends', async () => {
    const { player, savedPositions, stopPlayback } = await openVideo(754);
    player.finishLoading();
    player.reportPosition(0);

    stopPlayback();

    expect(savedPositions).toEqual([]);
  });

  test('saves nothing when the video is closed at the position where it opened', async () => {
    const { player, savedPositions, stopPlayback } = await openVideo(754);
    player.finishLoading();
    player.reportPosition(754.2);

    stopPlayback();

    expect(savedPositions).toEqual([]);
  });

  test('restarts a video that has ended', async () => {
    const { playback, player } = await playVideo();
    player.playToEnd();

    playback.play();

    expect(player.state).toMatchObject({ positionSec: 0, isPlaying: true });
  });
});

describe('saving', () => {
  test('happens every 10 s of playback', async () => {
    const { player, savedPositions } = await playVideo();

    for (let positionSec = 104; positionSec <= 125; positionSec += 1) {
      player.reportPosition(positionSec);
    }

    expect(savedPositions).toEqual([110, 120]);
  });

  test.each<[string, (fixture: TestPlayback) => void]>([
    ['pausing', ({ player }) => player.setPlaying(false)],
    ['opening another video', ({ playback }) => playback.open('other')],
    ['leaving the screen', ({ stopPlayback }) => stopPlayback()],
    ['leaving the app', ({ playback }) => playback.handleBackground()],
  ])('happens on %s', async (_description, performAction) => {
    const fixture = await playVideo();

    performAction(fixture);

    expect(fixture.savedPositions).toEqual([103]);
  });

  test('records the duration at the end', async () => {
    const { player, savedPositions } = await playVideo();

    player.playToEnd();

    expect(savedPositions.at(-1)).toBe(1_200);
  });

  test('uses the latest duration after a late ready event of the previous video', async () => {
    const { player, savedPositions } = await openVideo();
    player.finishLoading(48);
    player.finishLoading(1_200);

    player.playToEnd();

    expect(savedPositions).toEqual([1_200]);
  });

  test('does not give the position of the previous video to the next', async () => {
    const { playback, player } = await playVideo();
    const savePosition = jest.fn();
    playback.open('other', undefined, savePosition);

    player.reportPosition(104);
    playback.close();

    expect(savePosition).not.toHaveBeenCalled();
  });
});

describe('a position from another device', () => {
  test('is used when it arrives during loading', async () => {
    const { playback, player } = await openVideo(754);

    playback.adoptPosition('lesson', NEWER_POSITION);
    player.finishLoading();

    expect(player.state.positionSec).toBe(900);
  });

  test('moves a paused video, and is not overwritten', async () => {
    const { playback, player, savedPositions } = await playVideo();
    player.setPlaying(false);

    playback.adoptPosition('lesson', NEWER_POSITION);
    player.sendEvent({ type: 'position-changed', positionSec: 103 });
    playback.close();

    expect(player.state.positionSec).toBe(900);
    expect(savedPositions).toEqual([103]);
  });

  test('does not interrupt playback', async () => {
    const { playback, player } = await playVideo();

    playback.adoptPosition('lesson', NEWER_POSITION);

    expect(player.state.positionSec).toBe(103);
  });

  test('is superseded by playback that continues, even if its clock is ahead', async () => {
    const { playback, player } = await openVideo();
    const savePosition = jest.fn();
    playback.open('lesson', undefined, savePosition);
    await flushPromises();
    player.finishLoading();
    player.reportPosition(3);

    playback.adoptPosition('lesson', NEWER_POSITION);
    playback.pause();

    expect(savePosition).toHaveBeenCalledWith({ positionSec: 3, savedAt: 2_001 }, 1_200);
  });

  test('is ignored when it is older than the last save', async () => {
    const { playback, player } = await playVideo();
    player.setPlaying(false);

    playback.adoptPosition('lesson', { positionSec: 900, savedAt: 500 });

    expect(player.state.positionSec).toBe(103);
  });

  test('is ignored when it belongs to the previous video', async () => {
    const { playback, player } = await playVideo();
    playback.open('other', { positionSec: 300, savedAt: 1 });
    await flushPromises();

    playback.adoptPosition('lesson', NEWER_POSITION);
    player.finishLoading();

    expect(player.state.positionSec).toBe(300);
  });
});
