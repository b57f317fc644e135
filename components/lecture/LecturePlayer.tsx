import { useStore } from 'zustand';

import { getLectureProgress, type LessonProgress } from '@/domain/lectureProgress';
import type { Entitlement } from '@/domain/order';
import type { PublishedProduct } from '@/domain/product';
import { useLecturePlayback } from '@/hooks/lecture/useLecturePlayback';

import { CurrentLesson } from './CurrentLesson';
import { LectureCover } from './LectureCover';
import { LessonEndOverlay } from './LessonEndOverlay';
import { LessonList } from './LessonList';
import { VideoFrame } from './VideoFrame';
import { NotFoundState } from '../ui/NotFoundState';

interface LecturePlayerProps {
  entitlement: Entitlement;
  product: PublishedProduct;
  initialAssetId?: string;
}

export function LecturePlayer({ entitlement, product, initialAssetId }: LecturePlayerProps) {
  const progress = getLectureProgress(product.assets, entitlement.progress);
  const { playback, lesson, nextLesson, isAdvancing, playLesson } = useLecturePlayback(
    entitlement.id,
    progress,
    initialAssetId,
  );
  const phase = useStore(playback.store, (state) => state.phase);

  function selectLesson(selectedLesson: LessonProgress) {
    if (phase === 'ready' && selectedLesson.index === lesson?.index) playback.play();
    else playLesson(selectedLesson);
  }

  if (!lesson) return <NotFoundState />;
  return (
    <>
      <VideoFrame playback={playback} className="aspect-video w-full">
        {phase === 'idle' && (
          <LectureCover
            coverKey={product.coverKey}
            lesson={lesson}
            onPlay={() => playLesson(lesson)}
          />
        )}
        {phase === 'ended' && (
          <LessonEndOverlay
            playback={playback}
            nextLesson={nextLesson}
            isAdvancing={isAdvancing}
            isLectureFinished={progress.finishedCount === progress.lessons.length}
            onPlay={playLesson}
          />
        )}
      </VideoFrame>
      <CurrentLesson
        playback={playback}
        lesson={lesson}
        lessonCount={progress.lessons.length}
        onNext={nextLesson && (() => playLesson(nextLesson))}
      />
      <LessonList
        product={product}
        progress={progress}
        currentIndex={lesson.index}
        onPress={selectLesson}
      />
    </>
  );
}
