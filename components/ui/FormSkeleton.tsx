import { View } from 'react-native';

import { SkeletonBlock, SkeletonGroup } from './SkeletonBlock';

export function FormSkeleton({ fieldCount }: { fieldCount: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} className="gap-3 pt-1">
          <SkeletonBlock className="h-3 w-1/4 rounded-full" />
          <SkeletonBlock className="h-[54px] rounded-input" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
