import { useTranslation } from '@/contexts/language';
import type { ProductStatus } from '@/domain/product';
import type { Tone } from '@/theme/tokens';

import { StatusBadge } from '../ui/StatusBadge';

const STATUS_TONES: Record<ProductStatus, Tone> = {
  draft: 'info',
  in_review: 'warning',
  approved: 'accent',
  rejected: 'danger',
  hidden: 'neutral',
};

export function ProductStatusBadge({ status }: { status: ProductStatus }) {
  const { translate } = useTranslation();
  return <StatusBadge label={translate(`products.${status}`)} tone={STATUS_TONES[status]} />;
}
