import { getNextBlockPosition } from '@/domain/blockOrder';
import type { ServerContext } from '@/functions/src/context';
import { getBlockCollection, getCollections } from '@/functions/src/firestore/collections';
import { republishPage } from '@/functions/src/pages/republishPage';

import { renderJpeg } from './art/svg';
import { runActionAs } from './seedContext';
import type { SeedCreator, SeedLink } from './SeedCreator';
import { seedProduct } from './seedProduct';
import { uploadFile } from './uploadFile';

// The app writes profiles and links directly to Firestore, so they have no action.

async function appendLink({ firestore }: ServerContext, pageId: string, link: SeedLink) {
  const blocks = getBlockCollection(firestore, pageId);
  const position = getNextBlockPosition((await blocks.get()).docs.map((block) => block.data()));
  const reference = blocks.doc();
  await reference.create({
    ...link,
    id: reference.id,
    pageId,
    kind: 'link',
    position,
    visible: true,
  });
}

export async function seedPage(context: ServerContext, creator: SeedCreator): Promise<void> {
  const { user, handle, profile } = creator;
  await runActionAs(context, user, 'claimHandle', { handle });
  const avatar = await uploadFile(context, user, {
    purpose: 'image',
    fileName: 'avatar.jpg',
    content: await renderJpeg(creator.avatarSvg),
  });
  const page = getCollections(context.firestore).pages.doc(user.userId);
  await page.update({ ...profile, avatarKey: avatar.storageKey });

  // A submission appends the product's block, so the order of these calls is the page's order.
  for (const block of creator.blocks) {
    if ('url' in block) await appendLink(context, user.userId, block);
    else await seedProduct(context, creator, block);
  }
}

/** Hides the products that are meant to be hidden, and publishes the page. */
export async function publishPage(context: ServerContext, creator: SeedCreator): Promise<void> {
  for (const block of creator.blocks) {
    if ('url' in block || block.outcome.status !== 'hidden') continue;
    const input = { productId: block.productId, isVisible: false };
    await runActionAs(context, creator.user, 'setProductVisibility', input);
  }
  await republishPage(context, creator.user.userId);
}
