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

function findSocialUrl(platform: SocialPlatform, text: string): string | undefined {
  if (platform === 'email') {
    const url = linkUrlSchema.safeParse(text).data;
    return url && /^mailto:/i.test(url) ? url : undefined;
  }
  const { profileUrl, domains } = PROFILE_SITES[platform];
  const username = USERNAME_PATTERN.exec(text)?.[1];
  const url = linkUrlSchema.safeParse(username ? `${profileUrl}${username}` : text).data;
  return url && domains.some((domain) => isOnDomain(url, domain)) ? url : undefined;
}

/** Converts a username, a profile address or an email address, as typed, to its URL. */
export function getSocialUrlSchema(platform: SocialPlatform) {
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .transform((text) => findSocialUrl(platform, text))
    .pipe(z.string(failWith(platform === 'email' ? 'email-invalid' : 'social-link-invalid')));
}

/** Lists the links that are valid, and so public, in the order of their icons. */
export function listSocialUrls(links: SocialLinks): { platform: SocialPlatform; url: string }[] {
  return socialPlatformSchema.options.flatMap((platform) => {
    const url = getSocialUrlSchema(platform).safeParse(links[platform]).data;
    return url === undefined ? [] : [{ platform, url }];
  });
}
