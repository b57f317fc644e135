import type { englishPurchaseText } from './englishPurchaseText';

export const koreanPurchaseText: typeof englishPurchaseText = {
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
  product: {
    fileCount: (count) => `파일 ${count}개`,
    included: '상품 구성',
    delivery: '결제하면 마당 앱에서 바로 볼 수 있어요.',
    buy: '구매하기',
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
