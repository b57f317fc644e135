import { useTranslation } from '@/contexts/language';
import type { LessonProgress } from '@/domain/lectureProgress';
import { getAssetName } from '@/domain/productChanges';
import type { VideoPlayback } from '@/services/playback/VideoPlayback';

import { UpNextCountdown } from './UpNextCountdown';
import { VideoOverlay } from './VideoOverlay';
import { Button } from '../ui/Button';

interface LessonEndOverlayProps {
  playback: VideoPlayback;
  nextLesson: LessonProgress | undefined;
  isAdvancing: boolean;
  isLectureFinished: boolean;
  onPlay: (lesson: LessonProgress) => void;
}

export function LessonEndOverlay(props: LessonEndOverlayProps) {
  const { playback, nextLesson, isAdvancing, isLectureFinished, onPlay } = props;
  const { translate } = useTranslation();
  const replayButton = (
    <Button
      isCompact
      variant="on-headline-secondary"
      icon="refresh"
      label={translate('lecture.watchAgain')}
      onPress={() => playback.play()}
    />
  );

  if (!nextLesson) {
    const title = isLectureFinished ? 'lecture.lectureFinished' : 'lecture.lastLessonEnded';
    return (
      <VideoOverlay icon={isLectureFinished ? 'ribbon' : 'flag-outline'} title={translate(title)}>
        {replayButton}
      </VideoOverlay>
    );
  }

  const title = getAssetName(nextLesson.asset);
  const playNextLesson = () => onPlay(nextLesson);
  if (isAdvancing) {
    return (
      <UpNextCountdown title={title} onPlay={playNextLesson} onStay={() => playback.pause()} />
    );
  }
  return (
    <VideoOverlay caption={translate('lecture.upNext')} title={title}>
      {replayButton}
      <Button
        isCompact
        variant="on-headline"
        icon="play"
        label={translate('lecture.playNow')}
        onPress={playNextLesson}
      />
    </VideoOverlay>
  );
}
