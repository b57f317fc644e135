import type { Language } from '@/domain/language';
import { getPushData, type PushMessage, type UserNotification } from '@/domain/notification';
import { getNotificationText } from '@/domain/notificationText';

import { truncateText } from '../truncateText';

/** APNs and FCM refuse a payload over 4 KB. */
const MAX_BODY_LENGTH = 400;

export function createPushMessage(notification: UserNotification, language: Language): PushMessage {
  const { title, body } = getNotificationText(notification, language);
  return {
    title,
    body: body.length > MAX_BODY_LENGTH ? `${truncateText(body, MAX_BODY_LENGTH)}…` : body,
    data: getPushData(notification),
  };
}
