import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatDuration } from '@/domain/formatDuration';
import type { LessonProgress } from '@/domain/lectureProgress';

import { VIDEO_BACKGROUND_STYLE } from './VideoOverlay';
import { ProductCover } from '../products/ProductCover';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

interface LectureCoverProps {
  coverKey: string | null;
  lesson: LessonProgress;
  onPlay: () => void;
}

/** Covers the player until the first lesson is started. */
export function LectureCover({ coverKey, lesson, onPlay }: LectureCoverProps) {
  const { translate } = useTranslation();
  const label = lesson.positionSec
    ? translate('lecture.resumeAt', { position: formatDuration(Math.floor(lesson.positionSec)) })
    : translate(lesson.isFinished ? 'lecture.watchAgain' : 'lecture.play');

  return (
    <View className="absolute inset-0" style={VIDEO_BACKGROUND_STYLE}>
      <ProductCover type="lecture" coverKey={coverKey} size="banner" />
      <ScalePressable
        aria-label={label}
        onPress={() => onPlay()}
        className="absolute inset-0 items-center justify-center px-5"
      >
        <View
          className="min-h-14 flex-row items-center gap-2.5 rounded-full pl-5 pr-6"
          style={VIDEO_BACKGROUND_STYLE}
        >
          <Icon name="play" size={22} color="on-headline" />
          <AppText variant="strong" color="on-headline" className="shrink">
            {label}
          </AppText>
        </View>
      </ScalePressable>
    </View>
  );
}
