/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { formatSeoulDateTime } from '@/domain/dates';
import type { PublishedPage } from '@/domain/publishedPage';

import { purchaseStyles } from './purchaseStyles';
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
  sellerPage: PublishedPage | undefined;
}

export function ReceiptPage({ checkout, paidAt, email, sellerPage }: ReceiptPageProps) {
  const { text, language } = useStorefront();
  const facts = [
    [text.checkout.account, email],
    [text.receipt.seller, checkout.sellerName],
    [text.receipt.paidAt, `${formatSeoulDateTime(paidAt, language)} KST`],
    [text.receipt.orderNumber, checkout.id],
  ];
  return (
    <HtmlDocument
      title={text.receipt.title}
      sellerPage={sellerPage}
      styles={[statusStyles, purchaseStyles]}
    >
      <div class="stack">
        <IdentityLink sellerPage={sellerPage} />
        <StatusMessage icon="checkmark" title={text.receipt.title} body={text.receipt.body} />
        <section class="card">
          <div class="row">
            <ProductSummary
              type={checkout.productType}
              title={checkout.productTitle}
              priceKrw={checkout.amountKrw}
              coverKey={checkout.coverKey}
            />
          </div>
          <dl class="facts divided">
            {facts.map(([label, value]) => (
              <div>
                <dt>{label}</dt>
                <dd>{value}</dd>
              </div>
            ))}
          </dl>
        </section>
        <div class="list">
          <LibraryLinks />
        </div>
      </div>
    </HtmlDocument>
  );
}
