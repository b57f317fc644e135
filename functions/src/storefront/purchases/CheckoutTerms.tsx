/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPageTitle } from '@/domain/page';
import { formatKrw } from '@/domain/price';
import type { ProductType } from '@/domain/product';
import { listStampedAssets } from '@/domain/stamp';
import { getSellerDetailsUrl } from '@/domain/storefrontUrls';

import type { Listing } from '../catalog/createCatalog';
import { useStorefront } from '../StorefrontEnv';

function getRefundTermsName(type: ProductType) {
  if (type === 'booking') return 'bookingRefund';
  return type === 'commission' ? 'commissionRefund' : 'contentRefund';
}

export function CheckoutTerms({
  product,
  sellerPage,
  isDiscounted,
}: Listing & { isDiscounted: boolean }) {
  const { text, baseUrl } = useStorefront();
  const describeRenewal = isDiscounted ? text.discount.renewal : text.checkout.renewal;
  return (
    <section>
      <h2>{text.checkout.termsTitle}</h2>
      <ul class="terms detail group">
        {product.type === 'membership' && <li>{describeRenewal(formatKrw(product.priceKrw))}</li>}
        <li>{text.checkout.delivery}</li>
        {listStampedAssets(product).length > 0 && <li>{text.product.stampNotice}</li>}
        <li>{text.checkout[getRefundTermsName(product.type)]}</li>
        <li>
          {text.checkout.intermediary(getPageTitle(sellerPage))}{' '}
          <a href={getSellerDetailsUrl(baseUrl, sellerPage.handle)}>{text.sellerDetails.title}</a>
        </li>
      </ul>
    </section>
  );
}
