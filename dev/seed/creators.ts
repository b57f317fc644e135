import { accounts } from './accounts';
import { avatars } from './art/avatars';
import { covers } from './art/covers';
import { sceneCovers } from './art/sceneCovers';
import { createLessonFile, createScoreFile } from './files/seedFiles';
import { miraProducts } from './miraProducts';
import type { SeedCreator, SeedProduct } from './SeedCreator';

const mira: SeedCreator = {
  user: accounts.mira,
  handle: 'mira',
  profile: {
    title: "Mira's Piano Room",
    bio: 'Easy jazz arrangements and lessons.\n매주 금요일 새 악보를 올려요.',
    theme: 'paper',
    socialLinks: {
      instagram: 'mira.example',
      youtube: 'mira.example',
      soundcloud: 'mira-example',
      email: 'mira@example.com',
    },
  },
  avatarSvg: avatars.piano,
  sellerDetails: {
    identity: {
      kind: 'business',
      businessName: "Mira's Piano Room",
      representativeName: 'Mira Han',
      registrationNumber: '1234567890',
      mailOrderNumber: '2026-서울마포-0000',
      address: '서울특별시 마포구 예시로 12, 3층',
      phoneNumber: '0200000000',
      email: 'mira@example.com',
    },
    payoutAccount: {
      bankName: 'Shinhan Bank',
      accountNumber: '110000000001',
      holderName: 'Mira Han',
    },
  },
  blocks: [
    miraProducts.jazzPiano,
    { kind: 'link', label: 'New video every Friday', url: 'https://www.youtube.com/' },
    miraProducts.voicings,
    miraProducts.fridayScores,
    miraProducts.seoulAfterDark,
    miraProducts.twoHands,
    miraProducts.autumnWalk,
    miraProducts.riverEvening,
    miraProducts.lateBeginner,
    { kind: 'divider' },
    { kind: 'text', body: 'Learn with me. Beginners are always welcome.' },
    miraProducts.practiceClub,
    miraProducts.privateLesson,
    miraProducts.arrangement,
    { kind: 'divider' },
    {
      kind: 'link',
      label: 'Tickets for the student recital',
      url: 'https://example.com/recital',
      startsInDays: 7,
    },
    { kind: 'link', label: 'Practice clips on Instagram', url: 'https://www.instagram.com/' },
    { kind: 'link', label: 'Ask about private lessons', url: 'mailto:mira@example.com' },
    miraProducts.practicePlan,
    miraProducts.firstSnow,
    miraProducts.seasideBossa,
  ],
};

export const hanaLullabies: SeedProduct = {
  productId: 'moonlight-lullabies',
  type: 'pdf',
  title: '달빛 자장가 악보집',
  descriptionHtml:
    '<p>하루를 마치고 <strong>조용히 치기 좋은</strong> 자작곡을 모았어요.</p><h2>이런 분께 추천해요</h2><ul><li><p>바이엘을 마치고 첫 연주곡을 찾는 분</p></li><li><p>코드를 보며 반주를 익히고 싶은 분</p></li></ul><p>A4 여섯 쪽이고, 모든 마디에 코드를 적어 두었어요.</p>',
  priceKrw: 8_000,
  coverSvg: covers.moonlitHills,
  assets: [createScoreFile('달빛 자장가 악보집.pdf', 'Moonlight Lullabies', 6, 'Hana Lee')],
  createdDaysAgo: 20,
  outcome: { status: 'approved' },
};

const hanaChordClass: SeedProduct = {
  productId: 'night-chord-class',
  type: 'lecture',
  title: '밤에 배우는 코드 반주',
  descriptionHtml:
    '<p>악보를 몰라도 괜찮아요. <strong>코드 네 개</strong>로 첫 반주를 완성해요.</p>',
  priceKrw: 33_000,
  coverSvg: sceneCovers.nightKeys,
  assets: [
    { ...createLessonFile('1강.mp4', '코드 네 개 익히기', 32), isSample: true },
    createLessonFile('2강.mp4', '부드럽게 이어 치기', 48),
  ],
  createdDaysAgo: 0.4,
  outcome: { status: 'in_review' },
};

const hana: SeedCreator = {
  user: accounts.hana,
  handle: 'hana',
  profile: {
    title: '하나의 밤 피아노',
    bio: '잠들기 전에 듣기 좋은 곡을 만들어요.\n일요일 밤 열 시에 라이브로 만나요.',
    theme: 'midnight',
    socialLinks: { youtube: 'hana.example', x: 'hana_example' },
  },
  avatarSvg: avatars.moon,
  sellerDetails: {
    identity: { kind: 'individual', legalName: '이하나', phoneNumber: '01000000000' },
    payoutAccount: { bankName: '국민은행', accountNumber: '12340000000002', holderName: '이하나' },
  },
  blocks: [
    hanaLullabies,
    hanaChordClass,
    { kind: 'link', label: '일요일 밤 라이브', url: 'https://www.youtube.com/' },
    { kind: 'link', label: '작곡 문의', url: 'mailto:hana@example.com' },
  ],
};

export const creators = [mira, hana];
