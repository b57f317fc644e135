/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDateTime, formatSeoulDay } from '@/domain/dates';
import { getListPriceKrw } from '@/domain/discountRules';
import type { Entitlement, Order } from '@/domain/order';
import { formatKrw } from '@/domain/price';
import type { PublishedPage } from '@/domain/publishedPage';

import { type Fact, FactList } from './FactList';
import { formatNextCharge } from './formatNextCharge';
import { MeetingDetails } from './MeetingDetails';
import { DeliveryDetails } from './orders/DeliveryDetails';
import { getReceiptHeading } from './orders/getReceiptHeading';
import { orderStyles } from './orders/orderStyles';
import { type InvalidReason, RefundForm } from './orders/RefundForm';
import { RefundRequestCard } from './orders/RefundRequestCard';
import { purchaseStyles } from './purchaseStyles';
import { ReceiptLinks } from './ReceiptLinks';
import { SelectionDetails } from './SelectionDetails';
import type { Checkout } from '../../checkout/Checkout';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { ProductSummary } from '../components/ProductSummary';
import { StatusMessage } from '../components/StatusMessage';
import { listRedemptionFacts } from '../discounts/listRedemptionFacts';
import { useStorefront } from '../StorefrontEnv';
import { statusStyles } from '../styles/statusStyles';

interface ReceiptPageProps {
  checkout: Checkout;
  order: Order;
  email: string;
  entitlement: Entitlement | undefined;
  sellerPage: PublishedPage | undefined;
  invalidReason?: InvalidReason;
}

export function ReceiptPage(props: ReceiptPageProps) {
  const { checkout, order, email, entitlement, sellerPage, invalidReason } = props;
  const { text, language } = useStorefront();
  const heading = getReceiptHeading(text, order, checkout.renewedPeriod !== null);
  const { redemption } = order;
  const product = { type: order.productType, priceKrw: getListPriceKrw(order) };
  const facts: Fact[] = [
    [text.checkout.account, email],
    [text.receipt.seller, checkout.sellerName],
    [text.receipt.paidAt, `${formatSeoulDateTime(order.createdAt, language)} KST`],
    [text.receipt.orderNumber, checkout.id],
  ];
  if (redemption) {
    facts.unshift(...listRedemptionFacts(text.discount, product, redemption), [
      text.discount.amountPaid,
      formatKrw(order.amountKrw),
    ]);
  }
  if (checkout.renewedPeriod) {
    const { start, end } = checkout.renewedPeriod;
    const period = `${formatSeoulDay(start, language)} – ${formatSeoulDay(end, language)}`;
    facts.push([text.receipt.period, period]);
  }
  if (order.refund?.completedAt) {
    const refundedAt = formatSeoulDateTime(order.refund.completedAt, language);
    facts.push([text.refund.refunded, `${refundedAt} KST`]);
  } else if (entitlement?.renewal && !entitlement.renewal.hasFailed) {
    facts.push([text.checkout.nextCharge, formatNextCharge(entitlement.renewal, language)]);
  }
  return (
    <HtmlDocument
      title={heading.title}
      sellerPage={sellerPage}
      styles={[statusStyles, purchaseStyles, orderStyles]}
    >
      <div class="stack">
        <IdentityLink sellerPage={sellerPage} />
        <StatusMessage {...heading} />
        <div class="list">
          <RefundRequestCard order={order} hidesStatus={order.refundRequest?.status === 'open'} />
          <section class="card">
            <div class="row divided">
              <ProductSummary
                {...product}
                title={checkout.productTitle}
                redemption={redemption}
                coverKey={checkout.coverKey}
              />
            </div>
            <FactList facts={facts} />
          </section>
          {!order.refund && <DeliveryDetails delivery={order.delivery} />}
          <SelectionDetails selection={order} />
          {!order.refund && <MeetingDetails details={entitlement?.meetingDetails} />}
        </div>
        <ReceiptLinks order={order} />
        <RefundForm order={order} invalidReason={invalidReason} />
      </div>
    </HtmlDocument>
  );
}
