import { limits } from '@/domain/limits';

import type { englishText } from './englishText';
import { koreanNotices } from './koreanNotices';
import { koreanPolicies } from './koreanPolicies';

export const koreanText: typeof englishText = {
  notices: koreanNotices,
  policies: koreanPolicies,
  productTypes: {
    lecture: '강의',
    pdf: 'PDF',
    sheet_music: '악보',
    ebook: '전자책',
    membership: '멤버십',
    booking: '예약',
    commission: '커미션',
  },
  actions: {
    openLibrary: '앱에서 보관함 열기',
    appStore: 'App Store에서 마당 받기',
    playStore: 'Google Play에서 마당 받기',
    tryAgain: '다시 시도',
    checkAgain: '다시 확인',
    reviewPrice: '바뀐 가격 보기',
    backToPage: '페이지로 돌아가기',
    goHome: '마당 홈으로',
  },
  footer: {
    seller: (sellerName) => `이 상품의 판매자는 ${sellerName}입니다.`,
    intermediary: '마당은 통신판매중개자이며 거래 당사자가 아닙니다.',
    terms: '이용약관',
    privacy: '개인정보 처리방침',
  },
  home: {
    title: '만들고 파는 모든 것,\n링크 하나로',
    subtitle: '프로필, 링크, 상품을 한 페이지에 모아 바로 판매하세요.',
    features: {
      link: { title: '나만의 페이지', body: '앱에서 핸들을 정하고 페이지를 꾸며 보세요.' },
      bag: { title: '프로필에서 바로 판매', body: '모든 상품은 검토를 거친 뒤 공개돼요.' },
      phone: { title: '하나의 보관함', body: '구매한 콘텐츠는 마당 앱에 모여요.' },
    },
  },
  page: {
    description: (title) => `${title}의 링크와 상품을 만나 보세요.`,
    empty: '아직 준비 중이에요. 곧 다시 들러 주세요.',
  },
  product: {
    fileCount: (count) => `파일 ${count}개`,
    included: '상품 구성',
    delivery: '결제하면 마당 앱에서 바로 볼 수 있어요.',
    buy: '구매하기',
  },
  account: {
    'sign-in': { title: '로그인', submit: '로그인', alternative: '계정 만들기' },
    'sign-up': { title: '계정 만들기', submit: '가입하기', alternative: '이미 계정이 있어요' },
    subtitle: '구매한 콘텐츠는 마당 계정에 보관돼요.',
    receiptSubtitle: '주문을 확인하려면 결제한 계정으로 로그인해 주세요.',
    displayName: '표시 이름',
    email: '이메일',
    password: '비밀번호',
    passwordHint: `${limits.minPasswordLength}자 이상 입력해 주세요.`,
    passwordReset: '비밀번호를 잊으셨나요? 마당 앱에서 재설정할 수 있어요.',
    consent: {
      prefix: '',
      terms: '이용약관',
      separator: '과 ',
      privacy: '개인정보 처리방침',
      suffix: '에 동의합니다.',
    },
  },
  formErrors: {
    invalid: '입력한 내용을 확인해 주세요.',
    'email-invalid': 'name@example.com 형식으로 입력해 주세요.',
    'password-required': '비밀번호를 입력해 주세요.',
    'password-too-short': `${limits.minPasswordLength}자 이상 입력해 주세요.`,
    'password-too-long': `${limits.maxPasswordLength}자 이하로 입력해 주세요.`,
    'display-name-required': '크리에이터에게 보일 이름을 입력해 주세요.',
    'display-name-too-long': `${limits.maxDisplayNameLength}자 이하로 입력해 주세요.`,
    'terms-required': '계속하려면 약관에 동의해 주세요.',
    'wrong-credentials': '이메일 또는 비밀번호가 맞지 않아요.',
    'email-in-use': '이미 가입된 이메일이에요. 로그인해 주세요.',
    'account-disabled': '이용이 정지된 계정이에요.',
    'rate-limited': '시도가 너무 많아요. 1분 뒤에 다시 시도해 주세요.',
    unreachable: '지금은 로그인할 수 없어요. 잠시 후 다시 시도해 주세요.',
  },
  checkout: {
    title: '결제',
    total: '총 결제 금액',
    account: '계정',
    change: '변경',
    changeAccount: '계정 변경',
    termsTitle: '결제 전에 확인해 주세요',
    delivery: '구매한 상품은 마당 앱에서 이 계정의 보관함에 담겨요.',
    refundTerms: '열어 보지 않은 콘텐츠는 7일 안에 전액 환불을 요청할 수 있어요.',
    intermediary: (sellerName) =>
      `판매자는 ${sellerName}입니다. 마당은 거래를 중개하며 판매 당사자가 아닙니다.`,
    pay: (price) => `${price} 결제하기`,
  },
  receipt: {
    title: '결제가 완료됐어요',
    body: '마당 앱에 이 계정으로 로그인한 뒤 보관함에서 열어 보세요.',
    seller: '판매자',
    paidAt: '결제 일시',
    orderNumber: '주문 번호',
  },
};
