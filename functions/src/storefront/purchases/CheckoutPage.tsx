/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getAmountDueKrw } from '@/domain/discountRules';
import { getNextRenewalDate } from '@/domain/membership';
import type { Selection } from '@/domain/order';
import { formatKrw } from '@/domain/price';

import { AccountCard } from './AccountCard';
import { HiddenAnswers } from './briefs/BriefFields';
import { CheckoutTerms } from './CheckoutTerms';
import { type Fact, FactList } from './FactList';
import { formatNextCharge } from './formatNextCharge';
import { purchaseStyles } from './purchaseStyles';
import { SelectionDetails } from './SelectionDetails';
import type { Listing } from '../catalog/createCatalog';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { ProductSummary } from '../components/ProductSummary';
import { getCheckoutPath } from '../createStorefrontUrls';
import { DiscountField, discountFieldStyles } from '../discounts/DiscountField';
import { getRedemption, type OfferQuote } from '../discounts/discountOffers';
import { listRedemptionFacts } from '../discounts/listRedemptionFacts';
import { buyBarStyles } from '../products/productStyles';
import { useStorefront } from '../StorefrontEnv';

interface CheckoutPageProps extends Listing {
  selection: Selection;
  quote: OfferQuote | undefined;
  codeInput: string | undefined;
  email: string;
  now: Date;
}

export function CheckoutPage(props: CheckoutPageProps) {
  const { product, sellerPage, selection, quote, codeInput, email, now } = props;
  const { text, baseUrl, urls, language, discountCode } = useStorefront();
  const redemption = getRedemption(quote);
  const amountKrw = getAmountDueKrw(product.priceKrw, redemption);
  const total = formatKrw(amountKrw);
  const firstRenewal = { nextChargeAt: getNextRenewalDate(now, now), priceKrw: product.priceKrw };
  const facts: Fact[] =
    product.type === 'membership'
      ? [
          [text.checkout.dueToday, total],
          [text.checkout.nextCharge, formatNextCharge(firstRenewal, language)],
        ]
      : [[text.checkout.total, total]];
  if (redemption) facts.unshift(...listRedemptionFacts(text.discount, product, redemption));
  const changeUrl =
    product.type === 'booking'
      ? urls.getSlotsUrl(sellerPage.handle, product.id)
      : urls.getBriefUrl(product.id);
  // A refused code is left out, so that the buyer can pay the full price that she sees.
  const payPath = getCheckoutPath(product.id, selection, redemption?.code);
  const payBar = (
    <form class="stack buy-bar" method="post" action={`${baseUrl}${payPath}`}>
      <input type="hidden" name="amountKrw" value={amountKrw} />
      {redemption && <input type="hidden" name="discountKrw" value={redemption.discountKrw} />}
      <HiddenAnswers answers={selection.answers} />
      <button class="button">{text.checkout.pay(total)}</button>
    </form>
  );
  return (
    <HtmlDocument
      title={text.checkout.title}
      sellerPage={sellerPage}
      styles={[purchaseStyles, buyBarStyles, discountFieldStyles]}
      bottomBar={payBar}
    >
      <div class="stack">
        <IdentityLink sellerPage={sellerPage} />
        <h1>{text.checkout.title}</h1>
        <div class="list">
          <section class="card">
            <div class="row divided">
              <ProductSummary {...product} redemption={redemption} />
            </div>
            <FactList facts={facts} />
          </section>
          <DiscountField
            productId={product.id}
            selection={selection}
            quote={quote}
            codeInput={codeInput}
          />
          <SelectionDetails selection={selection} changeUrl={changeUrl} now={now} />
          <AccountCard
            email={email}
            returnPath={getCheckoutPath(product.id, selection, discountCode)}
          />
        </div>
        <CheckoutTerms
          product={product}
          sellerPage={sellerPage}
          isDiscounted={redemption !== null}
        />
      </div>
    </HtmlDocument>
  );
}
