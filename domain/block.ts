import * as z from 'zod';

import { timestampSchema } from './documents';

const cardSizeSchema = z.enum(['compact', 'large']);
export type CardSize = z.infer<typeof cardSizeSchema>;

/** The block is public from `startsAt` until just before `endsAt`. `null` is no bound. */
export const blockScheduleSchema = z.object({
  startsAt: timestampSchema.nullable().default(null),
  endsAt: timestampSchema.nullable().default(null),
});
export type BlockSchedule = z.infer<typeof blockScheduleSchema>;

const blockBaseSchema = blockScheduleSchema.extend({
  id: z.string(),
  pageId: z.string(),
  position: z.int(),
  visible: z.boolean(),
});

export const productBlockFields = {
  kind: z.literal('product'),
  productId: z.string(),
  cardSize: cardSizeSchema.default('compact'),
};

/**
 * `pages/{ownerId}/blocks/{id}`. Text is stored as typed, and normalized when published. The
 * profile block is the page document.
 */
export const blockSchema = z.discriminatedUnion('kind', [
  blockBaseSchema.extend({ kind: z.literal('link'), label: z.string(), url: z.string() }),
  blockBaseSchema.extend(productBlockFields),
  blockBaseSchema.extend({ kind: z.literal('text'), body: z.string() }),
  blockBaseSchema.extend({ kind: z.literal('divider') }),
]);
export type Block = z.infer<typeof blockSchema>;
export type LinkBlock = Extract<Block, { kind: 'link' }>;
export type ProductBlock = Extract<Block, { kind: 'product' }>;
export type TextBlock = Extract<Block, { kind: 'text' }>;

/** The fields of an existing block that its owner can change, each by itself. */
export const blockChangesSchema = z
  .object({
    position: z.int(),
    visible: z.boolean(),
    startsAt: timestampSchema.nullable(),
    endsAt: timestampSchema.nullable(),
    label: z.string(),
    url: z.string(),
    body: z.string(),
    cardSize: cardSizeSchema,
  })
  .partial();
export type BlockChanges = z.infer<typeof blockChangesSchema>;

export function getSchedulePhase({ startsAt, endsAt }: BlockSchedule, now: Date) {
  if (endsAt && endsAt <= now) return 'ended';
  return startsAt && startsAt > now ? 'upcoming' : 'active';
}
