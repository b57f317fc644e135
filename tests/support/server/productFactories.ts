import { randomUUID } from 'node:crypto';

import type { Product, ProductStatus } from '@/domain/product';
import type { ProductDraft } from '@/domain/productDraft';
import type { Caller } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';

import { callAction } from './callAction';
import { uploadFile } from './uploadFactories';
import { createStaff } from './userFactories';

export function createDraft(overrides: Partial<ProductDraft> = {}): ProductDraft {
  return {
    type: 'pdf',
    title: 'Spring Etudes',
    descriptionHtml: '<p>Twelve short pieces for piano.</p>',
    priceKrw: 20_000,
    coverKey: null,
    assets: [],
    ...overrides,
  };
}

export async function getProduct({ firestore }: ServerContext, productId: string) {
  return (await getCollections(firestore).products.doc(productId).get()).data()!;
}

/** Saves `changes` as the product's owner, and returns the stored product. */
export async function editProduct(
  context: ServerContext,
  { id: productId, ownerId }: Product,
  changes: Partial<ProductDraft>,
): Promise<Product> {
  const { title, descriptionHtml, priceKrw, coverKey, assets } = await getProduct(
    context,
    productId,
  );
  const draft = createDraft({ title, descriptionHtml, priceKrw, coverKey, assets, ...changes });
  const owner = { userId: ownerId, isStaff: false };
  await callAction(context, owner, 'saveProduct', { productId, draft });
  return getProduct(context, productId);
}

/** Takes a product with one PDF through the actions that lead to `status`. */
export async function createProduct(
  context: ServerContext,
  seller: Caller,
  { status = 'approved', ...overrides }: Partial<ProductDraft> & { status?: ProductStatus } = {},
): Promise<Product> {
  const productId = randomUUID();
  const review = { productId, revision: 1 };
  const assets = overrides.assets ?? [await uploadFile(context, seller)];
  const draft = createDraft({ ...overrides, assets });

  await callAction(context, seller, 'saveProduct', { productId, draft });
  if (status !== 'draft') await callAction(context, seller, 'submitProduct', { productId });
  if (status === 'rejected') {
    const reason = 'Missing file';
    await callAction(context, await createStaff(context), 'rejectProduct', { ...review, reason });
  }
  if (status === 'approved' || status === 'hidden') {
    await callAction(context, await createStaff(context), 'approveProduct', review);
  }
  if (status === 'hidden') {
    await callAction(context, seller, 'setProductVisibility', { productId, isVisible: false });
  }
  return getProduct(context, productId);
}
