import * as z from 'zod';

import { timestampSchema } from './documents';
import { pageThemeNameSchema } from './pageThemes';
import { productTypeSchema } from './product';

/** The fields of a page that its owner writes. They make up the profile block. */
const pageProfileSchema = z.object({
  title: z.string(),
  bio: z.string(),
  avatarKey: z.string().nullable(),
  theme: pageThemeNameSchema,
});
export type PageProfile = z.infer<typeof pageProfileSchema>;

/** `pages/{ownerId}` */
export const pageSchema = pageProfileSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  handle: z.string(),
  updatedAt: timestampSchema,
});
export type Page = z.infer<typeof pageSchema>;

const blockBaseSchema = z.object({
  id: z.string(),
  pageId: z.string(),
  position: z.int(),
  visible: z.boolean(),
});

/** `pages/{ownerId}/blocks/{id}`. `url` is stored as typed, and normalized when published. */
export const blockSchema = z.discriminatedUnion('kind', [
  blockBaseSchema.extend({ kind: z.literal('link'), label: z.string(), url: z.string() }),
  blockBaseSchema.extend({ kind: z.literal('product'), productId: z.string() }),
]);
export type Block = z.infer<typeof blockSchema>;
export type LinkBlock = Extract<Block, { kind: 'link' }>;
export type ProductBlock = Extract<Block, { kind: 'product' }>;

const publishedBlockSchema = z.discriminatedUnion('kind', [
  z.object({ id: z.string(), kind: z.literal('link'), label: z.string(), url: z.string() }),
  z.object({
    id: z.string(),
    kind: z.literal('product'),
    productId: z.string(),
    productType: productTypeSchema,
    title: z.string(),
    priceKrw: z.int(),
    coverKey: z.string().nullable(),
  }),
]);
export type PublishedBlock = z.infer<typeof publishedBlockSchema>;

/** `publishedPages/{handle}`: everything that one visit renders. */
export const publishedPageSchema = pageSchema
  .omit({ id: true })
  .extend({ blocks: z.array(publishedBlockSchema) });
export type PublishedPage = z.infer<typeof publishedPageSchema>;

export function getNextBlockPosition(blocks: readonly Block[]): number {
  return Math.max(-1, ...blocks.map((block) => block.position)) + 1;
}

/** A page with an empty title is shown under its handle. */
export function getPageTitle({ title, handle }: Pick<Page, 'title' | 'handle'>): string {
  return title.trim() || `@${handle}`;
}

/** Returns the first letter or digit of `name`, for an avatar without an image. */
export function getInitial(name: string): string {
  return /[\p{L}\p{N}]/u.exec(name.normalize('NFC'))?.[0].toUpperCase() ?? '';
}
