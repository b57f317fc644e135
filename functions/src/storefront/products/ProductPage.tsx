/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */

import { raw } from 'hono/html';

import { formatFileSize } from '@/domain/files';
import { getPageTitle } from '@/domain/page';
import { formatKrw } from '@/domain/price';
import type { Asset } from '@/domain/product';
import { getProductUrl } from '@/domain/storefrontUrls';

import { buyBarStyles, productStyles } from './productStyles';
import type { Listing } from '../catalog/createCatalog';
import { HtmlDocument } from '../components/HtmlDocument';
import { Icon } from '../components/Icon';
import { IdentityLink } from '../components/IdentityLink';
import { ProductImage } from '../components/ProductImage';
import { useStorefront } from '../StorefrontEnv';

function AssetList({ assets }: { assets: Asset[] }) {
  const { text } = useStorefront();
  return (
    <section class="group">
      <h2>{text.product.included}</h2>
      <ul class="card list">
        {assets.map(({ fileName, bytes }) => (
          <li class="row">
            <span class="tile">
              <Icon name="document-text-outline" />
            </span>
            <div class="grow">
              <p class="strong">{fileName}</p>
              <p class="detail">{formatFileSize(bytes)}</p>
            </div>
          </li>
        ))}
      </ul>
      <p class="detail">{text.product.delivery}</p>
    </section>
  );
}

export function ProductPage({ product, sellerPage }: Listing) {
  const { text, baseUrl, urls } = useStorefront();
  const typeName = text.productTypes[product.type];
  const price = formatKrw(product.priceKrw);
  const preview = {
    url: getProductUrl(baseUrl, sellerPage.handle, product.id),
    description: `${typeName} · ${price} · ${getPageTitle(sellerPage)}`,
    imageKey: product.coverKey ?? sellerPage.avatarKey,
  };
  const buyBar = (
    <div class="stack buy-bar">
      <p>{price}</p>
      <a class="button" href={urls.getCheckoutUrl(product.id)} rel="nofollow">
        {text.product.buy}
      </a>
    </div>
  );
  return (
    <HtmlDocument
      title={product.title}
      sellerPage={sellerPage}
      preview={preview}
      styles={[productStyles, buyBarStyles]}
      bottomBar={buyBar}
    >
      <ProductImage type={product.type} coverKey={product.coverKey} variant="cover" />
      <div class="stack">
        <header>
          <IdentityLink sellerPage={sellerPage} />
          <h1>{product.title}</h1>
          <p class="muted">
            {typeName} · {text.product.fileCount(product.assets.length)}
          </p>
        </header>
        {/* saveProduct sanitizes descriptionHtml before it is stored. */}
        {product.descriptionHtml && <div class="prose">{raw(product.descriptionHtml)}</div>}
        <AssetList assets={product.assets} />
      </div>
    </HtmlDocument>
  );
}
