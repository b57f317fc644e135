import { limits } from '@/domain/limits';

import type { englishOrderText } from './englishOrderText';

export const koreanOrderText: typeof englishOrderText = {
  delivery: {
    title: '작업물이 도착했어요',
    badge: '전달 완료',
    receiptBody: '크리에이터가 작업물을 전달했어요.',
    deliveredAt: (time) => `${time} KST 전달`,
  },
  movedFrom: (time) => `변경 전: ${time}`,
  refund: {
    pendingTitle: '환불을 진행하고 있어요',
    pendingBody: (amount) => `결제한 수단으로 ${amount}을 돌려드려요. 따로 하실 일은 없어요.`,
    refundedTitle: '환불이 완료됐어요',
    bookingTitle: '예약이 취소됐어요',
    commissionTitle: '커미션이 취소됐어요',
    completedBody: (amount) =>
      `결제한 수단으로 ${amount}을 환불했어요. 카드사에 따라 반영까지 며칠 걸릴 수 있어요.`,
    listTitle: '최근 환불 내역',
    refunded: '환불 완료',
    requested: '환불 요청 중',
  },
  refundRequest: {
    open: '환불 요청하기',
    reopen: '환불 다시 요청하기',
    label: '환불을 원하는 이유를 알려 주세요',
    hint: '크리에이터와 마당에 전달돼요. 환불은 전액으로만 진행돼요.',
    monthHint: (date) => `${date} 결제 건에 대한 요청이에요.`,
    submit: '요청 보내기',
    contact: '그 밖의 문의는 마당 고객센터로',
    reasonRequired: '환불 사유를 입력해 주세요.',
    reasonTooLong: `${limits.maxReasonLength.toLocaleString('ko')}자까지 쓸 수 있어요.`,
    requestedAt: (time) => `요청 사유 · ${time} KST`,
    titles: { open: '환불을 요청했어요', closed: '환불 없이 요청이 종료됐어요' },
    notes: {
      open: '크리에이터와 마당에 요청을 전달했어요. 답변은 앱의 내 문의에서 볼 수 있어요.',
      closed: '구매한 상품은 계속 이용할 수 있어요. 답변은 앱의 내 문의에서 볼 수 있어요.',
    },
  },
};
