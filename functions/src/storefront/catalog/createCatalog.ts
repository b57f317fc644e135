import { LRUCache } from 'lru-cache';

import { documentIdSchema } from '@/domain/documents';
import { handleSchema } from '@/domain/handle';
import type { PublishedProduct } from '@/domain/product';
import type { PublishedPage } from '@/domain/publishedPage';

import type { ServerContext } from '../../context';
import { getCollections } from '../../firestore/collections';

/** A change must be public within 5 s, which includes the time to republish the page. */
const PAGE_CACHE_TTL_MS = 2_000;

export interface Listing {
  product: PublishedProduct;
  sellerPage: PublishedPage;
}

export type Catalog = ReturnType<typeof createCatalog>;

/** Reads what is public. Each function accepts unvalidated input from a URL. */
export function createCatalog({ firestore, clock }: ServerContext) {
  const { pages, publishedPages, publishedProducts } = getCollections(firestore);
  const pageCache = new LRUCache<string, PublishedPage>({
    max: 500,
    ttl: PAGE_CACHE_TTL_MS,
    ttlResolution: 0,
    perf: { now: () => clock.getCurrentTime().getTime() },
    ignoreFetchAbort: true,
    fetchMethod: async (handle) => (await publishedPages.doc(handle).get()).data(),
  });

  async function findPage(handleInput: string): Promise<PublishedPage | undefined> {
    const handle = handleSchema.safeParse(handleInput).data;
    return handle === undefined ? undefined : pageCache.fetch(handle);
  }

  async function findSellerPage(sellerId: string): Promise<PublishedPage | undefined> {
    const page = (await pages.doc(sellerId).get()).data();
    return page && findPage(page.handle);
  }

  async function findProduct(productId: string): Promise<PublishedProduct | undefined> {
    if (!documentIdSchema.safeParse(productId).success) return undefined;
    const product = (await publishedProducts.doc(productId).get()).data();
    return product?.isVisible ? product : undefined;
  }

  async function findListing(productId: string): Promise<Listing | undefined> {
    const product = await findProduct(productId);
    const sellerPage = product && (await findSellerPage(product.ownerId));
    return product && sellerPage && { product, sellerPage };
  }

  return { findPage, findSellerPage, findProduct, findListing };
}
