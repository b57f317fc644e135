import type { Context } from 'hono';
import { useRequestContext } from 'hono/jsx-renderer';

import { languageSchema } from '@/domain/language';

import type { Catalog } from './catalog/createCatalog';
import { createStorefrontUrls } from './createStorefrontUrls';
import type { ServerContext } from '../context';
import type { DiscountOffer } from './discounts/discountOffers';
import type { EventCounter } from './insights/createEventCounter';
import type { FeaturedRotation } from './platform/featured/createFeaturedRotation';
import { englishText } from './text/englishText';
import { koreanText } from './text/koreanText';

export interface StorefrontEnv {
  Variables: {
    server: ServerContext;
    catalog: Catalog;
    eventCounter: EventCounter;
    featuredRotation: FeaturedRotation;
    language: string;
    /** Set by a route whose response depends only on the path and the language until this time. */
    reusableUntil?: Date;
    /** The visitor's well-formed code, which the links of the response keep. */
    discountCode?: string;
    discountOffer?: DiscountOffer;
  };
}

export type RequestContext = Context<StorefrontEnv>;

const translations = { en: englishText, ko: koreanText };

export function getLanguage(c: RequestContext) {
  return languageSchema.parse(c.var.language);
}

/** URLs that keep the discount code of the request. */
export function getRequestUrls(c: RequestContext) {
  return createStorefrontUrls(c.var.server.storefront.baseUrl, c.var.discountCode);
}

/** What every component needs from the request that it is rendered for. */
export function useStorefront() {
  const c = useRequestContext<StorefrontEnv>();
  const config = c.var.server.storefront;
  const language = getLanguage(c);
  return {
    config,
    baseUrl: config.baseUrl,
    urls: getRequestUrls(c),
    discountCode: c.var.discountCode,
    language,
    text: translations[language],
  };
}
