import { getErrorCode } from '@/domain/errors';

import type { PlaybackFailure } from './playbackState';

/** AVPlayer can wait without end, and without an error, for a URL that has expired. */
const STALL_TIMEOUT_MS = 20_000;
/** Longer, because the index of a long video can have several megabytes. */
const LOAD_TIMEOUT_MS = 60_000;
/** A renewed URL that fails within this distance of the same position is not renewed again. */
const MIN_RENEWAL_DISTANCE_SEC = 5;

export interface VideoSources {
  /** Returns the downloaded file or a newly signed URL. Rejects with an `ActionError`. */
  getUri(storageKey: string): Promise<string>;
  /** Resolves whether the bytes at `uri` can be read now. */
  isReadable(uri: string): Promise<boolean>;
}

interface SourceLoaderOptions {
  sources: VideoSources;
  storageKey: string;
  getPositionSec: () => number;
  onLocating: () => void;
  onLocated: (uri: string) => void;
  onFailure: (failure: PlaybackFailure) => void;
  reportError: (error: unknown) => void;
}

/** Finds the source of one video, and renews it when the player fails or stalls. */
export class SourceLoader {
  private readonly options: SourceLoaderOptions;
  private uri = '';
  private renewedAtSec: number | null = null;
  private attemptId = 0;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: SourceLoaderOptions) {
    this.options = options;
  }

  load(): void {
    this.renewedAtSec = null;
    void this.locate();
  }

  /** A source that fails although it is new and readable holds a video that cannot be decoded. */
  async handleFailure(): Promise<void> {
    if (this.renewOnce()) return;
    const attemptId = this.beginAttempt();
    const isReadable = await this.options.sources.isReadable(this.uri);
    if (attemptId !== this.attemptId) return;
    this.options.onFailure(isReadable ? 'undecodable' : 'unreachable');
  }

  setBuffering(isBuffering: boolean): void {
    clearTimeout(this.stallTimer);
    if (isBuffering) this.startStallTimer(STALL_TIMEOUT_MS);
  }

  /** Discards the result of the attempt in progress. */
  cancel(): void {
    this.attemptId += 1;
    clearTimeout(this.stallTimer);
  }

  private startStallTimer(timeoutMs: number): void {
    this.stallTimer = setTimeout(() => {
      if (!this.renewOnce()) this.options.onFailure('unreachable');
    }, timeoutMs);
  }

  private beginAttempt(): number {
    this.cancel();
    this.options.onLocating();
    return this.attemptId;
  }

  private renewOnce(): boolean {
    const positionSec = this.options.getPositionSec();
    const distanceSec = Math.abs(positionSec - (this.renewedAtSec ?? Infinity));
    if (distanceSec < MIN_RENEWAL_DISTANCE_SEC) return false;
    this.renewedAtSec = positionSec;
    void this.locate();
    return true;
  }

  private async locate(): Promise<void> {
    const { sources, storageKey, onLocated, onFailure, reportError } = this.options;
    const attemptId = this.beginAttempt();
    try {
      const uri = await sources.getUri(storageKey);
      if (attemptId !== this.attemptId) return;
      this.uri = uri;
      this.startStallTimer(LOAD_TIMEOUT_MS);
      onLocated(uri);
    } catch (error) {
      if (getErrorCode(error) === 'unexpected') reportError(error);
      if (attemptId === this.attemptId) onFailure(getErrorCode(error));
    }
  }
}
