/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Redemption } from '@/domain/discount';
import { getAmountDueKrw } from '@/domain/discountRules';
import { formatKrw } from '@/domain/price';
import type { ProductType } from '@/domain/product';

import { useStorefront } from '../StorefrontEnv';

interface ProductPriceProps {
  type: ProductType;
  priceKrw: number;
  redemption?: Redemption | null;
}

export function ProductPrice({ type, priceKrw, redemption }: ProductPriceProps) {
  const { text } = useStorefront();
  if (!redemption) return <>{text.formatProductPrice(type, priceKrw)}</>;
  const price = formatKrw(priceKrw);
  return (
    <>
      {formatKrw(getAmountDueKrw(priceKrw, redemption))}{' '}
      <small>{type === 'membership' ? text.discount.firstMonth(price) : <del>{price}</del>}</small>
    </>
  );
}
