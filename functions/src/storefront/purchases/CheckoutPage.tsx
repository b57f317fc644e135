/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPageTitle } from '@/domain/page';
import { formatKrw } from '@/domain/price';

import { AccountCard } from './AccountCard';
import { purchaseStyles } from './purchaseStyles';
import type { Listing } from '../catalog/createCatalog';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { ProductSummary } from '../components/ProductSummary';
import { getCheckoutPath } from '../createStorefrontUrls';
import { buyBarStyles } from '../products/productStyles';
import { useStorefront } from '../StorefrontEnv';

export function CheckoutPage({ product, sellerPage, email }: Listing & { email: string }) {
  const { text, urls } = useStorefront();
  const price = formatKrw(product.priceKrw);
  const payBar = (
    <form class="stack buy-bar" method="post" action={urls.getCheckoutUrl(product.id)}>
      <input type="hidden" name="amountKrw" value={product.priceKrw} />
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
            <div class="row">
              <ProductSummary {...product} />
            </div>
            <dl class="facts divided">
              <div>
                <dt>{text.checkout.total}</dt>
                <dd>{price}</dd>
              </div>
            </dl>
          </section>
          <AccountCard email={email} returnPath={getCheckoutPath(product.id)} />
        </div>
        <section>
          <h2>{text.checkout.termsTitle}</h2>
          <ul class="terms detail group">
            <li>{text.checkout.delivery}</li>
            <li>{text.checkout.refundTerms}</li>
            <li>{text.checkout.intermediary(getPageTitle(sellerPage))}</li>
          </ul>
        </section>
      </div>
    </HtmlDocument>
  );
}
