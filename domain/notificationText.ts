import type { Language } from './language';
import type { NotificationText, UserNotification } from './notification';
import { getEnglishText } from './notificationEnglishText';
import { getKoreanText } from './notificationKoreanText';

/** The text of both the push message and the row in the app's list. */
export function getNotificationText(
  notification: UserNotification,
  language: Language,
): NotificationText {
  return language === 'ko' ? getKoreanText(notification) : getEnglishText(notification);
}
