/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDateTime } from '@/domain/dates';
import type { ProductType } from '@/domain/product';
import type { PublishedPage } from '@/domain/publishedPage';

import { type Fact, FactList } from './FactList';
import { formatNextCharge } from './formatNextCharge';
import { purchaseStyles } from './purchaseStyles';
import { SelectionDetails } from './SelectionDetails';
import type { Checkout } from '../../checkout/Checkout';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { LibraryLinks } from '../components/LibraryLinks';
import { ProductSummary } from '../components/ProductSummary';
import { StatusMessage } from '../components/StatusMessage';
import { useStorefront } from '../StorefrontEnv';
import { statusStyles } from '../styles/statusStyles';

interface ReceiptPageProps {
  checkout: Checkout;
  paidAt: Date;
  email: string;
  meetingDetails: string | undefined;
  sellerPage: PublishedPage | undefined;
}

function getBodyName(type: ProductType) {
  if (type === 'booking') return 'bookingBody';
  return type === 'commission' ? 'commissionBody' : 'body';
}

export function ReceiptPage(props: ReceiptPageProps) {
  const { checkout, paidAt, email, meetingDetails, sellerPage } = props;
  const { text, language } = useStorefront();
  const facts: Fact[] = [
    [text.checkout.account, email],
    [text.receipt.seller, checkout.sellerName],
    [text.receipt.paidAt, `${formatSeoulDateTime(paidAt, language)} KST`],
    [text.receipt.orderNumber, checkout.id],
  ];
  if (checkout.productType === 'membership') {
    facts.push([text.checkout.nextCharge, formatNextCharge(checkout.amountKrw, paidAt, language)]);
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
          body={text.receipt[getBodyName(checkout.productType)]}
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
          {meetingDetails && (
            <section class="card">
              <h2 class="detail">{text.receipt.meetingDetails}</h2>
              <p class="verbatim">{meetingDetails}</p>
            </section>
          )}
        </div>
        <div class="list">
          <LibraryLinks />
        </div>
      </div>
    </HtmlDocument>
  );
}
