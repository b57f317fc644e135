import { domainToUnicode } from 'node:url';

import type { Block, LinkBlock } from '@/domain/block';
import { countLessons } from '@/domain/countLessons';
import { getLinkLabel, linkUrlSchema } from '@/domain/link';
import type { PublishedProduct } from '@/domain/product';
import type { PublishedBlock } from '@/domain/publishedPage';

/** Firestore's last timestamp rounds up to a `Date` in the year 10000, which it refuses to store. */
const MAX_SCHEDULE_TIME = new Date('9999-12-31T23:59:59Z');

function clampTime(time: Date | null): Date | null {
  return time && time > MAX_SCHEDULE_TIME ? MAX_SCHEDULE_TIME : time;
}

/** A normalized URL has its host in Punycode, which is unreadable as a default label. */
function getReadableLabel({ label }: LinkBlock, url: string): string {
  const defaultLabel = getLinkLabel('', url);
  return label.trim() || defaultLabel.replace(/\bxn--[\w-]+/g, (part) => domainToUnicode(part));
}

/** Returns `null` for a block that has nothing to show to the public. */
export function toPublishedBlock(
  block: Block,
  publicProducts: PublishedProduct[],
): PublishedBlock | null {
  const base = {
    id: block.id,
    startsAt: clampTime(block.startsAt),
    endsAt: clampTime(block.endsAt),
  };
  switch (block.kind) {
    case 'divider':
      return { ...base, kind: 'divider' };
    case 'text':
      return block.body.trim() ? { ...base, kind: 'text', body: block.body.trim() } : null;
    case 'link': {
      const url = linkUrlSchema.safeParse(block.url).data;
      if (url === undefined) return null;
      return { ...base, kind: 'link', label: getReadableLabel(block, url), url };
    }
    case 'product': {
      const product = publicProducts.find(({ id }) => id === block.productId);
      if (!product) return null;
      const { id: productId, type: productType, title, priceKrw, coverKey } = product;
      return {
        ...base,
        kind: 'product',
        cardSize: block.cardSize,
        productId,
        productType,
        title,
        priceKrw,
        coverKey,
        lessonCount: countLessons(product),
      };
    }
  }
}
