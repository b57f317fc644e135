import { formatSeoulDateTime, formatSeoulDay } from './dates';
import type { NotificationText, UserNotification } from './notification';
import { formatKrw } from './price';
import { formatPeriod } from './settlementPeriods';

function formatStart(startsAt: Date): string {
  return `${formatSeoulDateTime(startsAt, 'ko')}(한국 시간)`;
}

export function getKoreanText(notification: UserNotification): NotificationText {
  switch (notification.kind) {
    case 'order-paid':
      return {
        title: `새 주문 · ${formatKrw(notification.amountKrw)}`,
        body: `${notification.buyerName} 님이 ${notification.productTitle} 상품을 구매했어요`,
      };
    case 'refund-requested':
      return {
        title: '환불 요청이 들어왔어요',
        body: `${notification.buyerName} 님이 ${notification.productTitle} 상품의 환불을 요청했어요`,
      };
    case 'order-refunded':
      return {
        title: `주문 환불 · ${formatKrw(notification.amountKrw)}`,
        body: `${notification.buyerName} 님의 ${notification.productTitle} 주문이 환불됐어요`,
      };
    case 'order-upcoming':
      return {
        title: `${notification.buyerName} 님과의 예약이 다가와요`,
        body: `${notification.productTitle} 예약이 ${formatStart(notification.startsAt)}에 시작돼요`,
      };
    case 'product-approved':
      return {
        title: '상품이 승인됐어요',
        body: `${notification.productTitle} 상품이 심사를 통과했어요`,
      };
    case 'product-rejected':
      return {
        title: '상품이 반려됐어요',
        body: `${notification.productTitle}: ${notification.reason}`,
      };
    case 'product-taken-down':
      return {
        title: '상품 게시가 중단됐어요',
        body: `${notification.productTitle}: ${notification.reason}`,
      };
    case 'page-taken-down':
      return { title: '페이지 게시가 중단됐어요', body: notification.reason };
    case 'commission-delivered':
      return {
        title: '작업물이 도착했어요',
        body: `보관함에서 ${notification.productTitle} 작업물을 확인해 보세요`,
      };
    case 'booking-moved':
      return {
        title: '예약 시간이 바뀌었어요',
        body: `${notification.productTitle} 예약이 이제 ${formatStart(notification.startsAt)}에 시작돼요`,
      };
    case 'booking-upcoming':
      return {
        title: '예약 시간이 다가와요',
        body: `${notification.productTitle} 예약이 ${formatStart(notification.startsAt)}에 시작돼요`,
      };
    case 'post-published':
      return { title: `${notification.productTitle}의 새 글`, body: notification.postTitle };
    case 'purchase-refunded':
      return {
        title: `환불 완료 · ${formatKrw(notification.amountKrw)}`,
        body: `${notification.productTitle} 금액을 결제하신 수단으로 환불했어요`,
      };
    case 'renewal-failed':
      return {
        title: `정기 결제 실패 · ${formatKrw(notification.amountKrw)}`,
        body: `결제 수단을 확인해 주세요. 계속 결제되지 않으면 ${notification.productTitle} 멤버십이 ${formatSeoulDay(notification.activeUntil, 'ko')}에 종료돼요`,
      };
    case 'renewal-stopped':
      return {
        title: '멤버십이 곧 종료돼요',
        body: `크리에이터가 ${notification.productTitle} 멤버십을 중단했어요. 이용 기간은 ${formatSeoulDay(notification.activeUntil, 'ko')}까지이며 더 이상 결제되지 않아요`,
      };
    case 'membership-ended':
      return {
        title: '멤버십이 종료됐어요',
        body: `${notification.productTitle} 멤버십을 갱신하지 못했어요`,
      };
    case 'settlement-closed':
      return {
        title: `정산 확정 · ${formatKrw(notification.netKrw)}`,
        body: `${formatPeriod(notification.period, 'ko')} 정산 금액이 확정됐어요`,
      };
    case 'payout-recorded':
      return {
        title: `정산금 지급 · ${formatKrw(notification.amountKrw)}`,
        body: '등록하신 정산 계좌로 곧 입금돼요',
      };
    case 'inquiry-message':
      return { title: notification.senderName, body: notification.preview || '사진을 보냈어요' };
    case 'unknown':
      return { title: '새 알림', body: '앱을 업데이트하면 내용을 볼 수 있어요' };
  }
}
