import type { Discount } from '@/domain/discount';

import { ProgressBar } from '../ui/ProgressBar';

/** Renders nothing for a discount without a use limit. */
export function UseProgress({ discount, label }: { discount: Discount; label: string }) {
  const { useCount, maxUseCount } = discount;
  if (maxUseCount === null) return null;
  return <ProgressBar fraction={Math.min(useCount / maxUseCount, 1)} label={label} />;
}
