import { formatSeoulDay } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { pushDataSchema, type PushMessage, type UserNotification } from '@/domain/notification';
import { formatKrw } from '@/domain/price';

import { truncateText } from '../truncateText';

/** APNs and FCM refuse a payload over 4 KB. */
const MAX_BODY_LENGTH = 400;

function getPushTexts(notification: UserNotification): Record<Language, Omit<PushMessage, 'data'>> {
  const { productTitle } = notification;
  switch (notification.kind) {
    case 'order-paid': {
      const { buyerName } = notification;
      const amount = formatKrw(notification.amountKrw);
      return {
        en: { title: `New order · ${amount}`, body: `${buyerName} bought ${productTitle}` },
        ko: {
          title: `새 주문 · ${amount}`,
          body: `${buyerName}님이 ${productTitle} 상품을 구매했어요`,
        },
      };
    }
    case 'product-approved':
      return {
        en: { title: 'Product approved', body: `${productTitle} passed review` },
        ko: { title: '상품이 승인됐어요', body: `${productTitle} 상품이 심사를 통과했어요` },
      };
    case 'product-rejected': {
      const body = `${productTitle}: ${notification.reason}`;
      return { en: { title: 'Product rejected', body }, ko: { title: '상품이 반려됐어요', body } };
    }
    case 'renewal-failed': {
      const { activeUntil } = notification;
      const amount = formatKrw(notification.amountKrw);
      return {
        en: {
          title: `Payment declined · ${amount}`,
          body: `Check your payment method. Unless a retry succeeds, ${productTitle} ends on ${formatSeoulDay(activeUntil, 'en')}`,
        },
        ko: {
          title: `정기 결제 실패 · ${amount}`,
          body: `결제 수단을 확인해 주세요. 계속 결제되지 않으면 ${productTitle} 멤버십이 ${formatSeoulDay(activeUntil, 'ko')}에 종료돼요`,
        },
      };
    }
    case 'membership-ended':
      return {
        en: { title: 'Membership ended', body: `${productTitle} couldn’t be renewed` },
        ko: { title: '멤버십이 종료됐어요', body: `${productTitle} 멤버십을 갱신하지 못했어요` },
      };
  }
}

export function createPushMessage(notification: UserNotification, language: Language): PushMessage {
  const { title, body } = getPushTexts(notification)[language];
  return {
    title,
    body: body.length > MAX_BODY_LENGTH ? `${truncateText(body, MAX_BODY_LENGTH)}…` : body,
    data: pushDataSchema.parse({ ...notification, notificationId: notification.id }),
  };
}
