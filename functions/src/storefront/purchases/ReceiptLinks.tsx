/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getOrderEntitlementId, type Order } from '@/domain/order';
import { hasAssets, type ProductType } from '@/domain/product';

import { getPurchasePath } from './library/purchasePaths';
import { LibraryLinks } from '../components/LibraryLinks';
import { useStorefront } from '../StorefrontEnv';

/** Names what the purchase's own page offers beyond the receipt, if anything. */
function getActionName(type: ProductType) {
  if (type === 'membership') return 'manageMembership';
  return hasAssets(type) && type !== 'lecture' ? 'downloadFiles' : null;
}

export function ReceiptLinks({ order }: { order: Order }) {
  const { text, baseUrl, urls } = useStorefront();
  const purchasesLink = (
    <a class="button secondary" href={urls.purchasesUrl}>
      {text.actions.viewPurchases}
    </a>
  );
  if (order.refund) return purchasesLink;

  const entitlementId = getOrderEntitlementId(order);
  const actionName = getActionName(order.productType);
  return (
    <div class="list">
      <LibraryLinks entitlementId={entitlementId}>
        {actionName && (
          <a class="button secondary" href={`${baseUrl}${getPurchasePath(entitlementId)}`}>
            {text.receipt[actionName]}
          </a>
        )}
        {purchasesLink}
      </LibraryLinks>
    </div>
  );
}
