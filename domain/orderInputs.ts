import * as z from 'zod';

import { storageKeySchema } from './files';
import { limits } from './limits';
import { createTextSchema, failWith } from './validation';

/** Both parts are optional, since a commission may be delivered outside the app. */
export const deliveryDraftSchema = z.object({
  note: createTextSchema(limits.maxMessageLength, 'note-too-long'),
  /** Completed uploads of the seller, with the purpose `file` or `video`. */
  files: z
    .array(z.object({ storageKey: storageKeySchema }))
    .max(limits.maxAttachmentCount, failWith('too-many-attachments')),
});

export const refundReasonSchema = createTextSchema(limits.maxReasonLength, 'reason-too-long').min(
  1,
  failWith('refund-reason-required'),
);
