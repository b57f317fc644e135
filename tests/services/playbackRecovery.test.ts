import { ActionError } from '@/domain/errors';

import {
  flushPromises,
  openVideo,
  playVideo,
  type TestPlayback,
} from '../support/media/createTestPlayback';

jest.useFakeTimers();

async function failSource({ player }: TestPlayback): Promise<void> {
  player.fail();
  await flushPromises();
}

describe('an expired URL', () => {
  test('is renewed at the same position and rate', async () => {
    const fixture = await playVideo();
    const { playback, player } = fixture;
    playback.setRate(1.5);

    await failSource(fixture);
    player.sendEvent({ type: 'rate-changed', rate: 1 });
    player.finishLoading();

    expect(player.loadedUris).toEqual(['url-1', 'url-2']);
    expect(player.state).toMatchObject({ positionSec: 103, rate: 1.5, isPlaying: true });
  });

  test('leaves a paused video paused', async () => {
    const fixture = await playVideo();
    fixture.player.setPlaying(false);

    await failSource(fixture);
    fixture.player.finishLoading();

    expect(fixture.player.state).toMatchObject({ positionSec: 103, isPlaying: false });
  });

  test('is renewed when the player stalls without an error', async () => {
    const { player } = await playVideo();

    player.stall();
    await jest.advanceTimersByTimeAsync(20_000);
    player.finishLoading();

    expect(player.loadedUris).toHaveLength(2);
    expect(player.state).toMatchObject({ positionSec: 103, isPlaying: true });
  });

  test('is not assumed after buffering that ends', async () => {
    const { player } = await playVideo();

    player.stall();
    player.finishLoading();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(player.loadedUris).toHaveLength(1);
  });

  test('is not assumed when playback restarts without a ready event', async () => {
    const { player } = await playVideo();

    player.stall();
    player.setPlaying(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(player.loadedUris).toHaveLength(1);
  });

  test('is renewed only once when the new one fails too', async () => {
    const fixture = await playVideo();

    await failSource(fixture);
    await failSource(fixture);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(fixture.player.loadedUris).toHaveLength(2);
    expect(fixture.playback.store.getState().failure).toBe('unreachable');
  });

  test('is renewed again after playback has advanced', async () => {
    const fixture = await playVideo();
    await failSource(fixture);
    fixture.player.finishLoading();
    fixture.player.reportPosition(500);

    await failSource(fixture);

    expect(fixture.player.loadedUris).toHaveLength(3);
  });
});

describe('a failure', () => {
  test('of the connection ends when the connection returns', async () => {
    const fixture = await playVideo();
    fixture.sources.getUri.mockRejectedValueOnce(new ActionError('unreachable', 'Offline.'));
    await failSource(fixture);

    fixture.playback.handleReconnection();
    await flushPromises();
    fixture.player.finishLoading();

    expect(fixture.player.state).toMatchObject({ positionSec: 103, isPlaying: true });
  });

  test('to sign a URL keeps its error code', async () => {
    const fixture = await playVideo();
    fixture.sources.getUri.mockRejectedValueOnce(new ActionError('forbidden', 'Refunded.'));

    await failSource(fixture);

    expect(fixture.playback.store.getState().failure).toBe('forbidden');
  });

  test('of a new and readable source means that the video is undecodable', async () => {
    const fixture = await openVideo();
    fixture.sources.isReadable.mockResolvedValue(true);

    await failSource(fixture);
    await failSource(fixture);

    expect(fixture.playback.store.getState().failure).toBe('undecodable');
  });

  test('follows an unsupported video track', async () => {
    const { playback, player } = await openVideo();

    player.sendEvent({ type: 'track-unsupported' });

    expect(playback.store.getState().failure).toBe('undecodable');
  });

  test('does not follow an unsupported video track after Retry', async () => {
    const { playback, player } = await openVideo();
    player.sendEvent({ type: 'track-unsupported' });

    playback.retry();
    await flushPromises();
    player.sendEvent({ type: 'track-unsupported' });
    player.finishLoading();

    expect(player.state.isPlaying).toBe(true);
  });
});

describe('loading', () => {
  test('fails after two attempts of 60 s without a report from the player', async () => {
    const { playback } = await openVideo();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(playback.store.getState()).toMatchObject({ phase: 'failed', failure: 'unreachable' });
  });

  test('does not start playback after the app went to the background', async () => {
    const { playback, player } = await openVideo();

    playback.handleBackground();
    player.finishLoading();

    expect(player.state.isPlaying).toBe(false);
  });

  test('discards the late URL of a video that is no longer open', async () => {
    const { playback, player, sources } = await openVideo();
    sources.getUri.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 500, 'late')));

    playback.open('second');
    playback.open('third');
    await jest.advanceTimersByTimeAsync(500);

    expect(player.loadedUris).toEqual(['url-1', 'url-2']);
  });
});
