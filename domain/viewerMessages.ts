import * as z from 'zod';

/** Answers a `range-requested` event. The answers must be in the order of the events. */
export interface ProvideRangeCommand {
  type: 'provide-range';
  base64: string;
}

/** The events that the PDF and EPUB viewer documents share. */
export const viewerEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('range-requested'),
    offset: z.int().nonnegative(),
    length: z.int().positive(),
  }),
  /** One page or chapter cannot be shown. The others stay readable. */
  z.object({ type: z.literal('page-failed'), reason: z.string() }),
  z.object({ type: z.literal('failed'), reason: z.string() }),
]);
export type ViewerEvent = z.infer<typeof viewerEventSchema>;
