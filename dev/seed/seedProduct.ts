import { type ProductDraft, productDraftSchema } from '@/domain/productDraft';
import { expandWeeklySeries } from '@/domain/weeklySeries';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';

import { accounts, type SeedUser } from './accounts';
import { backdateContext, getTimeInDays, runActionAs } from './seedContext';
import type { ReviewOutcome, SeedProduct } from './SeedCreator';
import { uploadDrawing, uploadFiles } from './uploadFile';

async function getStoredProduct({ firestore }: ServerContext, productId: string) {
  const product = (await getCollections(firestore).products.doc(productId).get()).data();
  if (!product) throw new Error(`Product ${productId} does not exist after saveProduct.`);
  return product;
}

async function reviewProduct(context: ServerContext, productId: string, outcome: ReviewOutcome) {
  if (outcome.status === 'in_review') return;
  const review = { productId, revision: (await getStoredProduct(context, productId)).revision };
  if (outcome.status === 'rejected') {
    await runActionAs(context, accounts.staff, 'rejectProduct', {
      ...review,
      reason: outcome.reason,
    });
  } else {
    await runActionAs(context, accounts.staff, 'approveProduct', review);
  }
}

async function seedSlots(
  context: ServerContext,
  user: SeedUser,
  { productId, slots }: SeedProduct,
) {
  if (!slots) return;
  const { minutes, capacity } = slots;
  const changes = Object.fromEntries(
    expandWeeklySeries(slots, getTimeInDays(1)).map((startsAt, index) => [
      `slot-${index}`,
      { startsAt, minutes, capacity },
    ]),
  );
  await runActionAs(context, user, 'changeSlots', { productId, changes });
}

async function seedPosts(
  context: ServerContext,
  user: SeedUser,
  { productId, posts = [] }: SeedProduct,
) {
  for (const [index, { daysAgo, ...post }] of posts.entries()) {
    const draft = { ...post, attachments: await uploadFiles(context, user, post.attachments) };
    const input = { productId, postId: `post-${index}`, draft };
    await runActionAs(backdateContext(context, daysAgo), user, 'savePost', input);
  }
}

export async function uploadDraft(
  context: ServerContext,
  user: SeedUser,
  product: SeedProduct,
): Promise<ProductDraft> {
  const [coverKey, assets, previews] = await Promise.all([
    uploadDrawing(context, user, product.coverSvg),
    uploadFiles(context, user, product.assets),
    uploadFiles(context, user, product.previews),
  ]);
  const previewKeys = previews.map(({ storageKey }) => storageKey);
  return productDraftSchema.parse({ ...product, coverKey, assets, previewKeys });
}

/** Takes `product` as far as its first review. */
export async function seedProduct(
  currentContext: ServerContext,
  user: SeedUser,
  product: SeedProduct,
  draft: ProductDraft,
): Promise<void> {
  const { productId, outcome } = product;
  const context = backdateContext(currentContext, product.createdDaysAgo);
  await runActionAs(context, user, 'saveProduct', { productId, draft });
  await seedSlots(context, user, product);
  await seedPosts(context, user, product);
  if (outcome.status === 'draft') return;

  await runActionAs(context, user, 'submitProduct', { productId });
  await reviewProduct(context, productId, outcome);
}

/** Hides or revises `product`, which follows its sales. */
export async function seedLaterChanges(
  currentContext: ServerContext,
  user: SeedUser,
  { productId, outcome, revision }: SeedProduct,
): Promise<void> {
  if (outcome.status === 'hidden') {
    await runActionAs(currentContext, user, 'setProductVisibility', {
      productId,
      isVisible: false,
    });
  }
  if (!revision) return;

  const context = backdateContext(currentContext, revision.daysAgo);
  const product = await getStoredProduct(context, productId);
  const assets = [...product.assets, ...(await uploadFiles(context, user, revision.addedAssets))];
  const draft = { ...product, ...revision.changes, assets };
  await runActionAs(context, user, 'saveProduct', { productId, draft });
  await reviewProduct(context, productId, revision.outcome);
}
