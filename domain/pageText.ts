import type { Block } from './block';
import { limits } from './limits';
import type { ValidationCode } from './validation';

const pageTextLimits = {
  title: { maxLength: limits.maxTitleLength, code: 'title-too-long' },
  bio: { maxLength: limits.maxBioLength, code: 'bio-too-long' },
  label: { maxLength: limits.maxTitleLength, code: 'title-too-long' },
  url: { maxLength: limits.maxLinkLength, code: 'link-too-long' },
  body: { maxLength: limits.maxTextLength, code: 'text-too-long' },
  socialLink: { maxLength: limits.maxSocialLinkLength, code: 'social-link-too-long' },
} satisfies Record<string, { maxLength: number; code: ValidationCode }>;

/** A text field of a page or of a block. */
export type PageTextField = keyof typeof pageTextLimits;

/** These fields are stored as typed, so surrounding spaces count, as in `firestore.rules`. */
export function getLengthErrorCode(field: PageTextField, text: string): ValidationCode | undefined {
  const { maxLength, code } = pageTextLimits[field];
  return text.length > maxLength ? code : undefined;
}

/** Whether `block` is a link or a text in which nothing has been typed. */
export function isBlockEmpty(block: Block): boolean {
  if (block.kind === 'link') return `${block.label}${block.url}`.trim() === '';
  return block.kind === 'text' && block.body.trim() === '';
}
