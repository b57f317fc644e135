import type { Listing } from '../catalog/createCatalog';
import type { RequestContext } from '../StorefrontEnv';

const RETURN_PATH_PATTERN = /^\/-\/(checkout|receipts)\/[\w-]+(\?slot=[\w.-]+)?$/;
const CHECKOUT_PATH_PATTERN = /^\/-\/checkout\/([\w-]+)/;

/** Returns the `next` parameter if it names a page that needs a session, and otherwise `/`. */
export function getReturnPath(c: RequestContext): string {
  const path = c.req.query('next') ?? '';
  return RETURN_PATH_PATTERN.test(path) ? path : '/';
}

/** Returns the product that the visitor is signing in to buy. */
export async function findReturnListing(c: RequestContext): Promise<Listing | undefined> {
  const productId = CHECKOUT_PATH_PATTERN.exec(getReturnPath(c))?.[1];
  return productId === undefined ? undefined : c.var.catalog.findListing(productId);
}

export function isReceiptPath(returnPath: string): boolean {
  return returnPath.startsWith('/-/receipts/');
}
