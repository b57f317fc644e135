import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { LessonProgress } from '@/domain/lectureProgress';
import { getAssetName } from '@/domain/productChanges';
import { usePlaybackSettings } from '@/hooks/lecture/usePlaybackSettings';
import type { VideoPlayback } from '@/services/playback/VideoPlayback';

import { PlaybackActions } from './PlaybackActions';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/SwitchRow';

interface CurrentLessonProps {
  playback: VideoPlayback;
  lesson: LessonProgress;
  lessonCount: number;
  /** Absent for the last lesson. */
  onNext?: () => void;
}

export function CurrentLesson({ playback, lesson, lessonCount, onNext }: CurrentLessonProps) {
  const { translate } = useTranslation();
  const { isAutoplayOn, updateSettings } = usePlaybackSettings();
  const autoplaySwitch = (
    <SwitchRow
      label={translate('lecture.autoplay')}
      detail={translate('lecture.autoplayDetail')}
      isOn={isAutoplayOn}
      onChange={(isOn) => updateSettings({ isAutoplayOn: isOn })}
    />
  );

  return (
    <View className="gap-2.5 border-b border-border bg-card px-5 py-3">
      <View>
        <AppText variant="label" color="accent" maxFontSizeMultiplier={1.3}>
          {translate('lecture.lessonPosition', { number: lesson.index + 1, count: lessonCount })}
        </AppText>
        <AppText role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {getAssetName(lesson.asset)}
        </AppText>
      </View>
      <PlaybackActions playback={playback} extraSettings={autoplaySwitch}>
        {onNext && (
          <Button
            isCompact
            variant="secondary"
            icon="play-skip-forward"
            label={translate('lecture.nextLesson')}
            className="ml-auto"
            onPress={onNext}
          />
        )}
      </PlaybackActions>
    </View>
  );
}
