import type { Entitlement } from './order';

export type Progress = Entitlement['progress'];

const SAVED_AT_SUFFIX = ':savedAt';

/** Returns the key of the time, in milliseconds since the epoch, of an asset's position. */
export function getSavedAtKey(assetId: string): string {
  return `${assetId}${SAVED_AT_SUFFIX}`;
}

/** Later than `previousSavedAt` even if the clock of the device that wrote it is ahead. */
export function getNextSavedAt(previousSavedAt = 0): number {
  return Math.max(Date.now(), previousSavedAt + 1);
}

/**
 * Returns `changes` without the positions that `stored` has a later value for, as it does when they
 * were queued offline while another device moved on. A finished mark is always kept.
 */
export function omitStalePositions(changes: Progress, stored: Progress): Progress {
  const currentEntries = Object.entries(changes).filter(([key]) => {
    const savedAtKey = key.endsWith(SAVED_AT_SUFFIX) ? key : getSavedAtKey(key);
    return (changes[savedAtKey] ?? Infinity) >= (stored[savedAtKey] ?? 0);
  });
  return Object.fromEntries(currentEntries);
}
