import * as z from 'zod';

import { timestampSchema } from './documents';
import { storedFileSchema } from './files';
import { limits } from './limits';
import { isRichTextEmpty, richTextSchema } from './richText';
import { createTextSchema, failWith } from './validation';

export const postDraftSchema = z.object({
  title: createTextSchema(limits.maxTitleLength, 'title-too-long').min(
    1,
    failWith('title-required'),
  ),
  bodyHtml: richTextSchema,
  attachments: z
    .array(storedFileSchema)
    .max(limits.maxAttachmentCount, failWith('too-many-attachments')),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

export function isPostEmpty({ bodyHtml, attachments }: Omit<PostDraft, 'title'>): boolean {
  return attachments.length === 0 && isRichTextEmpty(bodyHtml);
}

const postIdentitySchema = z.object({ id: z.string(), productId: z.string(), ownerId: z.string() });

/** `products/{productId}/posts/{id}`: what an expired member still sees. */
export const postSchema = postIdentitySchema.extend({
  title: z.string(),
  attachmentCount: z.int(),
  publishedAt: timestampSchema,
});
export type Post = z.infer<typeof postSchema>;

/** `products/{productId}/postBodies/{id}`: what only an active member sees. */
export const postBodySchema = postIdentitySchema.extend({
  /** Sanitized by the server. */
  bodyHtml: z.string(),
  /** Derived from `bodyHtml` by the server. */
  bodyMarkdown: z.string(),
  attachments: z.array(storedFileSchema),
  /** The `storageKey` of each attachment, for `array-contains` queries. */
  assetKeys: z.array(z.string()),
});
export type PostBody = z.infer<typeof postBodySchema>;
