import type { SavedPosition } from '@/domain/lectureProgress';
import { getNextSavedAt } from '@/domain/progress';

const SAVE_INTERVAL_SEC = 10;
/** Two positions that are closer than this count as the same. */
const TOLERANCE_SEC = 1;

export type SavePosition = (position: SavedPosition, durationSec: number | null) => void;

/** Follows the position in one video, and saves it only after the user has moved it. */
export class PositionTracker {
  positionSec: number;
  durationSec: number | null = null;
  private saved: SavedPosition;
  private hasMoved = false;
  /** What the player still reports until the current seek ends. */
  private staleSec: number | null = null;
  private readonly onSave: SavePosition | undefined;

  constructor(saved: SavedPosition, onSave?: SavePosition) {
    this.positionSec = saved.positionSec;
    this.saved = saved;
    this.onSave = onSave;
  }

  /** Records that the player is seeking from `fromSec` to `toSec`. */
  beginSeek(fromSec: number, toSec: number): void {
    this.staleSec = Math.abs(toSec - fromSec) < TOLERANCE_SEC ? null : fromSec;
    this.positionSec = toSec;
  }

  update(reportedSec: number): void {
    if (!Number.isFinite(reportedSec)) return;
    if (this.staleSec !== null && Math.abs(reportedSec - this.staleSec) < TOLERANCE_SEC) return;
    this.staleSec = null;
    this.positionSec = reportedSec;
    if (this.getUnsavedSec() >= TOLERANCE_SEC) this.hasMoved = true;
    if (this.getUnsavedSec() >= SAVE_INTERVAL_SEC) this.save();
  }

  /** Returns whether `stored` was taken. It is not if it is older, or would interrupt playback. */
  adopt(stored: SavedPosition, isPlaying: boolean): boolean {
    if (stored.savedAt <= this.saved.savedAt) return false;
    if (isPlaying && this.hasMoved) {
      // The next save must be later than `stored`, or it would be omitted as stale.
      this.saved = { ...this.saved, savedAt: stored.savedAt };
      return false;
    }
    this.saved = stored;
    this.hasMoved = false;
    this.positionSec = stored.positionSec;
    return true;
  }

  save(): void {
    if (this.getUnsavedSec() >= TOLERANCE_SEC) this.writePosition();
  }

  finish(): void {
    this.positionSec = this.durationSec ?? this.positionSec;
    this.durationSec = this.positionSec;
    this.writePosition();
  }

  private getUnsavedSec(): number {
    return Math.abs(this.positionSec - this.saved.positionSec);
  }

  private writePosition(): void {
    this.saved = { positionSec: this.positionSec, savedAt: getNextSavedAt(this.saved.savedAt) };
    this.onSave?.(this.saved, this.durationSec);
  }
}
