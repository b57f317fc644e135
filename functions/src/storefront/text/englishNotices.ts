import type { NoticeName } from '../notices/notices';

export const englishNotices: Record<NoticeName, { title: string; body: string }> = {
  'not-found': {
    title: 'Page not found',
    body: 'Check the address for typos. The page may also have been removed.',
  },
  'request-refused': {
    title: 'We couldn’t accept that form',
    body: 'Go back, reload the page and send it again.',
  },
  'other-account': {
    title: 'This order is in another account',
    body: 'Change to the account that you paid with. There’s no need to pay again.',
  },
  'purchase-not-found': {
    title: 'This purchase isn’t in this account',
    body: 'If you paid with another account, change to it. If the purchase was refunded, its receipt is in My purchases.',
  },
  'download-refused': {
    title: 'You can’t download this file',
    body: 'The creator may have replaced it, or it belongs to another account. Your purchases have the latest files.',
  },
  'server-error': {
    title: 'Something went wrong',
    body: 'The problem is on our side. Try again in a moment.',
  },
  'too-many-attempts': { title: 'Too many attempts', body: 'Wait a minute, then try again.' },
  'payment-unavailable': {
    title: 'Payment is unavailable',
    body: 'We can’t take payments right now, and you haven’t been charged.',
  },
  processing: {
    title: 'Waiting for your payment',
    body: 'We haven’t had a result yet. If it goes through, your purchase will appear in your Library. If not, you won’t be charged.',
  },
  'not-for-sale': {
    title: 'No longer for sale',
    body: 'This product isn’t available right now. If you bought it before, it’s still in your Library.',
  },
  'own-product': {
    title: 'This is your own product',
    body: 'Visitors can buy it here, but you can’t buy it yourself.',
  },
  'already-owned': {
    title: 'You already own this',
    body: 'It’s in your Library in the Madang app. You haven’t been charged again.',
  },
  'price-changed': {
    title: 'The price has changed',
    body: 'The creator changed it while you were checking out. You haven’t been charged.',
  },
  'discount-unavailable': {
    title: 'Your code no longer applies',
    body: 'It expired, was used up or was withdrawn while you were checking out. You haven’t been charged.',
  },
  'account-unavailable': {
    title: 'This account can’t make purchases',
    body: 'It has been deleted or isn’t set up yet. You haven’t been charged.',
  },
  'duplicate-payment': {
    title: 'You’re already paying for this',
    body: 'Another payment for this product came first, so we cancelled this one.',
  },
  'slot-required': {
    title: 'Choose a time first',
    body: 'Pick one of the open times, then continue to checkout.',
  },
  'slot-changed': {
    title: 'That time has changed',
    body: 'The creator moved or removed it. You haven’t been charged.',
  },
  'slot-closed': {
    title: 'Booking has closed for that time',
    body: 'It’s too close to the start, or already over. You haven’t been charged.',
  },
  'sold-out': {
    title: 'That time is sold out',
    body: 'Someone else took the last spot. You haven’t been charged.',
  },
  'brief-invalid': {
    title: 'Check your answers',
    body: 'Your request needs another look before you pay. You haven’t been charged.',
  },
  cancelled: {
    title: 'Payment cancelled',
    body: 'You haven’t been charged. You can pick up where you left off.',
  },
  declined: {
    title: 'Payment declined',
    body: 'You haven’t been charged. Try again, or use another payment method.',
  },
  expired: {
    title: 'This checkout has expired',
    body: 'It wasn’t completed in time, and you haven’t been charged.',
  },
};
