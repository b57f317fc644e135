import { limits } from '@/domain/limits';

import { englishNotices } from './englishNotices';
import { englishPolicies } from './englishPolicies';

export const englishText = {
  notices: englishNotices,
  policies: englishPolicies,
  productTypes: {
    lecture: 'Lecture',
    pdf: 'PDF',
    sheet_music: 'Sheet music',
    ebook: 'E-book',
    membership: 'Membership',
    booking: 'Booking',
    commission: 'Commission',
  },
  actions: {
    openLibrary: 'Open my Library in the app',
    appStore: 'Get Madang on the App Store',
    playStore: 'Get Madang on Google Play',
    tryAgain: 'Try again',
    checkAgain: 'Check again',
    reviewPrice: 'See the new price',
    backToPage: 'Back to the page',
    goHome: 'Go to Madang',
  },
  footer: {
    seller: (sellerName: string) => `${sellerName} is the seller of these products.`,
    intermediary: 'Madang acts only as an intermediary.',
    terms: 'Terms',
    privacy: 'Privacy',
  },
  home: {
    title: 'One link for all\nyou make and sell',
    subtitle: 'Put your profile, links and products on one page, and sell in won.',
    features: {
      link: { title: 'Your own page', body: 'Claim a handle and build your page in the app.' },
      bag: { title: 'Sell from your profile', body: 'We review each product before it is public.' },
      phone: { title: 'One Library', body: 'Everything you buy is waiting in the Madang app.' },
    },
  },
  page: {
    description: (title: string) => `Links and products from ${title}.`,
    empty: 'Nothing here yet. Come back soon.',
  },
  product: {
    fileCount: (count: number) => (count === 1 ? '1 file' : `${count} files`),
    included: 'What you get',
    delivery: 'Yours to read in the Madang app as soon as you pay.',
    buy: 'Buy now',
  },
  account: {
    'sign-in': { title: 'Sign in', submit: 'Sign in', alternative: 'Create an account' },
    'sign-up': {
      title: 'Create an account',
      submit: 'Create account',
      alternative: 'I already have an account',
    },
    subtitle: 'Your Madang account keeps what you buy.',
    displayName: 'Display name',
    email: 'Email',
    password: 'Password',
    passwordHint: `At least ${limits.minPasswordLength} characters.`,
    passwordReset: 'Forgot your password? Reset it in the Madang app.',
    consent: {
      prefix: 'I agree to the ',
      terms: 'Terms',
      separator: ' and the ',
      privacy: 'Privacy policy',
      suffix: '.',
    },
  },
  formErrors: {
    invalid: 'Check this field and try again.',
    'email-invalid': 'Enter an email address like name@example.com.',
    'password-required': 'Enter your password.',
    'password-too-short': `Use at least ${limits.minPasswordLength} characters.`,
    'password-too-long': `Use at most ${limits.maxPasswordLength} characters.`,
    'display-name-required': 'Enter the name that creators will see.',
    'display-name-too-long': `Use at most ${limits.maxDisplayNameLength} characters.`,
    'terms-required': 'Agree to the terms to continue.',
    'wrong-credentials': 'Wrong email or password.',
    'email-in-use': 'This email already has an account. Sign in instead.',
    'account-disabled': 'This account has been suspended.',
    'rate-limited': 'Too many attempts. Wait a minute and try again.',
    unreachable: 'We can’t sign you in right now. Try again in a moment.',
  },
  checkout: {
    title: 'Checkout',
    total: 'Total',
    account: 'Account',
    change: 'Change',
    changeAccount: 'Change account',
    termsTitle: 'Before you pay',
    delivery: 'Your purchase goes to this account’s Library in the Madang app.',
    refundTerms: 'You can ask for a full refund within seven days if you haven’t opened it.',
    intermediary: (sellerName: string) =>
      `You are buying from ${sellerName}. Madang is an intermediary, not the seller.`,
    pay: (price: string) => `Pay ${price}`,
  },
  receipt: {
    title: 'Payment complete',
    body: 'To open it, sign in to the Madang app with this account and go to Library.',
    seller: 'Seller',
    paidAt: 'Paid',
    orderNumber: 'Order number',
  },
};
