/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDateTime, formatSeoulDay } from '@/domain/dates';
import type { Entitlement } from '@/domain/order';
import type { PublishedPage } from '@/domain/publishedPage';

import { type Fact, FactList } from './FactList';
import { formatNextCharge } from './formatNextCharge';
import { MeetingDetails } from './MeetingDetails';
import { purchaseStyles } from './purchaseStyles';
import { ReceiptLinks } from './ReceiptLinks';
import { RefundLink } from './RefundLink';
import { SelectionDetails } from './SelectionDetails';
import type { Checkout } from '../../checkout/Checkout';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { ProductSummary } from '../components/ProductSummary';
import { StatusMessage } from '../components/StatusMessage';
import { useStorefront } from '../StorefrontEnv';
import { statusStyles } from '../styles/statusStyles';

interface ReceiptPageProps {
  checkout: Checkout;
  paidAt: Date;
  email: string;
  entitlement: Entitlement | undefined;
  sellerPage: PublishedPage | undefined;
}

function getBodyName({ productType, renewedPeriod }: Checkout) {
  if (renewedPeriod) return 'renewalBody';
  if (productType === 'booking') return 'bookingBody';
  return productType === 'commission' ? 'commissionBody' : 'body';
}

export function ReceiptPage(props: ReceiptPageProps) {
  const { checkout, paidAt, email, entitlement, sellerPage } = props;
  const { text, language } = useStorefront();
  const facts: Fact[] = [
    [text.checkout.account, email],
    [text.receipt.seller, checkout.sellerName],
    [text.receipt.paidAt, `${formatSeoulDateTime(paidAt, language)} KST`],
    [text.receipt.orderNumber, checkout.id],
  ];
  if (checkout.renewedPeriod) {
    const { start, end } = checkout.renewedPeriod;
    const period = `${formatSeoulDay(start, language)} – ${formatSeoulDay(end, language)}`;
    facts.push([text.receipt.period, period]);
  }
  if (entitlement?.renewal && !entitlement.renewal.hasFailed) {
    facts.push([text.checkout.nextCharge, formatNextCharge(entitlement.renewal, language)]);
  }
  return (
    <HtmlDocument
      title={text.receipt.title}
      sellerPage={sellerPage}
      styles={[statusStyles, purchaseStyles]}
    >
      <div class="stack">
        <IdentityLink sellerPage={sellerPage} />
        <StatusMessage
          icon="checkmark"
          title={text.receipt.title}
          body={text.receipt[getBodyName(checkout)]}
        />
        <div class="list">
          <section class="card">
            <div class="row divided">
              <ProductSummary
                type={checkout.productType}
                title={checkout.productTitle}
                priceKrw={checkout.amountKrw}
                coverKey={checkout.coverKey}
              />
            </div>
            <FactList facts={facts} />
          </section>
          <SelectionDetails selection={checkout} />
          <MeetingDetails details={entitlement?.meetingDetails} />
        </div>
        <ReceiptLinks checkout={checkout} />
        <RefundLink />
      </div>
    </HtmlDocument>
  );
}
