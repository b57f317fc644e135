import { getSocialUrlSchema, listSocialUrls, type SocialPlatform } from '@/domain/socialLinks';

import { getParseResult } from './getParseResult';

test.each<[SocialPlatform, string, string]>([
  ['instagram', 'mira', 'https://www.instagram.com/mira'],
  ['instagram', ' @mira.piano ', 'https://www.instagram.com/mira.piano'],
  ['instagram', 'instagram.com/mira?igsh=abc', 'https://instagram.com/mira?igsh=abc'],
  ['youtube', '@미라', 'https://www.youtube.com/@%EB%AF%B8%EB%9D%BC'],
  ['youtube', 'https://m.youtube.com/channel/UC1', 'https://m.youtube.com/channel/UC1'],
  ['tiktok', '＠mira', 'https://www.tiktok.com/@mira'],
  ['x', 'twitter.com/mira', 'https://twitter.com/mira'],
  ['email', 'mira@example.com', 'mailto:mira@example.com'],
])('the %s link %j becomes %s', (platform, text, url) => {
  expect(getParseResult(getSocialUrlSchema(platform), text)).toBe(url);
});

test.each<[SocialPlatform, string, string]>([
  ['instagram', 'https://example.com/mira', 'social-link-invalid'],
  ['instagram', 'https://notinstagram.com/mira', 'social-link-invalid'],
  ['instagram', 'mira@example.com', 'social-link-invalid'],
  ['instagram', 'javascript:alert(1)', 'social-link-invalid'],
  ['instagram', 'mira piano', 'social-link-invalid'],
  ['instagram', '@', 'social-link-invalid'],
  ['email', 'example.com', 'email-invalid'],
  ['email', 'mira@', 'email-invalid'],
])('the %s link %j is refused with %s', (platform, text, code) => {
  expect(getParseResult(getSocialUrlSchema(platform), text)).toEqual({ code });
});

test('only valid links are listed, in the order of their icons', () => {
  const links = { email: 'mira@example.com', x: 'not valid', tiktok: '', instagram: 'mira' };

  expect(listSocialUrls(links).map(({ platform }) => platform)).toEqual(['instagram', 'email']);
});
