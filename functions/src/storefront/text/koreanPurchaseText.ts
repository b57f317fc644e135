import type { englishPurchaseText } from './englishPurchaseText';
import { koreanDiscountText } from './koreanDiscountText';
import { koreanLibraryText } from './koreanLibraryText';
import { koreanOrderText } from './koreanOrderText';
import { koreanProductText } from './koreanProductText';

export const koreanPurchaseText: typeof englishPurchaseText = {
  ...koreanProductText,
  ...koreanLibraryText,
  ...koreanOrderText,
  discount: koreanDiscountText,
  actions: {
    openLibrary: '앱에서 보관함 열기',
    openPurchase: '앱에서 열기',
    viewPurchases: '구매 내역 보기',
    appStore: 'App Store에서 마당 받기',
    playStore: 'Google Play에서 마당 받기',
    tryAgain: '다시 시도',
    checkAgain: '다시 확인',
    reviewPrice: '바뀐 가격 보기',
    chooseTime: '예약 가능한 시간 보기',
    editBrief: '답변 수정하기',
    returnToCheckout: '결제 화면으로 돌아가기',
    backToPage: '페이지로 돌아가기',
    goHome: '마당 홈으로',
  },
  checkout: {
    title: '결제',
    total: '총 결제 금액',
    dueToday: '오늘 결제 금액',
    nextCharge: '다음 결제',
    changeSlot: '시간 변경',
    edit: '수정',
    editBrief: '답변 수정',
    account: '계정',
    change: '변경',
    changeAccount: '계정 변경',
    termsTitle: '결제 전에 확인해 주세요',
    delivery: '구매한 상품은 마당 앱에서 이 계정의 보관함에 담겨요.',
    contentRefund: '열어 보지 않은 콘텐츠는 7일 안에 전액 환불을 요청할 수 있어요.',
    bookingRefund: '시작 24시간 전까지 전액 환불을 요청할 수 있어요.',
    commissionRefund:
      '맞춤 제작 상품이라 환불 여부는 판매자가 결정해요. 판매자가 커미션을 거절하면 전액 환불돼요.',
    renewal: (price) => `결제 수단이 등록되고, 해지할 때까지 매달 ${price}이 자동으로 결제돼요.`,
    intermediary: (sellerName) =>
      `판매자는 ${sellerName}입니다. 마당은 거래를 중개하며 판매 당사자가 아닙니다.`,
    pay: (price) => `${price} 결제하기`,
  },
  receipt: {
    title: '결제가 완료됐어요',
    body: '마당 앱에 이 계정으로 로그인한 뒤 보관함에서 열어 보세요.',
    bookingBody: '예약이 확정됐어요. 마당 앱의 보관함에서도 확인할 수 있어요.',
    commissionBody:
      '크리에이터에게 요청서를 전달했어요. 완성된 작업물은 마당 앱의 보관함에 담겨요.',
    meetingDetails: '참여 방법',
    openLink: (host) => `${host} 열기`,
    seller: '판매자',
    paidAt: '결제 일시',
    orderNumber: '주문 번호',
    period: '이용 기간',
    renewalBody: '멤버십이 한 달 연장됐어요.',
    downloadFiles: '파일 내려받기',
    manageMembership: '멤버십 관리',
  },
};
