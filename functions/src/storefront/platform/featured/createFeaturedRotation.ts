import { randomInt } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import type { Promotion } from '@/domain/promotion';

import type { ServerContext } from '../../../context';
import { takeNextPromotions } from '../../../promotions/takeNextPromotions';
import type { Catalog, Listing } from '../../catalog/createCatalog';

const FEATURED_POSITION_COUNT = 6;
/** A stopped promotion must leave the list within 5 s, like any other change of a public page. */
export const BATCH_TTL_MS = 3_000;
/** Divisible by every list length up to `FEATURED_POSITION_COUNT`, so each offset is as likely. */
const INITIAL_OFFSET_RANGE = 60;

export interface FeaturedListing extends Listing {
  promotion: Promotion;
}

export type FeaturedRotation = ReturnType<typeof createFeaturedRotation>;

/** An instance shows one batch of promotions for `BATCH_TTL_MS`, and then takes the next. */
export function createFeaturedRotation(context: ServerContext, catalog: Catalog) {
  async function readNextBatch(): Promise<FeaturedListing[]> {
    const promotions = await takeNextPromotions(context, FEATURED_POSITION_COUNT);
    const listings = await Promise.all(
      promotions.map(async (promotion) => {
        const listing = await catalog.findListing(promotion.productId);
        return listing && { ...listing, promotion };
      }),
    );
    return listings.filter((listing) => listing !== undefined);
  }

  const batchCache = new LRUCache<'batch', { listings: FeaturedListing[]; offset: number }>({
    max: 1,
    ttl: BATCH_TTL_MS,
    ttlResolution: 0,
    perf: { now: () => context.clock.getCurrentTime().getTime() },
    // With few visitors a batch is shown once, so a fixed offset would favour its first promotion.
    fetchMethod: async () => ({
      listings: await readNextBatch(),
      offset: randomInt(INITIAL_OFFSET_RANGE),
    }),
  });

  /** Each call moves the first listing of the previous call to the end. */
  async function takeListings(): Promise<FeaturedListing[]> {
    const batch = await batchCache.forceFetch('batch');
    const { listings } = batch;
    if (listings.length === 0) return [];
    batch.offset = (batch.offset + 1) % listings.length;
    return [...listings.slice(batch.offset), ...listings.slice(0, batch.offset)];
  }

  return { takeListings };
}
