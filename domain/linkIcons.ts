// The names are those of Ionicons, which the app draws as a font and the storefront as SVG.
import { isOnDomain } from './link';
import type { SocialPlatform } from './socialLinks';

/** The first match wins, so a subdomain comes before its domain. */
const DOMAIN_ICONS = [
  ['logo-instagram', ['instagram.com']],
  ['logo-youtube', ['youtube.com', 'youtu.be']],
  ['logo-tiktok', ['tiktok.com']],
  ['logo-x', ['x.com', 'twitter.com']],
  ['logo-facebook', ['facebook.com', 'fb.com']],
  ['logo-twitch', ['twitch.tv']],
  ['logo-soundcloud', ['soundcloud.com']],
  ['logo-discord', ['discord.com', 'discord.gg']],
  ['logo-github', ['github.com']],
  ['logo-linkedin', ['linkedin.com']],
  ['logo-pinterest', ['pinterest.com', 'pin.it']],
  ['logo-vimeo', ['vimeo.com']],
  ['logo-behance', ['behance.net']],
  ['musical-notes-outline', ['spotify.com', 'music.apple.com', 'melon.com', 'bandcamp.com']],
  ['chatbubble-outline', ['open.kakao.com', 'pf.kakao.com', 'cafe.naver.com']],
  ['bag-handle-outline', ['smartstore.naver.com', 'coupang.com', 'idus.com', 'etsy.com']],
  ['reader-outline', ['blog.naver.com', 'brunch.co.kr', 'tistory.com', 'medium.com']],
  ['location-outline', ['map.naver.com', 'map.kakao.com', 'maps.app.goo.gl']],
] as const;

export type LinkIconName =
  (typeof DOMAIN_ICONS)[number][0] | 'link-outline' | 'mail-outline' | 'call-outline';

/** Selects the icon that the editor and the storefront draw for the normalized `url`. */
export function getLinkIconName(url: string): LinkIconName {
  if (/^mailto:/i.test(url)) return 'mail-outline';
  if (/^tel:/i.test(url)) return 'call-outline';
  const match = DOMAIN_ICONS.find(([, domains]) =>
    domains.some((domain) => isOnDomain(url, domain)),
  );
  return match?.[0] ?? 'link-outline';
}

export function getSocialIconName(platform: SocialPlatform): LinkIconName {
  return platform === 'email' ? 'mail-outline' : `logo-${platform}`;
}
