import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTranslation } from '@/contexts/language';
import type { LectureProgress, LessonProgress } from '@/domain/lectureProgress';
import type { PublishedProduct } from '@/domain/product';

import { LessonRow } from './LessonRow';
import { DownloadAllButton } from '../downloads/DownloadAllButton';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/CardList';
import { ProgressBar } from '../ui/ProgressBar';

interface LessonListProps {
  product: PublishedProduct;
  progress: LectureProgress;
  currentIndex: number;
  onPress: (lesson: LessonProgress) => void;
}

function LessonListHeader({ product, progress }: Pick<LessonListProps, 'product' | 'progress'>) {
  const { translate } = useTranslation();
  const { lessons, finishedCount, fraction } = progress;
  const summary = [
    translate('lecture.finishedCount', { finished: finishedCount, count: lessons.length }),
    `${Math.floor(fraction * 100)}%`,
  ];

  return (
    <View className="gap-2.5 pb-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {translate('lecture.lessons')}
          </AppText>
          <AppText variant="detail" color="secondary">
            {summary.join(' · ')}
          </AppText>
        </View>
        <DownloadAllButton product={product} />
      </View>
      <ProgressBar fraction={fraction} label={translate('lecture.lectureProgress')} />
    </View>
  );
}

export function LessonList({ product, progress, currentIndex, onPress }: LessonListProps) {
  const listRef = useRef<FlashListRef<LessonProgress>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const animated = !useReducedMotion();

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (currentIndex >= startIndex && currentIndex < endIndex) return;
    void list.scrollToIndex({ index: currentIndex, viewPosition: 0.5, animated });
  }, [currentIndex, isLoaded, animated]);

  return (
    <CardList
      ref={listRef}
      data={progress.lessons}
      keyExtractor={({ asset }) => asset.id}
      onLoad={() => setIsLoaded(true)}
      ListHeaderComponent={<LessonListHeader product={product} progress={progress} />}
      renderItem={({ item }) => (
        <LessonRow
          productId={product.id}
          lesson={item}
          isCurrent={item.index === currentIndex}
          onPress={() => onPress(item)}
        />
      )}
    />
  );
}
