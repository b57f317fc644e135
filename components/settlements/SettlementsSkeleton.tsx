import { SkeletonBlock, SkeletonGroup } from '../ui/SkeletonBlock';

export function SettlementsSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-36 rounded-card" />
      <SkeletonBlock className="h-16 rounded-card" />
      <SkeletonBlock className="h-36 rounded-card" />
      <SkeletonBlock className="h-36 rounded-card" />
    </SkeletonGroup>
  );
}
