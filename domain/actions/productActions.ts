import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { documentIdSchema } from '../documents';
import { expectedProductStateSchema } from '../expectedProductState';
import { limits } from '../limits';
import { postDraftSchema } from '../post';
import { rejectReasonSchema } from '../product';
import { productDraftSchema } from '../productDraft';
import { sellerDetailsSchema } from '../seller';
import { slotChangesSchema } from '../slot';

/** Queued changes merge, so one call can replace a full schedule more than once. */
const MAX_SLOT_CHANGE_COUNT = 4 * limits.maxFutureSlotCount;

const productInput = z.object({ productId: documentIdSchema });
const postInput = productInput.extend({ postId: documentIdSchema });
const reviewInput = productInput.extend({ revision: z.int() });

export const productActions = {
  /** Creates or updates a product. The client generates `productId`, so a replay is harmless. */
  saveProduct: {
    access: 'user',
    input: productInput.extend({
      draft: productDraftSchema,
      expectedState: expectedProductStateSchema.optional(),
    }),
    output: noOutput,
  },
  /** The first submission also adds a block for the product, unless the page has one. */
  submitProduct: { access: 'user', input: productInput, output: noOutput },
  setProductVisibility: {
    access: 'user',
    input: productInput.extend({ isVisible: z.boolean() }),
    output: noOutput,
  },
  approveProduct: { access: 'staff', input: reviewInput, output: noOutput },
  rejectProduct: {
    access: 'staff',
    input: reviewInput.extend({ reason: rejectReasonSchema }),
    output: noOutput,
  },
  /** Restores the title, the price and the assets of the approved copy. */
  discardRevision: { access: 'user', input: productInput, output: noOutput },
  /** Creates a draft without slots and posts. The client generates `copyId`. */
  duplicateProduct: {
    access: 'user',
    input: productInput.extend({ copyId: documentIdSchema }),
    output: noOutput,
  },
  /** Idempotent. Only for a product that was never sold. Also deletes its blocks. */
  deleteProduct: { access: 'user', input: productInput, output: noOutput },

  /** Applies every allowed change, and then rejects with `slot-booked` if one was refused. */
  changeSlots: {
    access: 'user',
    input: productInput.extend({
      changes: slotChangesSchema.refine(
        (changes) => Object.keys(changes).length <= MAX_SLOT_CHANGE_COUNT,
      ),
    }),
    output: noOutput,
  },
  /** Publishes or edits a membership's post. The client generates `postId`. */
  savePost: {
    access: 'user',
    input: postInput.extend({ draft: postDraftSchema }),
    output: noOutput,
  },
  deletePost: { access: 'user', input: postInput, output: noOutput },
  saveSellerDetails: { access: 'user', input: sellerDetailsSchema, output: noOutput },
} as const satisfies ActionTable;
