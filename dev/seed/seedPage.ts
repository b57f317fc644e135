import { type Block, blockSchema } from '@/domain/block';
import { getNextBlockPosition } from '@/domain/blockOrder';
import type { ServerContext } from '@/functions/src/context';
import { getBlockCollection, getCollections } from '@/functions/src/firestore/collections';
import { republishPage } from '@/functions/src/pages/republishPage';

import { getTimeInDays, runActionAs } from './seedContext';
import type { SeedBlock, SeedCreator } from './SeedCreator';
import { seedLaterChanges, seedProduct, uploadDraft } from './seedProduct';
import { uploadDrawing } from './uploadFile';

function listProducts({ blocks }: SeedCreator) {
  return blocks.filter((block) => 'productId' in block);
}

function getBlockContent(block: SeedBlock) {
  if ('productId' in block) {
    return { kind: 'product', productId: block.productId, cardSize: block.cardSize };
  }
  const startsInDays = block.kind === 'link' ? block.startsInDays : undefined;
  return { ...block, startsAt: startsInDays === undefined ? null : getTimeInDays(startsInDays) };
}

/** The app writes profiles and blocks directly to Firestore, so they have no action. */
async function writePage(context: ServerContext, creator: SeedCreator): Promise<void> {
  const { firestore } = context;
  const pageId = creator.user.userId;
  const avatarKey = await uploadDrawing(context, creator.user, creator.avatarSvg);
  const batch = firestore.batch();
  batch.update(getCollections(firestore).pages.doc(pageId), { ...creator.profile, avatarKey });

  const blocks: Block[] = [];
  for (const seedBlock of creator.blocks) {
    if ('outcome' in seedBlock && seedBlock.outcome.status === 'draft') continue;
    const reference = getBlockCollection(firestore, pageId).doc();
    const placement = { id: reference.id, pageId, position: getNextBlockPosition(blocks) };
    const block = blockSchema.parse({ ...getBlockContent(seedBlock), ...placement, visible: true });
    blocks.push(block);
    batch.create(reference, block);
  }
  await batch.commit();
}

export async function seedPage(context: ServerContext, creator: SeedCreator): Promise<void> {
  const { user, handle, sellerDetails } = creator;
  await runActionAs(context, user, 'claimHandle', { handle });
  await runActionAs(context, user, 'saveSellerDetails', sellerDetails);
  await writePage(context, creator);

  const uploadedProducts = await Promise.all(
    listProducts(creator).map(async (product) => ({
      product,
      draft: await uploadDraft(context, user, product),
    })),
  );
  // Concurrent saves of one creator would wait for each other's lock on the product count.
  for (const { product, draft } of uploadedProducts)
    await seedProduct(context, user, product, draft);
}

/** Applies the changes that follow the sales, and publishes the page. */
export async function publishPage(context: ServerContext, creator: SeedCreator): Promise<void> {
  for (const product of listProducts(creator))
    await seedLaterChanges(context, creator.user, product);
  await republishPage(context, creator.user.userId);
}
