import * as z from 'zod';

import { type ProvideRangeCommand, viewerEventSchema } from './viewerMessages';

export interface ReaderAppearance {
  isDark: boolean;
  /** Multiplies the book's font sizes. */
  textScale: number;
  textColor: string;
  accentColor: string;
  controlColor: string;
}

export interface ReaderLabels {
  nextChapter: string;
  chapterFailed: string;
}

/** From the app to the EPUB viewer document. A `position` is a fraction of the book, from 0 to 1. */
export type EpubViewerCommand =
  | ProvideRangeCommand
  | { type: 'open'; totalBytes: number; position: number; labels: ReaderLabels }
  | { type: 'set-appearance'; appearance: ReaderAppearance }
  | { type: 'go-to-position'; position: number }
  | { type: 'go-to-chapter'; chapterIndex: number }
  | { type: 'go-to-entry'; entryIndex: number };

const contentsEntrySchema = z.object({ title: z.string(), depth: z.int().nonnegative() });
export type ContentsEntry = z.infer<typeof contentsEntrySchema>;

const bookLocationSchema = z.object({
  position: z.number().min(0).max(1),
  chapterIndex: z.int(),
  chapterCount: z.int(),
  /** The index of the current entry of the contents, or -1 before the first. */
  entryIndex: z.int(),
});
export type BookLocation = z.infer<typeof bookLocationSchema>;

/** From the EPUB viewer document to the app. */
export const epubViewerEventSchema = z.discriminatedUnion('type', [
  ...viewerEventSchema.options,
  z.object({ type: z.literal('contents-loaded'), entries: z.array(contentsEntrySchema) }),
  /** Also answers each `open` and `go-to-…` command. */
  z.object({ type: z.literal('location-changed'), location: bookLocationSchema }),
  z.object({ type: z.literal('link-pressed'), url: z.string() }),
  z.object({ type: z.literal('refused'), cause: z.enum(['protected', 'too-large']) }),
]);
export type EpubViewerEvent = z.infer<typeof epubViewerEventSchema>;
