import { formatSeoulDateTime, formatSeoulDay } from './dates';
import type { NotificationText, UserNotification } from './notification';
import { formatKrw } from './price';
import { formatPeriod } from './settlementPeriods';

function formatStart(startsAt: Date): string {
  return `${formatSeoulDateTime(startsAt, 'en')} KST`;
}

export function getEnglishText(notification: UserNotification): NotificationText {
  switch (notification.kind) {
    case 'order-paid':
      return {
        title: `New order · ${formatKrw(notification.amountKrw)}`,
        body: `${notification.buyerName} bought ${notification.productTitle}`,
      };
    case 'refund-requested':
      return {
        title: 'Refund requested',
        body: `${notification.buyerName} asked for a refund of ${notification.productTitle}`,
      };
    case 'order-refunded':
      return {
        title: `Order refunded · ${formatKrw(notification.amountKrw)}`,
        body: `${notification.buyerName} was refunded for ${notification.productTitle}`,
      };
    case 'order-upcoming':
      return {
        title: `Upcoming booking with ${notification.buyerName}`,
        body: `${notification.productTitle} starts on ${formatStart(notification.startsAt)}`,
      };
    case 'product-approved':
      return { title: 'Product approved', body: `${notification.productTitle} passed review` };
    case 'product-rejected':
      return {
        title: 'Product rejected',
        body: `${notification.productTitle}: ${notification.reason}`,
      };
    case 'product-taken-down':
      return {
        title: 'Product taken down',
        body: `${notification.productTitle}: ${notification.reason}`,
      };
    case 'page-taken-down':
      return { title: 'Your page was taken down', body: notification.reason };
    case 'commission-delivered':
      return {
        title: 'Your commission is ready',
        body: `${notification.productTitle} was delivered to your Library`,
      };
    case 'booking-moved':
      return {
        title: 'Your booking was moved',
        body: `${notification.productTitle} now starts on ${formatStart(notification.startsAt)}`,
      };
    case 'booking-upcoming':
      return {
        title: 'Your booking is coming up',
        body: `${notification.productTitle} starts on ${formatStart(notification.startsAt)}`,
      };
    case 'post-published':
      return { title: `New post in ${notification.productTitle}`, body: notification.postTitle };
    case 'purchase-refunded':
      return {
        title: `Refund issued · ${formatKrw(notification.amountKrw)}`,
        body: `${notification.productTitle} was refunded to your payment method`,
      };
    case 'renewal-failed':
      return {
        title: `Payment declined · ${formatKrw(notification.amountKrw)}`,
        body: `Check your payment method. Unless a retry succeeds, ${notification.productTitle} ends on ${formatSeoulDay(notification.activeUntil, 'en')}`,
      };
    case 'renewal-stopped':
      return {
        title: 'Membership is ending',
        body: `The creator has stopped ${notification.productTitle}. It is paid until ${formatSeoulDay(notification.activeUntil, 'en')}, and you won’t be charged again`,
      };
    case 'membership-ended':
      return {
        title: 'Membership ended',
        body: `${notification.productTitle} couldn’t be renewed`,
      };
    case 'settlement-closed':
      return {
        title: `Settlement ready · ${formatKrw(notification.netKrw)}`,
        body: `Your settlement for ${formatPeriod(notification.period, 'en')} is final`,
      };
    case 'payout-recorded':
      return {
        title: `Payout on its way · ${formatKrw(notification.amountKrw)}`,
        body: 'Madang is sending it to your payout account',
      };
    case 'inquiry-message':
      return { title: notification.senderName, body: notification.preview || 'Sent a photo' };
    case 'unknown':
      return { title: 'New notification', body: 'Update Madang to see it' };
  }
}
