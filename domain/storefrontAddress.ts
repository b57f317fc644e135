import { documentIdSchema } from './documents';
import { handleSchema } from './handle';
import { removeUrlScheme } from './storefrontUrls';

interface StorefrontAddress {
  handle: string;
  productId: string | null;
}

function removeHostPrefix(url: string): string {
  return removeUrlScheme(url).replace(/^www\./i, '');
}

/**
 * Reads the URL of a page or product below `baseUrl`, with or without its scheme and query, or a
 * bare handle. Returns `null` for anything else.
 */
export function parseStorefrontAddress(baseUrl: string, text: string): StorefrontAddress | null {
  const root = `${removeHostPrefix(baseUrl)}/`.toLowerCase();
  const address = removeHostPrefix(text.trim()).replace(/\/?([?#].*)?$/, '');
  const path = address.toLowerCase().startsWith(root) ? address.slice(root.length) : address;

  const parts = /^([^/]+)(?:\/seller|\/p\/([^/]+))?$/.exec(path);
  const handle = handleSchema.safeParse(parts?.[1]);
  const productId = documentIdSchema.nullable().safeParse(parts?.[2] ?? null);
  if (!handle.success || !productId.success) return null;
  return { handle: handle.data, productId: productId.data };
}
