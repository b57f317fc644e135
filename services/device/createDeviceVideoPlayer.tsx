import { createVideoPlayer, type VideoPlayer as ExpoVideoPlayer, VideoView } from 'expo-video';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { CreateVideoPlayer, VideoPlayerEvent } from '../VideoPlayer';

const POSITION_INTERVAL_SEC = 0.5;

function forwardEvents(player: ExpoVideoPlayer, onEvent: (event: VideoPlayerEvent) => void) {
  return [
    player.addListener('statusChange', ({ status }) => {
      if (status === 'loading') onEvent({ type: 'buffering' });
      if (status === 'error') onEvent({ type: 'failed' });
      if (status === 'readyToPlay') {
        onEvent({ type: 'ready', durationSec: player.duration > 0 ? player.duration : null });
      }
    }),
    player.addListener('sourceLoad', ({ availableVideoTracks: tracks }) => {
      if (tracks.length > 0 && !tracks.some(({ isSupported }) => isSupported)) {
        onEvent({ type: 'track-unsupported' });
      }
    }),
    player.addListener('playingChange', ({ isPlaying }) =>
      onEvent({ type: 'playing-changed', isPlaying }),
    ),
    player.addListener('timeUpdate', ({ currentTime }) =>
      onEvent({ type: 'position-changed', positionSec: currentTime }),
    ),
    player.addListener('playbackRateChange', ({ playbackRate }) =>
      onEvent({ type: 'rate-changed', rate: playbackRate }),
    ),
    player.addListener('playToEnd', () => onEvent({ type: 'ended' })),
  ];
}

export const createDeviceVideoPlayer: CreateVideoPlayer = (onEvent) => {
  const player = createVideoPlayer(null);
  player.timeUpdateEventInterval = POSITION_INTERVAL_SEC;
  // Android's default raises the pitch with the rate.
  player.preservesPitch = true;
  const subscriptions = forwardEvents(player, onEvent);
  const viewRef = createRef<VideoView>();
  const presentation = { isFullscreen: false, isPictureInPicture: false };

  function updatePresentation(changes: Partial<typeof presentation>) {
    const { isFullscreen, isPictureInPicture } = Object.assign(presentation, changes);
    onEvent({ type: 'detached-changed', isDetached: isFullscreen || isPictureInPicture });
  }

  return {
    view: (
      <VideoView
        ref={viewRef}
        player={player}
        style={{ width: '100%', height: '100%' }}
        contentFit="contain"
        fullscreenOptions={{ enable: true, orientation: 'landscape', autoExitOnRotate: true }}
        allowsPictureInPicture
        // Android would also start it for a video that is paused or not loaded.
        startsPictureInPictureAutomatically={Platform.OS === 'ios'}
        onFullscreenEnter={() => updatePresentation({ isFullscreen: true })}
        onFullscreenExit={() => updatePresentation({ isFullscreen: false })}
        onPictureInPictureStart={() => updatePresentation({ isPictureInPicture: true })}
        onPictureInPictureStop={() => updatePresentation({ isPictureInPicture: false })}
      />
    ),
    load: (uri) => void player.replaceAsync(uri).catch(() => onEvent({ type: 'failed' })),
    seek: (positionSec) => void (player.currentTime = positionSec),
    play: () => player.play(),
    pause: () => player.pause(),
    setRate: (rate) => void (player.playbackRate = rate),
    async exitFullscreen() {
      if (presentation.isFullscreen) await viewRef.current?.exitFullscreen();
    },
    async startPictureInPicture() {
      await viewRef.current?.startPictureInPicture();
    },
    release() {
      subscriptions.forEach((subscription) => subscription.remove());
      player.timeUpdateEventInterval = 0;
      player.release();
    },
  };
};
