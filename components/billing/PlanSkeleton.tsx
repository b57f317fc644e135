import { planProductIdSchema } from '@/domain/billing';

import { SkeletonBlock, SkeletonGroup } from '../ui/SkeletonBlock';

export function PlanOptionsSkeleton() {
  return planProductIdSchema.options.map((productId) => (
    <SkeletonBlock key={productId} className="h-[72px] rounded-card" />
  ));
}

export function PlanSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonBlock className="h-40 rounded-card" />
      <PlanOptionsSkeleton />
    </SkeletonGroup>
  );
}
