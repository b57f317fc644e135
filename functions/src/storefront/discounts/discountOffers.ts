import { useRequestContext } from 'hono/jsx-renderer';

import type { Discount, Redemption } from '@/domain/discount';
import { type DiscountQuote, type PricedProduct, quoteDiscount } from '@/domain/discountRules';

import type { RequestContext, StorefrontEnv } from '../StorefrontEnv';

type LookupFailure = { refusal: 'unknown' | 'rate-limited' };

/** The result of looking up the visitor's code among one seller's discounts. */
export type DiscountOffer = LookupFailure | { refusal: null; discount: Discount };

export type OfferQuote = LookupFailure | DiscountQuote;

/** Returns `undefined` if the request has no code. */
export function quoteOffer(c: RequestContext, product: PricedProduct): OfferQuote | undefined {
  const offer = c.var.discountOffer;
  if (offer?.refusal !== null) return offer;
  return quoteDiscount(offer.discount, product, c.var.server.clock.getCurrentTime());
}

export function getRedemption(quote: OfferQuote | undefined): Redemption | null {
  return quote?.refusal === null ? quote.redemption : null;
}

/** What the request's code takes off `product`, or `null`. */
export function useRedemption(product: PricedProduct | undefined): Redemption | null {
  const c = useRequestContext<StorefrontEnv>();
  return getRedemption(product && quoteOffer(c, product));
}
