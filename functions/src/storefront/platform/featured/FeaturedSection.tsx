/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { getPageTitle } from '@/domain/page';

import type { FeaturedListing } from './createFeaturedRotation';
import { getTextLanguage } from '../../catalog/getTextLanguage';
import { Avatar } from '../../components/Avatar';
import { ProductImage } from '../../components/ProductImage';
import { useStorefront } from '../../StorefrontEnv';
import { HomeSection } from '../home/HomeSection';

function FeaturedCard({ promotion, product, sellerPage }: FeaturedListing) {
  const { text, urls } = useStorefront();
  const { type, title, priceKrw, coverKey } = product;
  const sellerName = getPageTitle(sellerPage);
  return (
    <a class="card block" href={urls.getFeaturedUrl(promotion.id)} rel="sponsored nofollow">
      <ProductImage type={type} coverKey={coverKey} variant="card-cover" isBelowFold />
      <div class="summary">
        <p class="detail">
          <b>{text.home.featured.adLabel}</b> {text.productTypes[type]}
        </p>
        <h3 lang={getTextLanguage(title)}>{title}</h3>
        <p class="row detail">
          <Avatar page={sellerPage} size="small" />
          <span class="grow" lang={getTextLanguage(sellerName)}>
            {sellerName}
          </span>
        </p>
        <p class="price">{text.formatProductPrice(type, priceKrw)}</p>
      </div>
    </a>
  );
}

export function FeaturedSection({ listings }: { listings: FeaturedListing[] }) {
  const { title, subtitle } = useStorefront().text.home.featured;
  if (listings.length === 0) return null;
  return (
    <HomeSection id="featured" title={title} subtitle={subtitle}>
      <ul>
        {listings.map((listing) => (
          <li>
            <FeaturedCard {...listing} />
          </li>
        ))}
      </ul>
    </HomeSection>
  );
}
