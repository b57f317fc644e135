import { useTranslation } from '@/contexts/language';
import type { Product, ProductStatus } from '@/domain/product';
import { getProductStatusKey } from '@/i18n/getProductStatusKey';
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
  const label = translate(getProductStatusKey(product));
  return <StatusBadge label={label} tone={STATUS_TONES[product.status]} />;
}
