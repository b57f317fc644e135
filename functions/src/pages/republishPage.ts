import type { Block } from '@/domain/block';
import { limits } from '@/domain/limits';
import { getLinkLabel, linkUrlSchema } from '@/domain/link';
import type { PublishedProduct } from '@/domain/product';
import type { PublishedBlock } from '@/domain/publishedPage';
import { listSocialUrls } from '@/domain/socialLinks';

import type { ServerContext } from '../context';
import { getBlockCollection, getCollections } from '../firestore/collections';
import { findDocuments } from '../firestore/findDocuments';
import { findCompletedUploads } from '../media/uploads';

/** Returns `null` for a block that has nothing to show to the public. */
function toPublishedBlock(block: Block, publicProducts: PublishedProduct[]): PublishedBlock | null {
  const base = { id: block.id, startsAt: block.startsAt, endsAt: block.endsAt };
  switch (block.kind) {
    case 'divider':
      return { ...base, kind: 'divider' };
    case 'text':
      return block.body.trim() ? { ...base, kind: 'text', body: block.body.trim() } : null;
    case 'link': {
      const url = linkUrlSchema.safeParse(block.url).data;
      if (url === undefined) return null;
      return { ...base, kind: 'link', label: getLinkLabel(block.label, url), url };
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
      };
    }
  }
}

/** Reads current data and not the event's, because triggers repeat and arrive out of order. */
export async function republishPage({ firestore }: ServerContext, pageId: string): Promise<void> {
  const { pages, publishedPages, publishedProducts } = getCollections(firestore);
  await firestore.runTransaction(async (transaction) => {
    const page = (await transaction.get(pages.doc(pageId))).data();
    if (!page) return;
    const { ownerId, handle, title, bio, avatarKey, theme, updatedAt } = page;

    const blockSnapshots = await transaction.get(
      getBlockCollection(firestore, pageId).orderBy('position').limit(limits.maxBlockCount),
    );
    const blocks = blockSnapshots.docs
      .map((block) => block.data())
      .filter((block) => block.visible);
    const products = await findDocuments(
      transaction,
      blocks.flatMap((block) =>
        block.kind === 'product' ? [publishedProducts.doc(block.productId)] : [],
      ),
    );
    const publicProducts = products.filter(
      (product) => product.ownerId === ownerId && product.isVisible,
    );
    const [avatar] = await findCompletedUploads(firestore, transaction, {
      ownerId,
      purpose: 'image',
      storageKeys: avatarKey === null ? [] : [avatarKey],
    });

    transaction.set(publishedPages.doc(handle), {
      ownerId,
      handle,
      title,
      bio,
      avatarKey: avatar?.storageKey ?? null,
      theme,
      socialLinks: Object.fromEntries(
        listSocialUrls(page.socialLinks).map(({ platform, url }) => [platform, url]),
      ),
      updatedAt,
      blocks: blocks.flatMap((block) => toPublishedBlock(block, publicProducts) ?? []),
    });
  });
}
