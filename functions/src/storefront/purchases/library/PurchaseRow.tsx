/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDate, formatSeoulDateTime } from '@/domain/dates';
import { getMembershipStatus } from '@/domain/membership';
import type { Entitlement } from '@/domain/order';
import { formatKrw } from '@/domain/price';

import { MembershipBadge } from './MembershipBadge';
import { getPurchasePath } from './purchasePaths';
import { Icon } from '../../components/Icon';
import { ProductImage } from '../../components/ProductImage';
import { useStorefront } from '../../StorefrontEnv';

interface PurchaseRowProps {
  entitlement: Entitlement;
  now: Date;
}

function PurchaseState({ entitlement, now }: PurchaseRowProps) {
  const { text, language } = useStorefront();
  const { productType, slotTime, createdAt, amountKrw, delivery, refundRequest } = entitlement;
  if (refundRequest?.status === 'open') return <span class="badge">{text.refund.requested}</span>;
  if (delivery) return <span class="badge">{text.delivery.badge}</span>;
  if (productType === 'membership') {
    return <MembershipBadge status={getMembershipStatus(entitlement, now)} />;
  }
  if (slotTime) {
    return <span class="badge">{formatSeoulDateTime(slotTime.startsAt, language)} KST</span>;
  }
  return (
    <p class="detail">
      {formatSeoulDate(createdAt, language)} · {formatKrw(amountKrw)}
    </p>
  );
}

export function PurchaseRow({ entitlement, now }: PurchaseRowProps) {
  const { text, baseUrl } = useStorefront();
  const { id, productType, productTitle, sellerName, coverKey } = entitlement;
  return (
    <li>
      <a class="card row purchase" href={`${baseUrl}${getPurchasePath(id)}`}>
        <ProductImage type={productType} coverKey={coverKey} variant="thumbnail" />
        <div class="grow">
          <p class="detail">
            {text.productTypes[productType]} · {sellerName}
          </p>
          <p class="strong">{productTitle}</p>
          <PurchaseState entitlement={entitlement} now={now} />
        </div>
        <Icon name="chevron-forward" size={18} />
      </a>
    </li>
  );
}
