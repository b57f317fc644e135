import type { Language } from './language';
import type { SocialPlatform } from './socialLinks';

export const socialPlatformNames: Record<Language, Record<SocialPlatform, string>> = {
  en: {
    instagram: 'Instagram',
    youtube: 'YouTube',
    tiktok: 'TikTok',
    x: 'X',
    facebook: 'Facebook',
    twitch: 'Twitch',
    soundcloud: 'SoundCloud',
    email: 'Email',
  },
  ko: {
    instagram: '인스타그램',
    youtube: '유튜브',
    tiktok: '틱톡',
    x: 'X',
    facebook: '페이스북',
    twitch: '트위치',
    soundcloud: '사운드클라우드',
    email: '이메일',
  },
};
