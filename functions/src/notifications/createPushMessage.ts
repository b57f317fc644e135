import type { Language } from '@/domain/language';
import type { PushMessage, UserNotification } from '@/domain/notification';
import { formatKrw } from '@/domain/price';

type TextFormatter = (notification: UserNotification) => Pick<PushMessage, 'title' | 'body'>;

const textFormatters: Record<UserNotification['kind'], Record<Language, TextFormatter>> = {
  'order-paid': {
    en: ({ amountKrw, buyerName, productTitle }) => ({
      title: `New order · ${formatKrw(amountKrw)}`,
      body: `${buyerName} bought ${productTitle}`,
    }),
    ko: ({ amountKrw, buyerName, productTitle }) => ({
      title: `새 주문 · ${formatKrw(amountKrw)}`,
      body: `${buyerName}님이 ${productTitle} 상품을 구매했어요`,
    }),
  },
};

export function createPushMessage(notification: UserNotification, language: Language): PushMessage {
  const { id, kind, orderId, recipientId } = notification;
  return {
    ...textFormatters[kind][language](notification),
    data: { notificationId: id, kind, orderId, recipientId },
  };
}
