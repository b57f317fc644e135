import { type BlockSchedule, blockSchema, type CardSize } from '@/domain/block';
import type { ServerContext } from '@/functions/src/context';
import { getBlockCollection, getCollections } from '@/functions/src/firestore/collections';
import { getProductSubcollections } from '@/functions/src/products/collections';

export async function getUser({ firestore }: ServerContext, userId: string) {
  return (await getCollections(firestore).users.doc(userId).get()).data()!;
}

export async function getPage({ firestore }: ServerContext, pageId: string) {
  return (await getCollections(firestore).pages.doc(pageId).get()).data()!;
}

export async function getPublishedProduct({ firestore }: ServerContext, productId: string) {
  return (await getCollections(firestore).publishedProducts.doc(productId).get()).data();
}

export async function listBlocks({ firestore }: ServerContext, pageId: string) {
  const { docs } = await getBlockCollection(firestore, pageId).orderBy('position').get();
  return docs.map((snapshot) => snapshot.data());
}

export async function listSlots({ firestore }: ServerContext, productId: string) {
  const { slots } = getProductSubcollections(firestore, productId);
  return (await slots.orderBy('startsAt').get()).docs.map((snapshot) => snapshot.data());
}

export async function listPosts({ firestore }: ServerContext, productId: string) {
  const { posts } = getProductSubcollections(firestore, productId);
  return (await posts.orderBy('publishedAt', 'desc').get()).docs.map((snapshot) => snapshot.data());
}

export async function getPostBody({ firestore }: ServerContext, productId: string, postId: string) {
  return (await getProductSubcollections(firestore, productId).postBodies.doc(postId).get()).data();
}

interface BlockOverrides extends Partial<BlockSchedule> {
  kind?: 'divider';
  label?: string;
  url?: string;
  body?: string;
  productId?: string;
  cardSize?: CardSize;
  position?: number;
  visible?: boolean;
}

function getBlockDefaults({ kind, productId, body }: BlockOverrides) {
  if (kind) return { kind };
  if (productId !== undefined) return { kind: 'product' };
  if (body !== undefined) return { kind: 'text' };
  return { kind: 'link', label: 'Shop', url: 'example.com' };
}

/** Adds a visible block for each entry: a product with `productId`, text with `body`, or a link. */
export async function addBlocks(
  { firestore }: ServerContext,
  pageId: string,
  blocks: BlockOverrides[],
): Promise<void> {
  const batch = firestore.batch();
  blocks.forEach((overrides, position) => {
    const reference = getBlockCollection(firestore, pageId).doc();
    const block = { id: reference.id, pageId, position, visible: true };
    batch.create(
      reference,
      blockSchema.parse({ ...block, ...getBlockDefaults(overrides), ...overrides }),
    );
  });
  await batch.commit();
}
