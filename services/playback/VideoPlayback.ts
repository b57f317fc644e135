import { createStore } from 'zustand/vanilla';

import type { SavedPosition } from '@/domain/lectureProgress';

import { INITIAL_PLAYBACK_STATE, type PlaybackFailure } from './playbackState';
import { PositionTracker, type SavePosition } from './PositionTracker';
import { SourceLoader, type VideoSources } from './SourceLoader';
import type { CreateVideoPlayer, VideoPlayerEvent } from '../VideoPlayer';

const BEGINNING: SavedPosition = { positionSec: 0, savedAt: 0 };

interface PlaybackServices {
  createVideoPlayer: CreateVideoPlayer;
  sources: VideoSources;
  reportError: (error: unknown) => void;
}

/** Plays one video at a time, and keeps its position, rate and play state across reloads. */
export class VideoPlayback {
  readonly store = createStore(() => INITIAL_PLAYBACK_STATE);
  private readonly services: PlaybackServices;
  private tracker = new PositionTracker(BEGINNING);
  private loader: SourceLoader | null = null;
  /** Android also reports a track as unsupported when it only exceeds the decoder's stated limits. */
  private ignoresUnsupportedTrack = false;

  constructor(services: PlaybackServices) {
    this.services = services;
  }

  private get state() {
    return this.store.getState();
  }

  /** Creates the player, and returns the function that saves the position and releases it. */
  start(): () => void {
    const player = this.services.createVideoPlayer((event) => this.handleEvent(event));
    this.store.setState({ player });
    return () => {
      this.close();
      this.store.setState({ player: null });
      player.release();
    };
  }

  open(storageKey: string, position = BEGINNING, onSave?: SavePosition): void {
    this.leaveVideo();
    this.tracker = new PositionTracker(position, onSave);
    this.ignoresUnsupportedTrack = false;
    this.loader = new SourceLoader({
      ...this.services,
      storageKey,
      getPositionSec: () => this.tracker.positionSec,
      onLocating: () => this.store.setState({ phase: 'locating', failure: null }),
      onLocated: (uri) => {
        this.store.setState({ phase: 'loading' });
        this.state.player?.load(uri);
      },
      onFailure: (failure) => this.fail(failure),
    });
    this.store.setState({ storageKey, shouldPlay: true });
    this.loader.load();
  }

  close(): void {
    this.leaveVideo();
    this.store.setState({ storageKey: null, phase: 'idle', shouldPlay: false });
  }

  retry(): void {
    this.ignoresUnsupportedTrack ||= this.state.failure === 'undecodable';
    this.loader?.load();
  }

  pause(): void {
    this.store.setState({ shouldPlay: false });
    this.state.player?.pause();
    this.tracker.save();
  }

  /** Plays the loaded video: after its end, from the beginning. */
  play(): void {
    if (this.state.phase === 'ended') this.seek(this.tracker.positionSec, 0);
    this.store.setState({ phase: 'ready', shouldPlay: true });
    this.applyPlayState();
  }

  setRate(rate: number): void {
    if (rate === this.state.rate) return;
    this.store.setState({ rate });
    if (this.state.phase === 'ready') this.applyPlayState();
  }

  /** Moves to a position that another device saved later, unless the user is watching. */
  adoptPosition(storageKey: string | null, stored: SavedPosition): void {
    const { phase, shouldPlay } = this.state;
    if (storageKey !== this.state.storageKey || phase === 'ended') return;
    const fromSec = this.tracker.positionSec;
    const isAdopted = this.tracker.adopt(stored, shouldPlay);
    if (isAdopted && phase === 'ready') this.seek(fromSec, stored.positionSec);
  }

  /** The platform pauses a playing video itself. One that is not playing must not start later. */
  handleBackground(): void {
    this.tracker.save();
    if (!this.state.isPlaying && !this.state.isDetached) this.pause();
  }

  handleReconnection(): void {
    if (this.state.phase === 'failed' && this.state.failure === 'unreachable') this.retry();
  }

  private leaveVideo(): void {
    this.loader?.cancel();
    this.store.setState({ phase: 'locating' });
    this.pause();
  }

  private seek(fromSec: number, toSec: number): void {
    this.tracker.beginSeek(fromSec, toSec);
    this.state.player?.seek(toSec);
  }

  private setBuffering(isBuffering: boolean): void {
    this.store.setState({ isBuffering });
    this.loader?.setBuffering(isBuffering);
  }

  private applyPlayState(): void {
    const { player, rate, shouldPlay } = this.state;
    player?.setRate(rate);
    if (shouldPlay) player?.play();
    else player?.pause();
  }

  private fail(failure: PlaybackFailure): void {
    this.loader?.cancel();
    this.store.setState({ phase: 'failed', failure });
    this.tracker.save();
    this.state.player?.pause();
    // The message is not visible in full screen.
    this.state.player?.exitFullscreen().catch(this.services.reportError);
  }

  private handleEvent(event: VideoPlayerEvent): void {
    if (event.type === 'detached-changed') this.store.setState({ isDetached: event.isDetached });
    if (event.type === 'playing-changed') this.store.setState({ isPlaying: event.isPlaying });

    const { phase } = this.state;
    if (phase !== 'loading' && phase !== 'ready' && phase !== 'ended') return;
    if (event.type === 'failed') void this.loader?.handleFailure();
    else if (event.type === 'track-unsupported' && !this.ignoresUnsupportedTrack) {
      this.fail('undecodable');
    } else if (phase === 'ready') this.handlePlaybackEvent(event);
    else if (phase === 'loading' && event.type === 'ready') this.resume(event.durationSec);
    else if (phase === 'ended' && event.type === 'playing-changed' && event.isPlaying) {
      this.store.setState({ phase: 'ready', shouldPlay: true, isBuffering: false });
    }
  }

  private resume(durationSec: number | null): void {
    this.tracker.durationSec = durationSec;
    this.setBuffering(false);
    this.seek(0, this.tracker.positionSec);
    this.store.setState({ phase: 'ready' });
    this.applyPlayState();
  }

  private handlePlaybackEvent(event: VideoPlayerEvent): void {
    if (event.type === 'position-changed') this.tracker.update(event.positionSec);
    if (event.type === 'rate-changed') this.store.setState({ rate: event.rate });
    if (event.type === 'buffering') this.setBuffering(true);
    if (event.type === 'ready') {
      // The first `ready` after a load can be a late one of the previous source.
      this.tracker.durationSec = event.durationSec;
      this.setBuffering(false);
    }
    if (event.type === 'playing-changed') {
      // iOS reports no `ready` if playback restarts while AVPlayer still flags its buffer as empty.
      if (event.isPlaying) this.setBuffering(false);
      if (event.isPlaying || !this.state.isBuffering) {
        this.store.setState({ shouldPlay: event.isPlaying });
      }
      this.tracker.save();
    }
    if (event.type === 'ended') {
      this.loader?.cancel();
      this.tracker.finish();
      this.store.setState({ phase: 'ended', shouldPlay: true });
    }
  }
}
