import type { Listing } from '../catalog/createCatalog';
import { loadDiscountOffer } from '../discounts/loadDiscountOffer';
import type { RequestContext } from '../StorefrontEnv';

const QUESTION_PATH_PATTERN = /^\/-\/ask\/([\w-]+)$/;
const RETURN_PATH_PATTERNS = [
  QUESTION_PATH_PATTERN,
  /^\/-\/(checkout|receipts)\/[\w-]+(\?slot=[\w.-]+)?([?&]code=[\w%-]+)?$/,
  /^\/-\/purchases(\/[\w-]+)*$/,
  /^\/-\/delete-account$/,
];
const CHECKOUT_PATH_PATTERN = /^\/-\/checkout\/([\w-]+)/;

/** Returns `path` if it names a page that needs a session, and otherwise `/`. */
export function parseReturnPath(path = ''): string {
  return RETURN_PATH_PATTERNS.some((pattern) => pattern.test(path)) ? path : '/';
}

export function getReturnPath(c: RequestContext): string {
  return parseReturnPath(c.req.query('next'));
}

/** Returns the product that the visitor is signing in to buy or ask about, and loads her code. */
export async function findReturnListing(c: RequestContext): Promise<Listing | undefined> {
  const returnPath = getReturnPath(c);
  const match = CHECKOUT_PATH_PATTERN.exec(returnPath) ?? QUESTION_PATH_PATTERN.exec(returnPath);
  const productId = match?.[1];
  const listing = productId === undefined ? undefined : await c.var.catalog.findListing(productId);
  const codeInput = new URLSearchParams(returnPath.split('?')[1]).get('code');
  if (listing) await loadDiscountOffer(c, listing.product.ownerId, codeInput);
  return listing;
}

export function isCheckoutPath(returnPath: string): boolean {
  return CHECKOUT_PATH_PATTERN.test(returnPath);
}

export function isQuestionPath(returnPath: string): boolean {
  return QUESTION_PATH_PATTERN.test(returnPath);
}

export function isReceiptPath(returnPath: string): boolean {
  return returnPath.startsWith('/-/receipts/');
}
