import type { TrafficSource } from '@/domain/insights';

interface SourcePatterns {
  source: TrafficSource;
  /** Matches the first word of `utm_source`, in lower case. */
  tag: RegExp;
  /** Matches the referrer's host, which for an Android app is its package name. */
  host: RegExp;
  /** Matches the `User-Agent` of the app's own browser. */
  userAgent?: RegExp;
}

const SOURCE_PATTERNS: SourcePatterns[] = [
  {
    source: 'threads',
    tag: /^(threads|스레드)$/,
    host: /(^|\.)threads\.(net|com)$|^com\.instagram\.barcelona$/,
    userAgent: /\bBarcelona /,
  },
  {
    source: 'instagram',
    tag: /^(instagram|insta|ig|인스타(그램)?)$/,
    host: /(^|\.)instagram\.com$|^com\.instagram\.android$/,
    userAgent: /\bInstagram /,
  },
  {
    source: 'youtube',
    tag: /^(youtube|yt|유튜브)$/,
    host: /(^|\.)(youtube\.com|youtu\.be)$|^com\.google\.android\.youtube$/,
  },
  {
    source: 'kakaotalk',
    tag: /^(kakao(talk)?|카카오톡?|카톡)$/,
    host: /(^|\.)kakao\.com$|^com\.kakao\.talk$/,
    userAgent: /\bKAKAOTALK\b/,
  },
  {
    source: 'tiktok',
    tag: /^(tiktok|틱톡)$/,
    host: /(^|\.)tiktok\.com$|^com\.(zhiliaoapp\.musically|ss\.android\.ugc\.trill)$/,
    userAgent: /\b(musical_ly|trill)_/,
  },
  {
    source: 'x',
    tag: /^(x|twitter|트위터)$/,
    host: /(^|\.)(t\.co|x\.com|twitter\.com)$|^com\.twitter\.android$/,
    userAgent: /\bTwitter( for |Android)/,
  },
  {
    source: 'facebook',
    tag: /^(facebook|fb|페이스북)$/,
    host: /(^|\.)facebook\.com$|^com\.facebook\.katana$/,
    userAgent: /\bFB(AN|AV)\//,
  },
  {
    source: 'naver',
    tag: /^(naver|네이버)$/,
    host: /(^|\.)naver\.(com|me)$|^com\.nhn\.android\.search$/,
    userAgent: /\bNAVER\(inapp/,
  },
  {
    source: 'google',
    tag: /^(google|구글)$/,
    host: /^(www\.)?google(\.com?)?\.[a-z]{2,3}$|^com\.google\.android\.googlequicksearchbox$/,
    userAgent: /\bGSA\//,
  },
];

interface Arrival {
  utmSource: string;
  referrer: string;
  userAgent: string;
}

/** Trusts `utmSource` first, then the referrer, then the in-app browser, which often sends none. */
export function detectTrafficSource({ utmSource, referrer, userAgent }: Arrival): TrafficSource {
  const tag = utmSource.normalize().trim().toLowerCase();
  // `instagram_story` and `youtube.com` start with the source.
  const [tagPrefix = ''] = tag.split(/[\s._-]/);
  const host = URL.canParse(referrer) ? new URL(referrer).hostname : '';
  const patterns =
    SOURCE_PATTERNS.find((candidate) => candidate.tag.test(tagPrefix)) ??
    SOURCE_PATTERNS.find((candidate) => candidate.host.test(host)) ??
    SOURCE_PATTERNS.find((candidate) => candidate.userAgent?.test(userAgent));
  return patterns?.source ?? (tag || referrer ? 'other' : 'direct');
}
