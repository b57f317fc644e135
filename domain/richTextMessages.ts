import * as z from 'zod';

export const richTextFormatSchema = z.enum([
  'bold',
  'italic',
  'heading',
  'bulletList',
  'orderedList',
  'blockquote',
]);
export type RichTextFormat = z.infer<typeof richTextFormatSchema>;

export interface RichTextAppearance {
  textColor: string;
  secondaryTextColor: string;
  accentColor: string;
  fontScale: number;
}

/** From the app to the rich-text editor document. */
export type RichTextCommand =
  | { type: 'open'; html: string; label: string; placeholder: string; isEditable: boolean }
  | { type: 'set-appearance'; appearance: RichTextAppearance }
  | { type: 'toggle-format'; format: RichTextFormat };

/** From the rich-text editor document to the app. */
export const richTextEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('html-changed'), html: z.string() }),
  z.object({ type: z.literal('formats-changed'), activeFormats: z.array(richTextFormatSchema) }),
  z.object({ type: z.literal('focus-changed'), isFocused: z.boolean() }),
  z.object({ type: z.literal('height-changed'), height: z.number().nonnegative() }),
]);
export type RichTextEvent = z.infer<typeof richTextEventSchema>;
