import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { limits } from '@/domain/limits';
import type { Page } from '@/domain/page';
import type { PublishedPage } from '@/domain/publishedPage';
import { listSocialUrls } from '@/domain/socialLinks';

import { findPublishedAvatar, publishInlineAvatar } from './publishedAvatars';
import { toPublishedBlock } from './toPublishedBlock';
import type { ServerContext } from '../context';
import { getBlockCollection, getCollections } from '../firestore/collections';
import { findDocuments } from '../firestore/findDocuments';
import { findCompletedUploads } from '../media/uploads';

async function listPublicBlocks(firestore: Firestore, transaction: Transaction, page: Page) {
  const { docs } = await transaction.get(
    getBlockCollection(firestore, page.id).orderBy('position').limit(limits.maxBlockCount),
  );
  const blocks = docs.map((snapshot) => snapshot.data()).filter((block) => block.visible);

  const { publishedProducts } = getCollections(firestore);
  const products = await findDocuments(
    transaction,
    blocks.flatMap((block) =>
      block.kind === 'product' ? [publishedProducts.doc(block.productId)] : [],
    ),
  );
  const publicProducts = products.filter(
    (product) => product.ownerId === page.ownerId && product.isVisible,
  );
  return blocks.flatMap((block) => toPublishedBlock(block, publicProducts) ?? []);
}

/** Keeps the inline copy that is already published, if it is of the same image. */
async function getPublicAvatar(firestore: Firestore, transaction: Transaction, page: Page) {
  const [upload] = await findCompletedUploads(firestore, transaction, {
    ownerId: page.ownerId,
    purpose: 'image',
    storageKeys: page.avatarKey === null ? [] : [page.avatarKey],
  });
  if (!upload) return { avatarKey: null, inlineAvatar: null };
  const publishedAvatar = await findPublishedAvatar(firestore, transaction, page.handle);
  return publishedAvatar?.avatarKey === upload.storageKey
    ? publishedAvatar
    : { avatarKey: upload.storageKey, inlineAvatar: null };
}

/** Reads current data and not the event's, because triggers repeat and arrive out of order. */
export async function republishPage(context: ServerContext, pageId: string): Promise<void> {
  const { firestore } = context;
  const { pages, publishedPages } = getCollections(firestore);
  const result = await firestore.runTransaction(async (transaction) => {
    const page = (await transaction.get(pages.doc(pageId))).data();
    // A takedown deletes the published page in its own commit.
    if (!page || page.takedownReason !== null) return null;
    const { ownerId, handle, title, bio, theme, updatedAt } = page;
    // Every change to a block or an approved copy updates the page, so the page's lock covers them.
    const blocks = await firestore.runTransaction(
      (readOnlyTransaction) => listPublicBlocks(firestore, readOnlyTransaction, page),
      { readOnly: true },
    );

    const publishedPage: PublishedPage = {
      ownerId,
      handle,
      title,
      bio: bio.trim(),
      theme,
      updatedAt,
      socialLinks: Object.fromEntries(
        listSocialUrls(page.socialLinks).map(({ platform, url }) => [platform, url]),
      ),
      blocks,
      ...(await getPublicAvatar(firestore, transaction, page)),
    };
    transaction.set(publishedPages.doc(handle), publishedPage);
    return publishedPage;
  });

  // After the commit, so that a slow object store neither holds locks nor delays the page.
  if (result?.avatarKey && result.inlineAvatar === null) {
    await publishInlineAvatar(context, result.handle, result.avatarKey);
  }
}
