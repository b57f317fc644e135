import { useTranslation } from '@/contexts/language';
import type { PublishedProduct } from '@/domain/product';
import { formatProductPrice } from '@/i18n/formatProductPrice';

import { PromotionHeading } from './PromotionHeading';
import { Card } from '../ui/Card';
import { StatusBadge } from '../ui/StatusBadge';

interface PublicProductRowProps {
  product: PublishedProduct;
  isPromoted?: boolean;
  onPress?: () => void;
}

export function PublicProductRow({ product, isPromoted = false, onPress }: PublicProductRowProps) {
  const { translate } = useTranslation();
  const { type, coverKey, title, priceKrw } = product;
  const price = formatProductPrice(translate, type, priceKrw);

  return (
    <Card isDense onPress={onPress}>
      <PromotionHeading
        type={type}
        coverKey={coverKey}
        title={title}
        caption={`${translate(`productTypes.${type}`)} · ${price}`}
      >
        {isPromoted && <StatusBadge tone="accent" label={translate('promotions.promoted')} />}
      </PromotionHeading>
    </Card>
  );
}
