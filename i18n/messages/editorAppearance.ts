import { socialPlatformNames } from '@/domain/socialPlatformNames';

import { defineMessages } from '../defineMessages';

/** The social icons and the themes, as part of the `editor` group. */
export const editorAppearance = defineMessages(
  {
    socialLinks: 'Social icons',
    noSocialLinks: 'None yet',
    checkSocialLinks: 'Check social icons',
    socialPlaceholder: 'Username or profile address',
    emailPlaceholder: 'you@example.com',
    ...socialPlatformNames.en,
    theme: 'Theme',
    paperTheme: 'Paper',
    snowTheme: 'Snow',
    mintTheme: 'Mint',
    blossomTheme: 'Blossom',
    skyTheme: 'Sky',
    midnightTheme: 'Midnight',
    forestTheme: 'Forest',
    inkTheme: 'Ink',
  },
  {
    socialLinks: 'SNS 아이콘',
    noSocialLinks: '없음',
    checkSocialLinks: 'SNS 주소 확인 필요',
    socialPlaceholder: '아이디 또는 프로필 주소',
    emailPlaceholder: 'you@example.com',
    ...socialPlatformNames.ko,
    theme: '테마',
    paperTheme: '종이',
    snowTheme: '첫눈',
    mintTheme: '민트',
    blossomTheme: '벚꽃',
    skyTheme: '하늘',
    midnightTheme: '한밤',
    forestTheme: '숲',
    inkTheme: '먹',
  },
);
