import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatDuration } from '@/domain/formatDuration';
import type { LessonProgress } from '@/domain/lectureProgress';
import { getAssetName } from '@/domain/productChanges';
import type { Translate } from '@/i18n/createTranslator';

import { DownloadButton } from '../downloads/DownloadButton';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { ScalePressable } from '../ui/ScalePressable';

function formatLessonDetail(lesson: LessonProgress, translate: Translate): string {
  const { asset, isFinished, positionSec } = lesson;
  const duration = asset.durationSec === null ? '' : formatDuration(asset.durationSec);
  if (isFinished || positionSec === 0) return duration;
  const position = formatDuration(positionSec);
  return translate(duration ? 'lecture.watchedTime' : 'lecture.stoppedAt', { position, duration });
}

function LessonMark({ lesson, isCurrent }: { lesson: LessonProgress; isCurrent: boolean }) {
  const inactiveClass = lesson.isFinished ? 'bg-accent-tint' : 'bg-control';

  return (
    <View
      className={`size-9 items-center justify-center rounded-full ${isCurrent ? 'bg-accent' : inactiveClass}`}
    >
      {lesson.isFinished ? (
        <Icon name="checkmark" color={isCurrent ? 'on-accent' : 'accent'} />
      ) : (
        <AppText
          variant="label"
          color={isCurrent ? 'on-accent' : 'secondary'}
          maxFontSizeMultiplier={1.2}
        >
          {lesson.index + 1}
        </AppText>
      )}
    </View>
  );
}

interface LessonRowProps {
  productId: string;
  lesson: LessonProgress;
  isCurrent: boolean;
  onPress: () => void;
}

export function LessonRow({ productId, lesson, isCurrent, onPress }: LessonRowProps) {
  const { translate } = useTranslation();
  const title = getAssetName(lesson.asset);
  const detail = formatLessonDetail(lesson, translate);
  const number = translate('lecture.lessonNumber', { number: lesson.index + 1 });
  const status = lesson.isFinished && translate('lecture.finished');
  // A finished lesson has a check mark instead of its number.
  const caption = [lesson.isFinished && number, detail].filter(Boolean).join(' · ');

  return (
    <View
      className={`flex-row items-center rounded-card border bg-card pr-3 ${isCurrent ? 'border-highlight' : 'border-border'}`}
    >
      <ScalePressable
        aria-label={[number, title, detail, status].filter(Boolean).join(', ')}
        aria-selected={isCurrent}
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3 p-3"
      >
        <LessonMark lesson={lesson} isCurrent={isCurrent} />
        <View className="flex-1">
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
          {caption !== '' && (
            <AppText variant="detail" color="secondary">
              {caption}
            </AppText>
          )}
          {lesson.fraction > 0 && !lesson.isFinished && (
            <View className="pt-1.5" aria-hidden>
              <ProgressBar fraction={lesson.fraction} label={detail} />
            </View>
          )}
        </View>
      </ScalePressable>
      <DownloadButton file={lesson.asset} productId={productId} />
    </View>
  );
}
