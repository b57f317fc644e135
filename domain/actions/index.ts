import * as z from 'zod';

import { displayNameSchema, pushPlatformSchema } from './account';
import { documentIdSchema } from './documents';
import { storageKeySchema, storedFileSchema, uploadRequestSchema } from './files';
import { handleSchema } from './handle';
import { languageSchema } from './language';
import { productDraftSchema, rejectReasonSchema } from './product';

export const FUNCTIONS_REGION = 'asia-northeast3';

/**
 * `signed-in` needs only a Firebase account, `user` also a profile that is not deleted, and
 * `staff` also the `staff` custom claim.
 */
export type AccessLevel = 'signed-in' | 'user' | 'staff';

const noOutput = z.null();
const productInput = z.object({ productId: documentIdSchema });
const reviewInput = productInput.extend({ revision: z.int() });
const uploadInput = z.object({ uploadId: documentIdSchema });
const storageKeyInput = z.object({ storageKey: storageKeySchema });
const pushTokenInput = z.object({ token: z.string().regex(/^[\w:.-]{1,1024}$/) });

/** The contract of the `dispatchAction` callable, which takes `{ action, input }`. */
export const actions = {
  /** Idempotent. Without `displayName`, the name comes from the Firebase account. */
  createUserProfile: {
    access: 'signed-in',
    input: z.object({ displayName: displayNameSchema.nullable(), language: languageSchema }),
    output: noOutput,
  },
  registerPushToken: {
    access: 'user',
    input: pushTokenInput.extend({ platform: pushPlatformSchema }),
    output: noOutput,
  },
  unregisterPushToken: { access: 'user', input: pushTokenInput, output: noOutput },

  /** Creates the caller's empty page. Repeating the call with the same handle succeeds. */
  claimHandle: { access: 'user', input: z.object({ handle: handleSchema }), output: noOutput },

  /** Creates or updates a product. The client generates `productId`, so a replay is harmless. */
  saveProduct: {
    access: 'user',
    input: productInput.extend({ draft: productDraftSchema }),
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

  /** Idempotent. The client generates `uploadId`. */
  createUpload: {
    access: 'user',
    input: uploadInput.extend(uploadRequestSchema.shape),
    output: noOutput,
  },
  /** Returns a signed PUT URL for each part that the object store does not have yet. */
  signMissingParts: {
    access: 'user',
    input: uploadInput,
    output: z.object({
      parts: z.array(z.object({ url: z.string(), offset: z.int(), bytes: z.int() })),
    }),
  },
  /** Idempotent. Verifies the size, and the type from the content. */
  completeUpload: { access: 'user', input: uploadInput, output: storedFileSchema },
  /** Deletes a pending or completed upload that no product or page references. */
  removeUpload: { access: 'user', input: storageKeyInput, output: noOutput },
  /** For the owner, staff, and buyers entitled to a product whose approved copy has the file. */
  signDownloadUrl: {
    access: 'user',
    input: storageKeyInput,
    output: z.object({ url: z.string() }),
  },
} as const satisfies Record<string, { access: AccessLevel; input: z.ZodType; output: z.ZodType }>;

export type ActionName = keyof typeof actions;
export type ActionInput<Name extends ActionName> = z.output<(typeof actions)[Name]['input']>;
export type ActionOutput<Name extends ActionName> = z.output<(typeof actions)[Name]['output']>;
