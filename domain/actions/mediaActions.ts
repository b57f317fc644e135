import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { documentIdSchema } from '../documents';
import { storageKeySchema, storedFileSchema, uploadRequestSchema } from '../files';
import { stampedCopyInfoSchema } from '../stamp';

const uploadInput = z.object({ uploadId: documentIdSchema });
const storageKeyInput = z.object({ storageKey: storageKeySchema });

export const mediaActions = {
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
  /** Deletes a pending or completed upload that no product, post, order or page references. */
  removeUpload: { access: 'user', input: storageKeyInput, output: noOutput },
  /** For the owner, staff, and buyers whose purchase, post or delivery has the file. */
  signDownloadUrl: {
    access: 'user',
    input: storageKeyInput,
    output: z.object({ url: z.string(), stampedCopy: stampedCopyInfoSchema.nullable() }),
  },
} as const satisfies ActionTable;
