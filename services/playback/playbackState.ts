import type { ErrorCode } from '@/domain/errors';

import type { VideoPlayer } from '../VideoPlayer';

export type PlaybackFailure = ErrorCode | 'undecodable';

interface PlaybackState {
  /** `null` until the playback is started. */
  player: VideoPlayer | null;
  /** The open video. */
  storageKey: string | null;
  /** `locating` finds the file or signs a URL, while the player still holds the previous source. */
  phase: 'idle' | 'locating' | 'loading' | 'ready' | 'ended' | 'failed';
  failure: PlaybackFailure | null;
  /** What the user asked for, which outlasts buffering, a reload and the end of the video. */
  shouldPlay: boolean;
  isPlaying: boolean;
  isBuffering: boolean;
  /** In full screen or picture in picture. */
  isDetached: boolean;
  rate: number;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  player: null,
  storageKey: null,
  phase: 'idle',
  failure: null,
  shouldPlay: false,
  isPlaying: false,
  isBuffering: false,
  isDetached: false,
  rate: 1,
};
