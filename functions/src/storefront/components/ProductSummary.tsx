/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatKrw } from '@/domain/price';
import type { ProductType } from '@/domain/product';
import { getImageUrl } from '@/domain/storefrontUrls';

import { Icon } from './Icon';
import { useStorefront } from '../StorefrontEnv';

interface ProductSummaryProps {
  type: ProductType;
  title: string;
  priceKrw: number;
  coverKey: string | null;
}

/** The contents of a compact product card. The parent is a `row`. */
export function ProductSummary({ type, title, priceKrw, coverKey }: ProductSummaryProps) {
  const { text, baseUrl } = useStorefront();
  return (
    <>
      {coverKey ? (
        <img class="thumbnail" src={getImageUrl(baseUrl, coverKey, 288)} alt="" loading="lazy" />
      ) : (
        <span class="thumbnail placeholder">
          <Icon name="document" size={30} />
        </span>
      )}
      <div class="grow">
        <p class="detail">{text.productTypes[type]}</p>
        <p class="strong">{title}</p>
        <p class="price">{formatKrw(priceKrw)}</p>
      </div>
    </>
  );
}
