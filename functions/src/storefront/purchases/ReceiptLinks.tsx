/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getOrderEntitlementId } from '@/domain/order';
import { hasAssets, type ProductType } from '@/domain/product';

import { getPurchasePath } from './library/purchasePaths';
import type { Checkout } from '../../checkout/Checkout';
import { LibraryLinks } from '../components/LibraryLinks';
import { useStorefront } from '../StorefrontEnv';

/** Names what the purchase's own page offers beyond the receipt, if anything. */
function getActionName(type: ProductType) {
  if (type === 'membership') return 'manageMembership';
  return hasAssets(type) && type !== 'lecture' ? 'downloadFiles' : null;
}

export function ReceiptLinks({ checkout }: { checkout: Checkout }) {
  const { text, baseUrl, urls } = useStorefront();
  const entitlementId = getOrderEntitlementId(checkout);
  const actionName = getActionName(checkout.productType);
  return (
    <div class="list">
      <LibraryLinks entitlementId={entitlementId}>
        {actionName && (
          <a class="button secondary" href={`${baseUrl}${getPurchasePath(entitlementId)}`}>
            {text.receipt[actionName]}
          </a>
        )}
        <a class="button secondary" href={urls.purchasesUrl}>
          {text.actions.viewPurchases}
        </a>
      </LibraryLinks>
    </div>
  );
}
