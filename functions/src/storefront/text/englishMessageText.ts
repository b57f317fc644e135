import { limits } from '@/domain/limits';

function formatLengthError(maxLength: number, length: number): string {
  return `Use at most ${maxLength.toLocaleString('en')} characters. You wrote ${length.toLocaleString('en')}.`;
}

/** The forms with which a visitor writes to staff or to a creator. */
export const englishMessageText = {
  report: {
    link: 'Report',
    pageTitle: 'Report this page',
    productTitle: 'Report this product',
    subtitle: 'Madang staff read every report. The creator isn’t told who sent it.',
    category: 'What’s wrong?',
    categories: {
      fraud: 'Scam or fraud',
      copyright: 'Copyright infringement',
      harassment: 'Harassment or hate',
      explicit: 'Sexual or violent content',
      spam: 'Spam',
      other: 'Something else',
    },
    details: 'Details',
    detailsHint: 'What did you see, and where? For copyright, link to the original.',
    email: 'Your email (optional)',
    emailHint: 'Only so that staff can ask you about this report.',
    categoryRequired: 'Choose what’s wrong.',
    detailsRequired: 'Tell us what happened.',
    detailsTooLong: (length: number) => formatLengthError(limits.maxReasonLength, length),
    submit: 'Send report',
    sentTitle: 'Report sent',
    sentBody: 'Thank you. Staff will look at it, and take it down if it breaks the rules.',
  },
  question: {
    title: 'Ask the creator',
    linkDetail: 'The reply arrives in the Madang app',
    subtitle: (sellerName: string) => `${sellerName} replies in the Madang app.`,
    label: 'Your question',
    hint: 'The creator sees your display name, but not your email.',
    required: 'Write your question.',
    tooLong: (length: number) => formatLengthError(limits.maxMessageLength, length),
    submit: 'Send question',
    signIn: 'Sign in to send',
    signInSubtitle: 'Sign in to send your question and get the reply.',
    sentTitle: 'Question sent',
    sentBody:
      'The reply arrives in the Madang app, under My Inquiries. Sign in there with the same account.',
    openApp: 'Open the app',
    backToProduct: 'Back to the product',
  },
  sendFailures: {
    'rate-limited': 'Too many attempts. Wait a minute, then send again. What you wrote is kept.',
    'own-product': 'This is your own product, so there is nobody to ask.',
    'account-deleted': 'This account was deleted. Change account to send your question.',
    'inquiry-blocked': 'You can’t send messages to this creator.',
    'inquiry-closed': 'This creator can no longer receive messages.',
    unexpected: 'That didn’t go through. What you wrote is kept, so try again.',
  },
};

export type SendFailure = keyof typeof englishMessageText.sendFailures;
