import { getNextSavedAt, getSavedAtKey, type Progress } from '@/domain/progress';

import { useProgressSave } from '../library/useProgressSave';
import type { ReadingPositionProps } from '../webviews/useReadingPosition';

/** Returns the function that gives `FileScreen` the props to restore and save a buyer's position. */
export function useReadingProgress(entitlementId: string, progress: Progress = {}) {
  const saveProgress = useProgressSave(entitlementId);

  return (assetId: string): ReadingPositionProps => ({
    initialPosition: progress[assetId],
    onPositionChange(position) {
      const savedAtKey = getSavedAtKey(assetId);
      saveProgress(assetId, position);
      saveProgress(savedAtKey, getNextSavedAt(progress[savedAtKey]));
    },
  });
}
