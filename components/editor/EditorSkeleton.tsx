import { View } from 'react-native';

import { SkeletonBlock, SkeletonGroup } from '../ui/SkeletonBlock';

export function EditorSkeleton() {
  return (
    <SkeletonGroup>
      <View className="items-center gap-4 py-2">
        <SkeletonBlock className="size-[88px] rounded-full" />
        <SkeletonBlock className="h-5 w-1/2 rounded-full" />
        <SkeletonBlock className="h-3.5 w-2/3 rounded-full" />
      </View>
      <SkeletonBlock className="h-[62px] rounded-card" />
      <SkeletonBlock className="h-[62px] rounded-card" />
      <SkeletonBlock className="h-24 rounded-card" />
    </SkeletonGroup>
  );
}
