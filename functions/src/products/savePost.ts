import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { limits } from '@/domain/limits';
import { isPostEmpty, type PostDraft } from '@/domain/post';

import type { UserContext } from '../context';
import { getProductSubcollections } from './collections';
import { convertToMarkdown } from './convertToMarkdown';
import { recordInsertion } from './insertionLock';
import { invalidateReview } from './invalidateReview';
import { assertProductType, getCallerProduct } from './productChecks';
import { sanitizeDescription } from './sanitizeDescription';
import { verifyFiles } from './verifyFiles';
import { isSaleTakenDown } from '../moderation/isSaleTakenDown';
import { createPostAnnouncement } from '../notifications/announcePost';

/** Escapes and the prefixes of nested blocks expand the text, and a document holds 1 MiB. */
const MAX_MARKDOWN_BYTES = 4 * limits.maxDescriptionBytes;

async function createBodyText(draft: PostDraft) {
  const bodyHtml = sanitizeDescription(draft.bodyHtml);
  if (isPostEmpty({ ...draft, bodyHtml })) {
    throw new ActionError('post-empty', 'draft has neither text nor attachments.');
  }
  const bodyMarkdown = await convertToMarkdown(bodyHtml);
  const bytes = Buffer.byteLength(bodyMarkdown);
  if (bytes > MAX_MARKDOWN_BYTES) {
    throw new ActionError(
      'description-too-deep',
      `bodyMarkdown has ${bytes} bytes; the maximum is ${MAX_MARKDOWN_BYTES}.`,
    );
  }
  return { bodyHtml, bodyMarkdown };
}

export async function savePost(
  context: UserContext,
  { productId, postId, draft }: ActionInput<'savePost'>,
): Promise<void> {
  const { clock, firestore, userId } = context;
  const { posts, postBodies } = getProductSubcollections(firestore, productId);
  const identity = { id: postId, productId, ownerId: userId };
  const bodyText = await createBodyText(draft);

  await firestore.runTransaction(async (transaction) => {
    const product = await getCallerProduct(context, transaction, productId);
    assertProductType(product, 'membership');
    if (await isSaleTakenDown(firestore, transaction, { sellerId: userId, productId })) {
      throw new ActionError(
        'product-taken-down',
        `Product ${productId} or its page is taken down.`,
      );
    }
    const storedPost = (await transaction.get(posts.doc(postId))).data();
    const attachments = await verifyFiles(
      context,
      transaction,
      ['file', 'video'],
      draft.attachments,
    );

    transaction.set(posts.doc(postId), {
      ...identity,
      title: draft.title,
      attachmentCount: attachments.length,
      publishedAt: storedPost?.publishedAt ?? clock.getCurrentTime(),
    });
    transaction.set(postBodies.doc(postId), {
      ...identity,
      ...bodyText,
      attachments,
      assetKeys: attachments.map(({ storageKey }) => storageKey),
    });
    if (!storedPost) createPostAnnouncement(firestore, transaction, { productId, postId });
    recordInsertion(context, transaction);
    invalidateReview(firestore, transaction, product);
  });
}
