import { limits } from '@/domain/limits';
import { formatKrw } from '@/domain/price';

import type { englishDeletionText } from './englishDeletionText';

export const koreanDeletionText: typeof englishDeletionText = {
  link: '계정 삭제',
  title: '계정 삭제',
  subtitle: '삭제하면 되돌릴 수 없어요.',
  signInSubtitle: '삭제할 계정으로 로그인해 주세요.',
  blockedTitle: '먼저 마무리해 주세요',
  blockedBody: '아래 항목이 모두 끝나면 계정을 삭제할 수 있어요.',
  checkAgain: '다시 확인',
  opensInApp: '마당 앱에서 열려요',
  balanceTitle: (amountKrw) => `정산 예정 금액 ${formatKrw(amountKrw)}`,
  balanceDetail: '지급될 때까지 기다려 주세요. 상품을 숨기면 새 판매가 멈춰요.',
  renewalsTitle: '멤버십이 계속 갱신돼요',
  renewalsDetail: '멤버십을 숨겨도 갱신될 때마다 정산 예정 금액이 생겨요.',
  blockers: {
    seller: {
      commission: '커미션을 전달하거나 거절해 주세요.',
      booking: '예약을 진행하거나 취소해 주세요.',
      payment: '구매자가 결제 중이에요. 끝내지 않은 결제는 약 30분 뒤에 종료돼요.',
      refund: '구매자에게 환불하는 중이에요.',
    },
    buyer: {
      commission: '커미션을 받을 때까지 기다리거나 환불을 요청해 주세요.',
      booking: '예약에 참여하거나 환불을 요청해 주세요.',
      payment: '결제가 진행 중이에요. 끝내지 않은 결제는 약 30분 뒤에 종료돼요.',
      refund: '환불이 진행 중이에요.',
    },
  },
  consequencesTitle: '삭제하면 이렇게 돼요',
  consequences: {
    profile: {
      title: '프로필이 삭제돼요',
      body: '모든 기기에서 로그아웃돼요. 같은 이메일로 다시 가입할 수 있어요.',
    },
    purchases: {
      title: '구매한 콘텐츠를 볼 수 없어요',
      body: '환불되지 않으며, 가입한 멤버십은 더 이상 결제되지 않아요.',
    },
    page: {
      title: '페이지가 삭제돼요',
      body: `${limits.handleRedirectDays}일 동안은 아무도 이 주소를 쓸 수 없어요.`,
    },
    products: {
      title: '상품 판매가 중단돼요',
      body: '구매자는 계속, 멤버는 결제한 기간까지 이용해요. 판매된 적 없는 상품은 삭제돼요.',
    },
    records: {
      title: '주문 기록은 보관돼요',
      body: '회계 목적으로 보관해요. 보낸 메시지는 상대방에게 남아요.',
    },
  },
  subscriptionWarning:
    '계정을 삭제해도 플랜 구독은 해지되지 않아요. App Store나 Google Play에서 해지하지 않으면 계속 결제돼요.',
  adCreditWarning: (amountKrw) =>
    `남은 광고 크레딧 ${formatKrw(amountKrw)}은 사라지며 환불되지 않아요.`,
  passwordHint: '본인 확인을 위해 입력해 주세요.',
  appleHint: 'Apple에서 본인 확인을 마치면 바로 계정이 삭제돼요.',
  submit: '영구 삭제',
  appleSubmit: 'Apple로 확인하고 삭제',
  cancel: '계정 유지하기',
  failures: {
    'apple-cancelled': 'Apple 확인을 취소했어요. 계정은 삭제되지 않았어요.',
    'account-mismatch': '가입할 때 사용한 Apple 계정으로 확인해 주세요. 계정은 삭제되지 않았어요.',
    'deletion-blocked': '정산 예정 금액이나 진행 중인 주문이 있어 계정을 삭제하지 못했어요.',
    'rate-limited': '시도가 너무 많아요. 1분 뒤에 다시 시도해 주세요.',
    'wrong-credentials': '본인 확인에 실패했어요. 계정은 삭제되지 않았어요.',
    unreachable: '문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
  },
  deletedTitle: '계정을 삭제했어요',
  deletedBody: 'App Store나 Google Play에서 마당 플랜을 구독 중이라면 스토어에서 해지해 주세요.',
  home: '마당 홈으로',
};
