/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Order } from '@/domain/order';
import type { PublishedProduct } from '@/domain/product';

import { DownloadList } from './DownloadList';
import { MembershipCard } from './MembershipCard';
import { PurchaseLayout, type PurchaseProps } from './PurchaseLayout';
import type { ResultPage } from './readPage';
import { ReceiptList } from './ReceiptList';
import { LibraryLinks } from '../../components/LibraryLinks';
import { useStorefront } from '../../StorefrontEnv';
import { MeetingDetails } from '../MeetingDetails';
import { DeliveryDetails } from '../orders/DeliveryDetails';
import { RefundForm } from '../orders/RefundForm';
import { RefundRequestCard } from '../orders/RefundRequestCard';
import { SelectionDetails } from '../SelectionDetails';

interface PurchasePageProps extends PurchaseProps {
  product: PublishedProduct | undefined;
  orders: ResultPage<Order>;
}

export function PurchasePage({ product, orders, ...purchase }: PurchasePageProps) {
  const { text } = useStorefront();
  const { entitlement, now } = purchase;
  const { productType, delivery } = entitlement;
  const currentOrder = orders.isFirstPage ? orders.items[0] : undefined;
  return (
    <PurchaseLayout {...purchase}>
      {currentOrder && <RefundRequestCard order={currentOrder} />}
      {productType === 'membership' && (
        <MembershipCard {...purchase} isForSale={product?.isVisible ?? false} />
      )}
      {productType === 'lecture' && <p class="muted">{text.purchases.lectureNote}</p>}
      {productType === 'commission' && !delivery && (
        <p class="muted">{text.receipt.commissionBody}</p>
      )}
      <DeliveryDetails delivery={delivery} />
      <SelectionDetails selection={entitlement} now={now} />
      <MeetingDetails details={entitlement.meetingDetails} />
      <DownloadList files={product?.assets.filter(({ kind }) => kind === 'file') ?? []} />
      <div class="list">
        <LibraryLinks entitlementId={entitlement.id} />
      </div>
      <ReceiptList entitlement={entitlement} orders={orders} />
      {currentOrder && <RefundForm order={currentOrder} />}
    </PurchaseLayout>
  );
}
