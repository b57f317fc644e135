import type { englishHomeText } from './englishHomeText';

export const koreanHomeText: typeof englishHomeText = {
  documentTitle: '마당: 만들고 파는 모든 것, 링크 하나로',
  myPurchases: '구매 내역',
  title: '만들고 파는 모든 것,',
  titleEmphasis: '링크 하나로',
  subtitle:
    '링크, 강의, 악보, 예약까지 한 페이지에 모으세요. 프로필에 걸어 두면 나만의 가게가 돼요.',
  start: '내 페이지 만들기',
  seePlans: '수수료 보기',
  highlights: ['무료로 시작', '코딩 없이', '휴대폰 하나로'],
  example: {
    label: '크리에이터 페이지 예시',
    themeLabel: '테마를 바꿔 보세요',
    title: '미라의 피아노 방',
    bio: '쉬운 재즈 편곡과 레슨을 올려요.',
    lecture: '처음 시작하는 재즈 피아노',
    link: '매주 금요일 새 영상',
    membership: '금요 악보 클럽',
    order: '새 주문',
    booking: '레슨 예약',
    bookingTime: '토요일 10:00',
  },
  themes: {
    paper: '종이',
    snow: '첫눈',
    mint: '민트',
    blossom: '벚꽃',
    sky: '하늘',
    midnight: '한밤',
    forest: '숲',
    ink: '먹',
  },
  featured: {
    title: '추천 상품',
    subtitle: '크리에이터가 광고비를 내고 소개하는 광고 상품이에요.',
    adLabel: '광고',
  },
  products: {
    title: '잘하는 것을 그대로 파세요',
    subtitle: '일곱 가지 상품을 링크 옆에 나란히, 결제는 한 곳에서.',
    descriptions: {
      lecture: '순서대로 보는 영상 강의와 무료 샘플. 구매자는 보던 곳부터 이어서 봐요.',
      pdf: '가이드, 템플릿, 학습지',
      sheet_music: '미리 보고 사는 악보',
      ebook: '앱에서 읽는 EPUB과 PDF',
      membership: '매달 결제하는 멤버 전용 글',
      booking: '정원만큼만 받는 시간 예약',
      commission: '요청서로 받는 맞춤 제작',
    },
  },
  steps: {
    title: '첫 판매까지 세 단계',
    subtitle: '모두 마당 앱에서 할 수 있어요. 인터넷이 끊겨도 편집은 계속돼요.',
    items: [
      { title: '아이디 정하기', body: '아이디가 내 페이지의 주소가 돼요.' },
      { title: '링크와 상품 올리기', body: '블록을 눌러 고치면 결과가 바로 보여요.' },
      { title: '링크 하나 공유하기', body: '프로필에 걸어 두세요. 주문이 오면 알림이 울려요.' },
    ],
  },
  plans: {
    title: '무료로 시작하고, 성장할수록 더 남기세요',
    subtitle: '상품 유형과 테마는 모든 플랜이 같아요. 수수료만 달라요.',
    names: { free: '무료', basic: '베이직', premium: '프리미엄' },
    commission: '판매 수수료',
    noFee: '구독료 없음',
    subscription: '월간 또는 연간 구독',
    example: (price) => `${price} 판매 시 내 수익`,
  },
  promises: {
    title: '안심하고 구매하세요',
    subtitle: '판매자는 크리에이터예요. 마당은 상품을 심사하고 구매한 콘텐츠를 보관해요.',
    review: {
      title: '사람이 직접 심사해요',
      body: '모든 상품은 판매 전에, 그리고 제목이나 가격, 파일이 바뀔 때마다 운영진이 확인해요.',
    },
    refund: {
      title: '환불 기준이 분명해요',
      body: '열어 보지 않은 콘텐츠는 7일 안에, 예약은 시작 24시간 전까지 전액 환불을 요청할 수 있어요.',
    },
    library: {
      title: '보관함 하나에 모여요',
      body: '구매한 강의와 파일은 판매가 끝난 뒤에도 마당 앱에서 계속 볼 수 있어요.',
    },
  },
  closing: {
    title: '내 페이지, 몇 분이면 충분해요',
    subtitle: '마당 앱의 판매 탭에서 아이디부터 정해 보세요.',
    openApp: '마당 앱 열기',
  },
};
