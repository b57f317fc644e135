import { SkeletonBlock, SkeletonGroup } from '../ui/SkeletonBlock';

export function PdfSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="aspect-[0.707] rounded" />
    </SkeletonGroup>
  );
}
