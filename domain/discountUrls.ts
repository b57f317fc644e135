import type { Discount } from './discount';
import { getPageUrl, getProductUrl } from './storefrontUrls';

/** Does nothing without a `code`. `url` may have a query, but no fragment. */
export function appendDiscountCode(url: string, code: string | undefined): string {
  if (code === undefined) return url;
  return `${url}${url.includes('?') ? '&' : '?'}code=${encodeURIComponent(code)}`;
}

/** The code is in the path, because the cache of creator pages ignores the query. */
export function getDiscountPageUrl(baseUrl: string, handle: string, code: string): string {
  return `${getPageUrl(baseUrl, handle)}/code/${encodeURIComponent(code)}`;
}

/** The link that applies `code`: to its product, or to the whole page. */
export function getDiscountUrl(
  baseUrl: string,
  handle: string,
  { code, productId }: Pick<Discount, 'code' | 'productId'>,
): string {
  return productId === null
    ? getDiscountPageUrl(baseUrl, handle, code)
    : appendDiscountCode(getProductUrl(baseUrl, handle, productId), code);
}
