import * as z from 'zod';

import { handleSchema } from '@/domain/handle';
import type { PublishedPage } from '@/domain/publishedPage';
import { socialPlatformSchema } from '@/domain/socialLinks';

import { detectTrafficSource } from './detectTrafficSource';
import type { Traffic } from '../../insights/collections';
import type { RequestContext } from '../StorefrontEnv';

const loadSchema = z.object({
  kind: z.literal('load'),
  handle: z.string(),
  /** Absent on the creator's page. */
  productId: z.string().optional(),
  referrer: z.string(),
  utmSource: z.string(),
});

const tapSchema = z.object({
  kind: z.literal('tap'),
  handle: z.string(),
  blockId: z.string().optional(),
  platform: socialPlatformSchema.optional(),
});

export const beaconSchema = z.discriminatedUnion('kind', [loadSchema, tapSchema]);
type Beacon = z.infer<typeof beaconSchema>;

function getTapTraffic(page: PublishedPage, { blockId, platform }: z.infer<typeof tapSchema>) {
  const block = page.blocks.find(({ id }) => id === blockId);
  if (block?.kind === 'link' || block?.kind === 'product') {
    return { tapsByBlock: { [block.id]: 1 } };
  }
  return platform && page.socialLinks[platform] ? { tapsBySocialLink: { [platform]: 1 } } : null;
}

/** Returns the path segments of `referrer` below `baseUrl`, or `null` for another site. */
function getStorefrontSegments(baseUrl: string, referrer: string): string[] | null {
  if (!`${referrer}/`.startsWith(`${baseUrl}/`)) return null;
  return referrer.slice(baseUrl.length + 1).split('/');
}

async function getLoadTraffic(
  c: RequestContext,
  page: PublishedPage,
  { productId, referrer, utmSource }: z.infer<typeof loadSchema>,
) {
  const { server, catalog } = c.var;
  const segments = getStorefrontSegments(server.storefront.baseUrl, referrer);
  const [firstSegment = '', , referringProductId] = segments ?? [];
  // Below `/-/` are the checkout, the receipt and the forms, from which a visitor only returns.
  const isReturn = firstSegment === '-';
  const isFromOwnPage = handleSchema.safeParse(firstSegment).data === page.handle;
  // The pages of a booking's slots link to each other.
  const isNewProduct = productId !== undefined && productId !== referringProductId;
  if (isReturn || (isFromOwnPage && !isNewProduct)) return null;

  const traffic: Partial<Traffic> = {};
  if (productId !== undefined) {
    const product = await catalog.findProduct(productId);
    if (product?.ownerId !== page.ownerId) return null;
    traffic.viewsByProduct = { [productId]: 1 };
  }
  if (!isFromOwnPage) {
    const userAgent = c.req.header('User-Agent') ?? '';
    const source = segments ? 'madang' : detectTrafficSource({ utmSource, referrer, userAgent });
    traffic.visitsBySource = { [source]: 1 };
  }
  return traffic;
}

/** Returns what `beacon` adds to the counts of `page`, or `null`. Every key is public on `page`. */
export async function getBeaconTraffic(
  c: RequestContext,
  page: PublishedPage,
  beacon: Beacon,
): Promise<Partial<Traffic> | null> {
  return beacon.kind === 'tap' ? getTapTraffic(page, beacon) : getLoadTraffic(c, page, beacon);
}
