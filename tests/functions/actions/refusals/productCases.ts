import type { productActions } from '@/domain/actions/productActions';
import type { ServerContext } from '@/functions/src/context';
import {
  createDraft,
  createProduct,
  createSlotDraft,
  editProduct,
  savePost,
} from '@/tests/support/server/productFactories';
import { uploadFile, uploadImage } from '@/tests/support/server/uploadFactories';
import { SELLER_DETAILS } from '@/tests/support/server/userFactories';

import type { ActionCases, Refusal } from './ActionCase';
import type { Parties } from './createParties';

export async function createProductCases(
  context: ServerContext,
  { seller, staff, sellerAsStaff, notSeller }: Parties,
): Promise<ActionCases<keyof typeof productActions>> {
  const createMembership = (status: 'draft' | 'in_review' | 'approved') =>
    createProduct(context, seller, { type: 'membership', status });
  const createReviewInput = async () => {
    const { id: productId, revision } = await createMembership('in_review');
    return { productId, revision };
  };

  const [file, image] = await Promise.all([
    uploadFile(context, seller),
    uploadImage(context, seller),
  ]);
  const pdf = await createProduct(context, seller, { status: 'draft', assets: [file] });
  const booking = await createProduct(context, seller, { type: 'booking', status: 'draft' });
  const membership = await createMembership('approved');
  const revised = await editProduct(context, await createMembership('approved'), { title: 'New' });
  const productId = membership.id;

  const asSeller = { caller: seller, wrongUsers: notSeller };
  const ownReview: Refusal = { callers: { sellerAsStaff }, code: 'own-product' };
  const asReviewer = { caller: staff, wrongUsers: ownReview };
  const draft = createDraft({
    assets: [file],
    previewKeys: [image.storageKey],
    questions: [{ id: 'song', prompt: 'Which song?', required: true }],
  });

  return {
    saveProduct: { ...asSeller, input: { productId: pdf.id, draft, expectedState: 'draft' } },
    submitProduct: { ...asSeller, input: { productId: (await createMembership('draft')).id } },
    setProductVisibility: { ...asSeller, input: { productId, isVisible: false } },
    approveProduct: { ...asReviewer, input: await createReviewInput() },
    rejectProduct: { ...asReviewer, input: { ...(await createReviewInput()), reason: 'No posts' } },
    discardRevision: { ...asSeller, input: { productId: revised.id } },
    duplicateProduct: { ...asSeller, input: { productId, copyId: 'copy' } },
    deleteProduct: { ...asSeller, input: { productId: (await createMembership('draft')).id } },
    changeSlots: {
      ...asSeller,
      input: {
        productId: booking.id,
        changes: { slot: createSlotDraft(context, { hoursAhead: 72 }) },
      },
    },
    savePost: {
      ...asSeller,
      input: {
        productId,
        postId: 'post',
        draft: { title: 'Welcome', bodyHtml: '<p>Hello.</p>', attachments: [file] },
      },
    },
    deletePost: { ...asSeller, input: { productId, postId: await savePost(context, membership) } },
    saveSellerDetails: { caller: seller, input: SELLER_DETAILS },
  };
}
