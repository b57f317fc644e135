/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Redemption } from '@/domain/discount';
import type { ProductType } from '@/domain/product';

import { ProductImage } from './ProductImage';
import { ProductPrice } from './ProductPrice';
import { getTextLanguage } from '../catalog/getTextLanguage';
import { useStorefront } from '../StorefrontEnv';

interface ProductSummaryProps {
  type: ProductType;
  title: string;
  priceKrw: number;
  redemption?: Redemption | null;
  coverKey: string | null;
  /** The line above the title. The default is the name of `type`. */
  detail?: string;
  isBelowFold?: boolean;
}

/** The contents of a compact product card. The parent is a `row`. */
export function ProductSummary(props: ProductSummaryProps) {
  const { type, title, priceKrw, redemption, coverKey, detail, isBelowFold } = props;
  const { text } = useStorefront();
  return (
    <>
      <ProductImage type={type} coverKey={coverKey} variant="thumbnail" isBelowFold={isBelowFold} />
      <div class="grow">
        <p class="detail">{detail ?? text.productTypes[type]}</p>
        <p class="strong" lang={getTextLanguage(title)}>
          {title}
        </p>
        <p class="price">
          <ProductPrice type={type} priceKrw={priceKrw} redemption={redemption} />
        </p>
      </div>
    </>
  );
}
