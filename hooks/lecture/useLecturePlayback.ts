import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import {
  getProgressChanges,
  type LectureProgress,
  type LessonProgress,
} from '@/domain/lectureProgress';

import { usePlaybackSettings } from './usePlaybackSettings';
import { useVideoPlayback } from './useVideoPlayback';
import { useProgressSave } from '../library/useProgressSave';

/** `initialAssetId` names a lesson to play at once. Otherwise nothing loads until the user asks. */
export function useLecturePlayback(
  entitlementId: string,
  { lessons, lessonToContinue }: LectureProgress,
  initialAssetId?: string,
) {
  const playback = useVideoPlayback();
  const saveProgress = useProgressSave(entitlementId);
  const { isAutoplayOn } = usePlaybackSettings();
  const { storageKey, phase, shouldPlay, isDetached } = useStore(playback.store);

  const openLesson = lessons.find(({ asset }) => asset.storageKey === storageKey);
  const lesson = openLesson ?? lessonToContinue;
  const nextLesson = lesson ? lessons[lesson.index + 1] : undefined;
  const isAdvancing = phase === 'ended' && shouldPlay && isAutoplayOn && nextLesson !== undefined;

  function playLesson({ asset, positionSec, savedAt }: LessonProgress) {
    playback.open(asset.storageKey, { positionSec, savedAt }, (position, durationSec) => {
      const changes = getProgressChanges(asset.id, position, durationSec);
      Object.entries(changes).forEach(([key, value]) => saveProgress(key, value));
    });
  }

  const playAsset = useEffectEvent((assetId?: string) => {
    const requestedLesson = lessons.find(({ asset }) => asset.id === assetId);
    if (requestedLesson) playLesson(requestedLesson);
  });
  useEffect(() => playAsset(initialAssetId), [initialAssetId]);

  // The countdown would be invisible, and Android suspends timers in full screen.
  const immediateAssetId = isAdvancing && isDetached ? nextLesson.asset.id : undefined;
  useEffect(() => playAsset(immediateAssetId), [immediateAssetId]);

  const { positionSec = 0, savedAt = 0 } = openLesson ?? {};
  useEffect(() => {
    playback.adoptPosition(storageKey, { positionSec, savedAt });
  }, [playback, storageKey, positionSec, savedAt]);

  // A newly approved version can remove the lesson that is open.
  const isOpenLessonRemoved = storageKey !== null && !openLesson;
  useEffect(() => {
    if (isOpenLessonRemoved) playback.close();
  }, [playback, isOpenLessonRemoved]);

  return { playback, lesson, nextLesson, isAdvancing, playLesson };
}
