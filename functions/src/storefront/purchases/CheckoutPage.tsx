/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getNextRenewalDate } from '@/domain/membership';
import type { Selection } from '@/domain/order';
import { getPageTitle } from '@/domain/page';
import { formatKrw } from '@/domain/price';
import type { ProductType } from '@/domain/product';
import { getSellerDetailsUrl } from '@/domain/storefrontUrls';

import { AccountCard } from './AccountCard';
import { HiddenAnswers } from './briefs/BriefFields';
import { type Fact, FactList } from './FactList';
import { formatNextCharge } from './formatNextCharge';
import { purchaseStyles } from './purchaseStyles';
import { SelectionDetails } from './SelectionDetails';
import type { Listing } from '../catalog/createCatalog';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { ProductSummary } from '../components/ProductSummary';
import { getCheckoutPath } from '../createStorefrontUrls';
import { buyBarStyles } from '../products/productStyles';
import { useStorefront } from '../StorefrontEnv';

function getRefundTermsName(type: ProductType) {
  if (type === 'booking') return 'bookingRefund';
  return type === 'commission' ? 'commissionRefund' : 'contentRefund';
}

function CheckoutTerms({ product, sellerPage }: Listing) {
  const { text, baseUrl } = useStorefront();
  return (
    <section>
      <h2>{text.checkout.termsTitle}</h2>
      <ul class="terms detail group">
        {product.type === 'membership' && (
          <li>{text.checkout.renewal(formatKrw(product.priceKrw))}</li>
        )}
        <li>{text.checkout.delivery}</li>
        <li>{text.checkout[getRefundTermsName(product.type)]}</li>
        <li>
          {text.checkout.intermediary(getPageTitle(sellerPage))}{' '}
          <a href={getSellerDetailsUrl(baseUrl, sellerPage.handle)}>{text.sellerDetails.title}</a>
        </li>
      </ul>
    </section>
  );
}

interface CheckoutPageProps extends Listing {
  selection: Selection;
  email: string;
  now: Date;
}

export function CheckoutPage({ product, sellerPage, selection, email, now }: CheckoutPageProps) {
  const { text, urls, language } = useStorefront();
  const price = formatKrw(product.priceKrw);
  const firstRenewal = { nextChargeAt: getNextRenewalDate(now, now), priceKrw: product.priceKrw };
  const facts: Fact[] =
    product.type === 'membership'
      ? [
          [text.checkout.dueToday, price],
          [text.checkout.nextCharge, formatNextCharge(firstRenewal, language)],
        ]
      : [[text.checkout.total, price]];
  const changeUrl =
    product.type === 'booking'
      ? urls.getSlotsUrl(sellerPage.handle, product.id)
      : urls.getBriefUrl(product.id);
  const payBar = (
    <form class="stack buy-bar" method="post" action={urls.getCheckoutUrl(product.id, selection)}>
      <input type="hidden" name="amountKrw" value={product.priceKrw} />
      <HiddenAnswers answers={selection.answers} />
      <button class="button">{text.checkout.pay(price)}</button>
    </form>
  );
  return (
    <HtmlDocument
      title={text.checkout.title}
      sellerPage={sellerPage}
      styles={[purchaseStyles, buyBarStyles]}
      bottomBar={payBar}
    >
      <div class="stack">
        <IdentityLink sellerPage={sellerPage} />
        <h1>{text.checkout.title}</h1>
        <div class="list">
          <section class="card">
            <div class="row divided">
              <ProductSummary {...product} />
            </div>
            <FactList facts={facts} />
          </section>
          <SelectionDetails selection={selection} changeUrl={changeUrl} now={now} />
          <AccountCard email={email} returnPath={getCheckoutPath(product.id, selection)} />
        </div>
        <CheckoutTerms product={product} sellerPage={sellerPage} />
      </div>
    </HtmlDocument>
  );
}
