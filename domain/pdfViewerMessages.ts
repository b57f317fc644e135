import * as z from 'zod';

import { type ProvideRangeCommand, viewerEventSchema } from './viewerMessages';

export type PdfViewMode = 'scroll' | 'page-turn';

/** From the app to the PDF viewer document. */
export type PdfViewerCommand =
  | ProvideRangeCommand
  | { type: 'open'; totalBytes: number; pageNumber: number; mode: PdfViewMode }
  | { type: 'submit-password'; password: string }
  | { type: 'zoom'; direction: 'in' | 'out' }
  | { type: 'go-to-page'; pageNumber: number }
  | { type: 'set-mode'; mode: PdfViewMode };

/** From the PDF viewer document to the app. */
export const pdfViewerEventSchema = z.discriminatedUnion('type', [
  ...viewerEventSchema.options,
  z.object({ type: z.literal('password-requested'), isRetry: z.boolean() }),
  /** Also answers each `open` and `go-to-page`. */
  z.object({ type: z.literal('page-changed'), pageNumber: z.int(), pageCount: z.int() }),
]);
export type PdfViewerEvent = z.infer<typeof pdfViewerEventSchema>;

/** Accepts a page number as typed, also in full-width digits. */
export function createPageNumberSchema(pageCount: number) {
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^\d[\d,]*$/)
    .transform((text) => Number(text.replaceAll(',', '')))
    .pipe(z.int().min(1).max(pageCount));
}
