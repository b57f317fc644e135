import { limits } from '@/domain/limits';
import { getLinkLabel, linkUrlSchema } from '@/domain/link';
import type { Block, PublishedBlock } from '@/domain/page';
import type { PublishedProduct } from '@/domain/product';

import type { ServerContext } from '../context';
import { getBlockCollection, getCollections } from '../firestore/collections';
import { findDocuments } from '../firestore/findDocuments';
import { findCompletedUploads } from '../media/uploads';

/** Returns `null` for a block that has nothing to show to the public. */
function toPublishedBlock(block: Block, publicProducts: PublishedProduct[]): PublishedBlock | null {
  switch (block.kind) {
    case 'link': {
      const url = linkUrlSchema.safeParse(block.url).data;
      if (url === undefined) return null;
      return { id: block.id, kind: 'link', label: getLinkLabel(block.label, url), url };
    }
    case 'product': {
      const product = publicProducts.find(({ id }) => id === block.productId);
      if (!product) return null;
      const { id: productId, type: productType, title, priceKrw, coverKey } = product;
      return { id: block.id, kind: 'product', productId, productType, title, priceKrw, coverKey };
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
      updatedAt,
      blocks: blocks.flatMap((block) => toPublishedBlock(block, publicProducts) ?? []),
    });
  });
}
