import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { documentIdSchema } from '../documents';
import { storageKeySchema } from '../files';
import { inquiryIdSchema, messageTextSchema } from '../inquiry';

const inquiryInput = z.object({ inquiryId: inquiryIdSchema });

export const inquiryActions = {
  /** Idempotent. The client generates `messageId`. The first message creates the thread. */
  sendMessage: {
    access: 'user',
    input: inquiryInput
      .extend({
        messageId: documentIdSchema,
        text: messageTextSchema,
        imageKey: storageKeySchema.nullable(),
      })
      .refine(({ text, imageKey }) => text !== '' || imageKey !== null, 'required'),
    output: noOutput,
  },
  /** `seenCount` is how many of the other party's messages the caller has seen. */
  markInquiryRead: {
    access: 'user',
    input: inquiryInput.extend({ seenCount: z.int().nonnegative() }),
    output: noOutput,
  },
  /** Sets or removes the caller's block of the thread's other party, for all of their threads. */
  setUserBlocked: {
    access: 'user',
    input: inquiryInput.extend({ isBlocked: z.boolean() }),
    output: noOutput,
  },
} as const satisfies ActionTable;
