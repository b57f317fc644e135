import type { ReactElement } from 'react';

export type VideoPlayerEvent =
  /** Follows a load, and the end of each buffering. */
  | { type: 'ready'; durationSec: number | null }
  | { type: 'buffering' }
  /** The platforms give no error code, only a localized message. */
  | { type: 'failed' }
  /** The device reports no decoder for the video track. The audio would still play. */
  | { type: 'track-unsupported' }
  /** `isPlaying` is also `false` while buffering, after a failure and at the end. */
  | { type: 'playing-changed'; isPlaying: boolean }
  | { type: 'position-changed'; positionSec: number }
  | { type: 'rate-changed'; rate: number }
  /** In full screen or picture in picture, where the app's own controls are not visible. */
  | { type: 'detached-changed'; isDetached: boolean }
  | { type: 'ended' };

export interface VideoPlayer {
  /** The picture with the platform's controls. Fills its parent. */
  view: ReactElement;
  /** Replaces the source, and reports `ready` or `failed`. */
  load(uri: string): void;
  seek(positionSec: number): void;
  play(): void;
  pause(): void;
  /** On iOS this also starts playback. */
  setRate(rate: number): void;
  /** Does nothing outside full screen. */
  exitFullscreen(): Promise<void>;
  /** Rejects if the device does not support it. */
  startPictureInPicture(): Promise<void>;
  /** No method may be called afterwards. */
  release(): void;
}

export type CreateVideoPlayer = (onEvent: (event: VideoPlayerEvent) => void) => VideoPlayer;
