import type { ServerContext } from '@/functions/src/context';
import { getBlockCollection, getCollections } from '@/functions/src/firestore/collections';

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

/** Adds a visible link block for each entry of `overrides`, or a product block if it has a `productId`. */
export async function addBlocks(
  { firestore }: ServerContext,
  pageId: string,
  overrides: {
    label?: string;
    url?: string;
    productId?: string;
    position?: number;
    visible?: boolean;
  }[],
): Promise<void> {
  const batch = firestore.batch();
  overrides.forEach(({ label = 'Shop', url = 'example.com', productId, ...fields }, position) => {
    const reference = getBlockCollection(firestore, pageId).doc();
    const content = productId
      ? { kind: 'product' as const, productId }
      : { kind: 'link' as const, label, url };
    batch.create(reference, {
      id: reference.id,
      pageId,
      position,
      visible: true,
      ...content,
      ...fields,
    });
  });
  await batch.commit();
}
