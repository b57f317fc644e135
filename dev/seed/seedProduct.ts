import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';

import { accounts } from './accounts';
import { renderJpeg } from './art/svg';
import { createScorePdf } from './score/createScorePdf';
import { backdateContext, runActionAs } from './seedContext';
import type { SeedCreator, SeedProduct } from './SeedCreator';
import { uploadFile } from './uploadFile';

async function saveDraft(context: ServerContext, creator: SeedCreator, product: SeedProduct) {
  const { user, composer } = creator;
  const { productId, title, descriptionHtml, priceKrw } = product;
  const cover = await uploadFile(context, user, {
    purpose: 'image',
    fileName: 'cover.jpg',
    content: await renderJpeg(product.coverSvg),
  });
  const assets = await Promise.all(
    product.files.map(async ({ fileName, ...score }) => {
      const content = await createScorePdf({ ...score, composer });
      return uploadFile(context, user, { purpose: 'file', fileName, content });
    }),
  );
  await runActionAs(context, user, 'saveProduct', {
    productId,
    draft: { type: 'pdf', title, descriptionHtml, priceKrw, coverKey: cover.storageKey, assets },
  });
}

/** Takes `product` as far as its review. A product to be hidden stays on sale for its orders. */
export async function seedProduct(
  currentContext: ServerContext,
  creator: SeedCreator,
  product: SeedProduct,
): Promise<void> {
  const { productId, outcome } = product;
  const context = backdateContext(currentContext, product.createdDaysAgo);
  await saveDraft(context, creator, product);
  if (outcome.status === 'draft') return;

  await runActionAs(context, creator.user, 'submitProduct', { productId });
  if (outcome.status === 'in_review') return;

  const submitted = (await getCollections(context.firestore).products.doc(productId).get()).data();
  if (!submitted) throw new Error(`Product ${productId} does not exist after saveProduct.`);
  const review = { productId, revision: submitted.revision };
  if (outcome.status === 'rejected') {
    await runActionAs(context, accounts.staff, 'rejectProduct', {
      ...review,
      reason: outcome.reason,
    });
  } else {
    await runActionAs(context, accounts.staff, 'approveProduct', review);
  }
}
