import { SkeletonBlock, SkeletonRows } from '../ui/SkeletonBlock';

export function LectureSkeleton() {
  return (
    <>
      <SkeletonBlock className="aspect-video w-full" />
      <SkeletonRows />
    </>
  );
}
