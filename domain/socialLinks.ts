import * as z from 'zod';

import { isOnDomain, linkUrlSchema } from './link';
import { failWith } from './validation';

/** In the order in which the icons are drawn. `firestore.rules` repeats the names. */
export const socialPlatformSchema = z.enum([
  'instagram',
  'youtube',
  'tiktok',
  'x',
  'facebook',
  'twitch',
  'soundcloud',
  'email',
]);
export type SocialPlatform = z.infer<typeof socialPlatformSchema>;

/** On a page, each value is the text as typed. On a published page, it is the URL. */
export const socialLinksSchema = z.partialRecord(socialPlatformSchema, z.string());
export type SocialLinks = z.infer<typeof socialLinksSchema>;

const PROFILE_SITES = {
  instagram: { profileUrl: 'https://www.instagram.com/', domains: ['instagram.com'] },
  youtube: { profileUrl: 'https://www.youtube.com/@', domains: ['youtube.com', 'youtu.be'] },
  tiktok: { profileUrl: 'https://www.tiktok.com/@', domains: ['tiktok.com'] },
  x: { profileUrl: 'https://x.com/', domains: ['x.com', 'twitter.com'] },
  facebook: { profileUrl: 'https://www.facebook.com/', domains: ['facebook.com', 'fb.com'] },
  twitch: { profileUrl: 'https://www.twitch.tv/', domains: ['twitch.tv'] },
  soundcloud: { profileUrl: 'https://soundcloud.com/', domains: ['soundcloud.com'] },
};

const USERNAME_PATTERN = /^@?([\p{L}\p{N}_][\p{L}\p{N}_.-]*)$/u;

/** Converts a username, a profile address or an email address, as typed, to its URL. */
export function getSocialUrlSchema(platform: SocialPlatform): z.ZodType<string, string> {
  if (platform === 'email') {
    return linkUrlSchema.refine((url) => /^mailto:/i.test(url), failWith('email-invalid'));
  }
  const { profileUrl, domains } = PROFILE_SITES[platform];
  const isOnSite = (url: string) => domains.some((domain) => isOnDomain(url, domain));

  return z
    .string()
    .normalize('NFKC')
    .trim()
    .overwrite((text) => {
      const username = USERNAME_PATTERN.exec(text)?.[1];
      return username === undefined ? text : `${profileUrl}${username}`;
    })
    .pipe(linkUrlSchema)
    .refine(isOnSite, failWith('social-link-invalid'));
}

/** Lists the links that are valid, and so public, in the order of their icons. */
export function listSocialUrls(links: SocialLinks): { platform: SocialPlatform; url: string }[] {
  return socialPlatformSchema.options.flatMap((platform) => {
    const url = getSocialUrlSchema(platform).safeParse(links[platform]).data;
    return url === undefined ? [] : [{ platform, url }];
  });
}
