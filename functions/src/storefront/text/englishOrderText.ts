import { limits } from '@/domain/limits';

export const englishOrderText = {
  delivery: {
    title: 'Your commission is ready',
    badge: 'Delivered',
    receiptBody: 'The creator has delivered your commission.',
    deliveredAt: (time: string) => `Delivered ${time} KST`,
  },
  movedFrom: (time: string) => `Moved from ${time}`,
  refund: {
    pendingTitle: 'Refund in progress',
    pendingBody: (amount: string) =>
      `We’re returning ${amount} to your payment method. There’s nothing you need to do.`,
    refundedTitle: 'Refunded',
    bookingTitle: 'Booking cancelled',
    commissionTitle: 'Commission cancelled',
    completedBody: (amount: string) =>
      `${amount} was returned to your payment method. Your bank may take a few days to show it.`,
    listTitle: 'Recent refunds',
    refunded: 'Refunded',
    requested: 'Refund requested',
  },
  refundRequest: {
    open: 'Ask for a refund',
    reopen: 'Ask for a refund again',
    label: 'Why would you like a refund?',
    hint: 'The creator and Madang will see this. Refunds are always for the full amount.',
    monthHint: (date: string) => `This request is for the payment of ${date}.`,
    submit: 'Send request',
    contact: 'Need other help? Contact Madang',
    reasonRequired: 'Tell the creator why you’d like a refund.',
    reasonTooLong: `Use ${limits.maxReasonLength.toLocaleString('en')} characters or fewer.`,
    requestedAt: (time: string) => `Your reason · ${time} KST`,
    titles: { open: 'Refund requested', closed: 'Request closed without a refund' },
    notes: {
      open: 'The creator and Madang have your request. Replies appear in My Inquiries in the app.',
      closed: 'You keep your purchase. Any replies are in My Inquiries in the app.',
    },
  },
};
