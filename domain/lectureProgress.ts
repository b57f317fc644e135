import type { Asset } from './product';
import { getSavedAtKey, type Progress } from './progress';

/** The closing moments of a lesson, which need not be watched: this fraction, up to the maximum. */
const OUTRO_FRACTION = 0.05;
const MAX_OUTRO_SEC = 15;

export interface LessonProgress {
  asset: Asset;
  index: number;
  /** Where playback starts. */
  positionSec: number;
  /** Stays `true` while the lesson is watched again. */
  isFinished: boolean;
  /** From 0 to 1. Without a `durationSec`, 0 until the lesson is finished. */
  fraction: number;
  /** Milliseconds since the epoch, or 0. */
  savedAt: number;
}

export interface LectureProgress {
  lessons: LessonProgress[];
  /** `null` only for a lecture without lessons. */
  lessonToContinue: LessonProgress | null;
  finishedCount: number;
  /** From 0 to 1, weighted by duration. */
  fraction: number;
}

export interface SavedPosition {
  positionSec: number;
  savedAt: number;
}

function isInOutro(positionSec: number, durationSec: number | null): boolean {
  if (!durationSec) return false;
  return positionSec >= durationSec - Math.min(durationSec * OUTRO_FRACTION, MAX_OUTRO_SEC);
}

/**
 * Returns the entries of `progress` that record a position. `durationSec` is the player's, so a
 * lesson whose asset has none can be finished too.
 */
export function getProgressChanges(
  assetId: string,
  { positionSec, savedAt }: SavedPosition,
  durationSec: number | null,
): Progress {
  const changes = { [assetId]: Math.floor(positionSec), [getSavedAtKey(assetId)]: savedAt };
  if (!isInOutro(positionSec, durationSec)) return changes;
  return { ...changes, [assetId]: 0, [`${assetId}:finished`]: 1 };
}

function getLessonProgress(asset: Asset, index: number, progress: Progress): LessonProgress {
  const storedSec = Math.max(progress[asset.id] ?? 0, 0);
  const isAtEnd = isInOutro(storedSec, asset.durationSec);
  const isFinished = isAtEnd || progress[`${asset.id}:finished`] === 1;
  const watchedFraction = asset.durationSec ? storedSec / asset.durationSec : 0;
  return {
    asset,
    index,
    positionSec: isAtEnd ? 0 : storedSec,
    isFinished,
    fraction: isFinished ? 1 : watchedFraction,
    savedAt: progress[getSavedAtKey(asset.id)] ?? 0,
  };
}

/** The lesson watched last or, if that one ended, the next unfinished one. */
function findLessonToContinue(lessons: LessonProgress[]): LessonProgress | null {
  const startedLessons = lessons.filter(({ positionSec, isFinished }) => positionSec || isFinished);
  const lastSavedAt = Math.max(...startedLessons.map(({ savedAt }) => savedAt));
  const lastLesson = startedLessons.findLast(({ savedAt }) => savedAt === lastSavedAt);
  if (lastLesson?.positionSec) return lastLesson;

  const candidates = [...lessons.slice(lastLesson?.index ?? 0), ...lessons];
  return candidates.find(({ isFinished }) => !isFinished) ?? lessons[0] ?? null;
}

/** A lesson without a duration weighs as much as the average of the others. */
function getWatchedFraction(lessons: LessonProgress[]): number {
  const durations = lessons.flatMap(({ asset }) => asset.durationSec || []);
  const averageSec = durations.reduce((sum, seconds) => sum + seconds, 0) / durations.length || 1;
  let totalSec = 0;
  let watchedSec = 0;
  for (const { asset, fraction } of lessons) {
    const durationSec = asset.durationSec || averageSec;
    totalSec += durationSec;
    watchedSec += durationSec * fraction;
  }
  return totalSec === 0 ? 0 : watchedSec / totalSec;
}

/** Progress follows an asset's id, so a reordered lesson keeps it and a replaced one has none. */
export function getLectureProgress(assets: Asset[], progress: Progress): LectureProgress {
  const lessons = assets.map((asset, index) => getLessonProgress(asset, index, progress));
  return {
    lessons,
    lessonToContinue: findLessonToContinue(lessons),
    finishedCount: lessons.filter(({ isFinished }) => isFinished).length,
    fraction: getWatchedFraction(lessons),
  };
}
