import * as z from 'zod';

import { blockScheduleSchema, productBlockFields } from './block';
import { timestampSchema } from './documents';
import { pageSchema } from './page';
import { productTypeSchema } from './product';

const blockBaseSchema = blockScheduleSchema.extend({ id: z.string() });

const publishedBlockSchema = z.discriminatedUnion('kind', [
  blockBaseSchema.extend({ kind: z.literal('link'), label: z.string(), url: z.string() }),
  blockBaseSchema.extend({
    ...productBlockFields,
    productType: productTypeSchema,
    title: z.string(),
    priceKrw: z.int(),
    coverKey: z.string().nullable(),
    lessonCount: z.int().default(0),
  }),
  blockBaseSchema.extend({ kind: z.literal('text'), body: z.string() }),
  blockBaseSchema.extend({ kind: z.literal('divider') }),
]);
export type PublishedBlock = z.infer<typeof publishedBlockSchema>;

/** `publishedPages/{handle}`: everything that one visit renders. */
export const publishedPageSchema = pageSchema.omit({ id: true, takedownReason: true }).extend({
  /** A small copy of the avatar as a data URL. Without it, the page links to `avatarKey`. */
  inlineAvatar: z.string().nullable().default(null),
  blocks: z.array(publishedBlockSchema),
});
export type PublishedPage = z.infer<typeof publishedPageSchema>;

/** `publishedPages/{formerHandle}`, so that a redirect also costs one read. */
const handleRedirectSchema = z.object({ currentHandle: z.string(), releasesAt: timestampSchema });
export type HandleRedirect = z.infer<typeof handleRedirectSchema>;

export const publishedAddressSchema = z.union([publishedPageSchema, handleRedirectSchema]);
