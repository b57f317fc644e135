import { createElement, Fragment } from 'react';

import type { CreateVideoPlayer, VideoPlayerEvent } from '@/services/VideoPlayer';

/** Reports events in the order of AVPlayer and ExoPlayer. A test decides how each load ends. */
export function createFakeVideoPlayer() {
  const state = { positionSec: 0, rate: 1, isPlaying: false, isReleased: false };
  const loadedUris: string[] = [];
  let onEvent: (event: VideoPlayerEvent) => void = () => undefined;

  function setPlaying(isPlaying: boolean) {
    if (state.isPlaying === isPlaying) return;
    state.isPlaying = isPlaying;
    onEvent({ type: 'playing-changed', isPlaying });
  }

  function reportPosition(positionSec: number) {
    state.positionSec = positionSec;
    onEvent({ type: 'position-changed', positionSec });
  }

  function setDetached(isDetached: boolean) {
    onEvent({ type: 'detached-changed', isDetached });
    return Promise.resolve();
  }

  function stopWith(event: VideoPlayerEvent) {
    onEvent(event);
    setPlaying(false);
  }

  const createVideoPlayer: CreateVideoPlayer = (listener) => {
    onEvent = listener;
    state.isReleased = false;
    return {
      view: createElement(Fragment),
      load(uri) {
        loadedUris.push(uri);
        onEvent({ type: 'buffering' });
        reportPosition(0);
      },
      seek: (positionSec) => void (state.positionSec = positionSec),
      play: () => setPlaying(true),
      pause: () => setPlaying(false),
      setRate: (rate) => void (state.rate = rate),
      exitFullscreen: () => setDetached(false),
      startPictureInPicture: () => setDetached(true),
      release: () => void Object.assign(state, { isPlaying: false, isReleased: true }),
    };
  };

  return {
    createVideoPlayer,
    state,
    loadedUris,
    sendEvent: (event: VideoPlayerEvent) => onEvent(event),
    /** The platform's own play and pause button. */
    setPlaying,
    reportPosition,
    finishLoading: (durationSec = 1_200) => onEvent({ type: 'ready', durationSec }),
    stall: () => stopWith({ type: 'buffering' }),
    fail: () => stopWith({ type: 'failed' }),
    playToEnd() {
      setPlaying(false);
      onEvent({ type: 'ended' });
    },
  };
}
