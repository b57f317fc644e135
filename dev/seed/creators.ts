import { accounts } from './accounts';
import { avatars } from './art/avatars';
import { covers } from './art/covers';
import { miraProducts } from './miraProducts';
import type { SeedCreator, SeedProduct } from './SeedCreator';

const mira: SeedCreator = {
  user: accounts.mira,
  handle: 'mira',
  profile: {
    title: "Mira's Piano Room",
    bio: 'Easy jazz arrangements and lessons.\n매주 금요일 새 악보를 올려요.',
    theme: 'paper',
  },
  avatarSvg: avatars.piano,
  composer: 'Mira Han',
  blocks: [
    miraProducts.jazzPiano,
    { label: 'New video every Friday', url: 'https://www.youtube.com/' },
    miraProducts.fridayScores,
    miraProducts.seoulAfterDark,
    miraProducts.twoHands,
    miraProducts.autumnWalk,
    { label: 'Practice clips on Instagram', url: 'https://www.instagram.com/' },
    { label: 'Ask about private lessons', url: 'mailto:mira@example.com' },
    miraProducts.practicePlan,
    miraProducts.firstSnow,
    miraProducts.seasideBossa,
  ],
};

export const hanaLullabies: SeedProduct = {
  productId: 'moonlight-lullabies',
  title: '달빛 자장가 악보집',
  descriptionHtml:
    '<p>하루를 마치고 <strong>조용히 치기 좋은</strong> 자작곡을 모았어요.</p><h2>이런 분께 추천해요</h2><ul><li><p>바이엘을 마치고 첫 연주곡을 찾는 분</p></li><li><p>코드를 보며 반주를 익히고 싶은 분</p></li></ul><p>A4 여섯 쪽이고, 모든 마디에 코드를 적어 두었어요.</p>',
  priceKrw: 8_000,
  coverSvg: covers.moonlitHills,
  files: [{ fileName: '달빛 자장가 악보집.pdf', title: 'Moonlight Lullabies', pageCount: 6 }],
  createdDaysAgo: 20,
  outcome: { status: 'approved' },
};

const hana: SeedCreator = {
  user: accounts.hana,
  handle: 'hana',
  profile: {
    title: '하나의 밤 피아노',
    bio: '잠들기 전에 듣기 좋은 곡을 만들어요.\n일요일 밤 열 시에 라이브로 만나요.',
    theme: 'midnight',
  },
  avatarSvg: avatars.moon,
  composer: 'Hana Lee',
  blocks: [
    hanaLullabies,
    { label: '일요일 밤 라이브', url: 'https://www.youtube.com/' },
    { label: '작곡 문의', url: 'mailto:hana@example.com' },
  ],
};

export const creators = [mira, hana];
