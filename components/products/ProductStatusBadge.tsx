import { useTranslation } from '@/contexts/language';
import type { Product, ProductStatus } from '@/domain/product';
import type { Tone } from '@/theme/tokens';

import { StatusBadge } from '../ui/StatusBadge';

const STATUS_TONES: Record<ProductStatus, Tone> = {
  draft: 'info',
  in_review: 'warning',
  approved: 'accent',
  rejected: 'danger',
  hidden: 'neutral',
};

export function ProductStatusBadge({ product }: { product: Product }) {
  const { translate } = useTranslation();
  const { status, takedownReason } = product;
  if (takedownReason !== null) {
    return <StatusBadge label={translate('moderation.takenDown')} tone="danger" />;
  }
  return <StatusBadge label={translate(`products.${status}`)} tone={STATUS_TONES[status]} />;
}
