import * as z from 'zod';

import { timestampSchema } from './documents';
import { pageThemeNameSchema } from './pageThemes';
import { socialLinksSchema } from './socialLinks';

/** The fields of a page that its owner writes. They make up the profile block. */
export const pageProfileSchema = z.object({
  title: z.string(),
  bio: z.string(),
  avatarKey: z.string().nullable(),
  theme: pageThemeNameSchema,
  socialLinks: socialLinksSchema,
});
export type PageProfile = z.infer<typeof pageProfileSchema>;

/** `pages/{ownerId}` */
export const pageSchema = pageProfileSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  handle: z.string(),
  socialLinks: socialLinksSchema.default({}),
  /** Set while staff have taken the page down. */
  takedownReason: z.string().nullable().default(null),
  updatedAt: timestampSchema,
});
export type Page = z.infer<typeof pageSchema>;

/** Applies `changes` to a profile or to earlier changes. Social links are merged by platform. */
export function applyProfileChanges<Profile extends Partial<PageProfile>>(
  profile: Profile,
  changes: Partial<PageProfile>,
): Profile {
  if (!changes.socialLinks) return { ...profile, ...changes };
  const socialLinks = { ...profile.socialLinks, ...changes.socialLinks };
  return { ...profile, ...changes, socialLinks };
}

/** A page with an empty title is shown under its handle. */
export function getPageTitle({ title, handle }: Pick<Page, 'title' | 'handle'>): string {
  return title.trim() || `@${handle}`;
}

/** Returns the first letter or digit of `name`, for an avatar without an image. */
export function getInitial(name: string): string {
  return /[\p{L}\p{N}]/u.exec(name.normalize('NFC'))?.[0].toUpperCase() ?? '';
}
