import { LRUCache } from 'lru-cache';

import { documentIdSchema } from '@/domain/documents';
import { handleSchema } from '@/domain/handle';
import type { PublishedProduct } from '@/domain/product';
import type { HandleRedirect, PublishedPage } from '@/domain/publishedPage';

import type { ServerContext } from '../../context';
import { getCollections } from '../../firestore/collections';

/** A change must be public within 5 s, which includes the time to republish the page. */
const PAGE_CACHE_TTL_MS = 2_000;

interface CachedPage {
  page: PublishedPage;
  expiresAt: Date;
}

export interface Listing {
  product: PublishedProduct;
  sellerPage: PublishedPage;
}

export type Catalog = ReturnType<typeof createCatalog>;

/** Reads what is public. Each function accepts unvalidated input from a URL. */
export function createCatalog({ firestore, clock }: ServerContext) {
  const { pages, publishedAddresses, publishedProducts } = getCollections(firestore);
  const addressCache = new LRUCache<string, CachedPage | HandleRedirect>({
    max: 500,
    ttl: PAGE_CACHE_TTL_MS,
    ttlResolution: 0,
    perf: { now: () => clock.getCurrentTime().getTime() },
    ignoreFetchAbort: true,
    fetchMethod: async (handle) => {
      const document = (await publishedAddresses.doc(handle).get()).data();
      if (!document || 'currentHandle' in document) return document;
      const expiresAt = new Date(clock.getCurrentTime().getTime() + PAGE_CACHE_TTL_MS);
      return { page: document, expiresAt };
    },
  });

  /** Concurrent calls for one handle share one read. Only a page is kept for later calls. */
  async function findAddress(handleInput: string) {
    const handle = handleSchema.safeParse(handleInput).data;
    if (handle === undefined) return undefined;
    const address = await addressCache.fetch(handle);
    if (!address || 'page' in address) return address;

    // A stale redirect would loop once its owner takes the former handle back.
    addressCache.delete(handle);
    return address.releasesAt > clock.getCurrentTime() ? address : undefined;
  }

  async function findPage(handleInput: string): Promise<PublishedPage | undefined> {
    const address = await findAddress(handleInput);
    return address && 'page' in address ? address.page : undefined;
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

  return { findAddress, findPage, findSellerPage, findProduct, findListing };
}
