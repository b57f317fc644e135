import { limits } from '@/domain/limits';
import { formatKrw } from '@/domain/price';

export const englishDeletionText = {
  link: 'Delete account',
  title: 'Delete your account',
  subtitle: 'This can’t be undone.',
  signInSubtitle: 'Sign in to the account that you want to delete.',
  blockedTitle: 'Finish these first',
  blockedBody: 'You can delete your account once nothing is open.',
  checkAgain: 'Check again',
  opensInApp: 'Opens in the Madang app',
  balanceTitle: (amountKrw: number) => `${formatKrw(amountKrw)} to be paid out`,
  balanceDetail: 'Wait for your payout. Hide your products to stop new sales.',
  renewalsTitle: 'Your members still renew',
  renewalsDetail: 'Each renewal adds to your balance, even for a hidden membership.',
  blockers: {
    seller: {
      commission: 'Deliver this commission, or decline it.',
      booking: 'Hold this booking, or cancel it.',
      payment: 'A buyer is paying. An unfinished payment ends in about 30 minutes.',
      refund: 'A refund to your buyer is in progress.',
    },
    buyer: {
      commission: 'Wait for this commission, or ask for a refund.',
      booking: 'Attend this booking, or ask for a refund.',
      payment: 'Your payment is in progress. An unfinished one ends in about 30 minutes.',
      refund: 'Your refund is in progress.',
    },
  },
  consequencesTitle: 'What happens',
  consequences: {
    profile: {
      title: 'Your profile is erased',
      body: 'You are signed out everywhere. You can sign up again with the same email.',
    },
    purchases: {
      title: 'You lose your purchases',
      body: 'They are not refunded. Memberships you joined stop renewing.',
    },
    page: {
      title: 'Your page is removed',
      body: `Nobody can take its address for ${limits.handleRedirectDays} days.`,
    },
    products: {
      title: 'Your products go off sale',
      body: 'Buyers keep what they bought, and members their paid month. Unsold products are deleted.',
    },
    records: {
      title: 'Order records are kept',
      body: 'We keep them for accounting. People you wrote to keep your messages.',
    },
  },
  subscriptionWarning:
    'Deleting your account does not cancel your plan. Cancel it in the App Store or Google Play, or you will keep being charged.',
  adCreditWarning: (amountKrw: number) =>
    `Your ${formatKrw(amountKrw)} of unused ad credit will be lost. It is not refunded.`,
  passwordHint: 'Enter it to confirm that it’s you.',
  appleHint: 'Your account is deleted as soon as Apple confirms that it’s you.',
  submit: 'Delete permanently',
  appleSubmit: 'Confirm with Apple and delete',
  cancel: 'Keep my account',
  failures: {
    'apple-cancelled': 'You cancelled at Apple. Your account has not been deleted.',
    'account-mismatch': 'Use the Apple Account that you joined with. Nothing has been deleted.',
    'deletion-blocked': 'A balance or an order was still open. Your account has not been deleted.',
    'rate-limited': 'Too many attempts. Wait a minute and try again.',
    'wrong-credentials': 'We couldn’t confirm that it’s you. Your account has not been deleted.',
    unreachable: 'Something went wrong. Try again in a moment.',
  },
  deletedTitle: 'Your account has been deleted',
  deletedBody: 'If you have a Madang plan in the App Store or Google Play, cancel it there.',
  home: 'Go to Madang',
};
