/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { raw } from 'hono/html';

import { getPageTitle } from '@/domain/page';
import { hasAssets } from '@/domain/product';
import { getProductUrl } from '@/domain/storefrontUrls';

import { AssetList } from './AssetList';
import { BookingBuyBar } from './BookingBuyBar';
import { BuyBar } from './BuyBar';
import { LinkCard } from './LinkCard';
import { listProductFacts } from './listProductFacts';
import { MembershipTerms } from './MembershipTerms';
import { ProductMedia } from './ProductMedia';
import { buyBarStyles, productStyles } from './productStyles';
import type { SlotPage } from './slotPage';
import { SlotPicker } from './SlotPicker';
import { slotStyles } from './slotStyles';
import type { Listing } from '../catalog/createCatalog';
import { HtmlDocument } from '../components/HtmlDocument';
import { IdentityLink } from '../components/IdentityLink';
import { ProductImage } from '../components/ProductImage';
import { ProductDiscountBanner } from '../discounts/DiscountBanner';
import { BriefFields } from '../purchases/briefs/BriefFields';
import { briefStyles } from '../purchases/briefs/briefStyles';
import { useStorefront } from '../StorefrontEnv';

interface ProductPageProps extends Listing {
  /** Present for a booking. */
  slotPage: SlotPage | undefined;
  /** Present if the sample is a video: the origins that its URL and the redirect from it have. */
  videoOrigins: string[] | undefined;
}

function ProductBuyBar({ product, sellerPage, slotPage }: ProductPageProps) {
  const { text, urls } = useStorefront();
  if (slotPage) {
    return <BookingBuyBar product={product} sellerPage={sellerPage} slotPage={slotPage} />;
  }
  if (product.type === 'commission') return <BuyBar product={product} label={text.brief.submit} />;
  const label = product.type === 'membership' ? text.membership.join : text.product.buy;
  return <BuyBar product={product} label={label} href={urls.getCheckoutUrl(product.id)} />;
}

export function ProductPage(props: ProductPageProps) {
  const { product, sellerPage, slotPage, videoOrigins } = props;
  const { text, baseUrl, urls } = useStorefront();
  const typeName = text.productTypes[product.type];
  const price = text.formatProductPrice(product.type, product.priceKrw);
  const isCommission = product.type === 'commission';
  const preview = {
    url: getProductUrl(baseUrl, sellerPage.handle, product.id),
    description: `${typeName} · ${price} · ${getPageTitle(sellerPage)}`,
    imageKey: product.coverKey ?? sellerPage.avatarKey,
  };
  return (
    <HtmlDocument
      title={product.title}
      sellerPage={sellerPage}
      productId={product.id}
      preview={preview}
      hasBeacon
      styles={[
        productStyles,
        buyBarStyles,
        slotPage ? slotStyles : '',
        isCommission ? briefStyles : '',
      ]}
      embedSources={videoOrigins && { 'media-src': videoOrigins }}
      bottomBar={<ProductBuyBar {...props} />}
    >
      <ProductImage type={product.type} coverKey={product.coverKey} variant="cover" />
      <div class="stack">
        <header>
          <IdentityLink sellerPage={sellerPage} />
          <h1>{product.title}</h1>
          <p class="muted">
            {[typeName, ...listProductFacts(product, slotPage, text)].join(' · ')}
          </p>
        </header>
        <ProductDiscountBanner product={product} />
        {/* saveProduct sanitizes descriptionHtml before it is stored. */}
        {product.descriptionHtml && <div class="prose">{raw(product.descriptionHtml)}</div>}
        <ProductMedia product={product} />
        {hasAssets(product.type) && <AssetList product={product} />}
        {product.type === 'membership' && <MembershipTerms />}
        {slotPage && <SlotPicker product={product} sellerPage={sellerPage} slotPage={slotPage} />}
        {isCommission && (
          <section class="list">
            <header>
              <h2>{text.brief.title}</h2>
              <p class="detail">{text.brief.hint}</p>
            </header>
            <BriefFields product={product} />
          </section>
        )}
        <LinkCard
          href={urls.getQuestionUrl(product.id)}
          icon="chatbubble-outline"
          title={text.question.title}
          detail={text.question.linkDetail}
        />
      </div>
    </HtmlDocument>
  );
}
