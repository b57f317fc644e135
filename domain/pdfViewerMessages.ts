import * as z from 'zod';

/** From the app to the PDF viewer document. */
export type PdfViewerCommand =
  | { type: 'open'; totalBytes: number; pageNumber: number }
  | { type: 'provide-range'; base64: string }
  | { type: 'submit-password'; password: string }
  | { type: 'zoom'; direction: 'in' | 'out' };

/** From the PDF viewer document to the app. */
export const pdfViewerEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('range-requested'),
    offset: z.int().nonnegative(),
    length: z.int().positive(),
  }),
  z.object({ type: z.literal('password-requested'), isRetry: z.boolean() }),
  z.object({ type: z.literal('page-changed'), pageNumber: z.int(), pageCount: z.int() }),
  z.object({ type: z.literal('page-failed'), reason: z.string() }),
  z.object({ type: z.literal('failed'), reason: z.string() }),
]);
export type PdfViewerEvent = z.infer<typeof pdfViewerEventSchema>;
