/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Child } from 'hono/jsx';

import { accountStyles } from './accountStyles';
import { formStyles } from './formStyles';
import type { Listing } from '../catalog/createCatalog';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { ProductSummary } from '../components/ProductSummary';
import { useRedemption } from '../discounts/discountOffers';

interface AccountLayoutProps {
  title: string;
  subtitle: string;
  /** The product that the visitor is about to buy. Its seller supplies the theme. */
  listing: Listing | undefined;
  children: Child;
}

export function AccountLayout({ title, subtitle, listing, children }: AccountLayoutProps) {
  const sellerPage = listing?.sellerPage;
  const redemption = useRedemption(listing?.product);
  return (
    <HtmlDocument title={title} sellerPage={sellerPage} styles={[formStyles, accountStyles]}>
      <div class="stack account">
        <IdentityLink sellerPage={sellerPage} />
        {listing && (
          <div class="card summary row">
            <ProductSummary {...listing.product} redemption={redemption} />
          </div>
        )}
        <header>
          <h1>{title}</h1>
          <p class="muted">{subtitle}</p>
        </header>
        {children}
      </div>
    </HtmlDocument>
  );
}
