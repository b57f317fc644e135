import { formatKrw } from '@/domain/price';
import type { ProductType } from '@/domain/product';

import type { Translate } from './createTranslator';

export function formatProductPrice(translate: Translate, type: ProductType, priceKrw: number) {
  const price = formatKrw(priceKrw);
  return type === 'membership' ? translate('common.monthlyPrice', { price }) : price;
}
