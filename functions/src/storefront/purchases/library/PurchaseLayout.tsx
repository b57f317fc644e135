/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Child } from 'hono/jsx';

import type { Entitlement } from '@/domain/order';
import type { PublishedPage } from '@/domain/publishedPage';

import { libraryStyles } from './libraryStyles';
import { HtmlDocument } from '../../components/HtmlDocument';
import { Icon } from '../../components/Icon';
import { ProductImage } from '../../components/ProductImage';
import { useStorefront } from '../../StorefrontEnv';
import { purchaseStyles } from '../purchaseStyles';

export interface PurchaseProps {
  entitlement: Entitlement;
  sellerPage: PublishedPage | undefined;
  now: Date;
}

/** The frame of a page about one purchase, in its seller's theme. */
export function PurchaseLayout(props: PurchaseProps & { children: Child }) {
  const { text, urls } = useStorefront();
  const { productType, productTitle, sellerName, coverKey } = props.entitlement;
  return (
    <HtmlDocument
      title={productTitle}
      sellerPage={props.sellerPage}
      styles={[purchaseStyles, libraryStyles]}
    >
      <div class="stack">
        <a class="identity row back" href={urls.purchasesUrl}>
          <Icon name="chevron-back" size={20} />
          {text.purchases.title}
        </a>
        <header class="row">
          <ProductImage type={productType} coverKey={coverKey} variant="thumbnail" />
          <div class="grow">
            <p class="detail">
              {text.productTypes[productType]} · {sellerName}
            </p>
            <h1 class="compact">{productTitle}</h1>
          </div>
        </header>
        {props.children}
      </div>
    </HtmlDocument>
  );
}
