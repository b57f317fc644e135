import { limits } from '@/domain/limits';

import { englishDeletionText } from './englishDeletionText';

export const englishAccountText = {
  deletion: englishDeletionText,
  account: {
    'sign-in': { title: 'Sign in', submit: 'Sign in', alternative: 'Create an account' },
    'sign-up': {
      title: 'Create an account',
      submit: 'Create account',
      alternative: 'I already have an account',
    },
    subtitle: 'Your purchases are saved to your Madang account.',
    receiptSubtitle: 'To see your order, sign in with the account that you paid with.',
    displayName: 'Display name',
    email: 'Email',
    password: 'Password',
    passwordHint: `At least ${limits.minPasswordLength} characters.`,
    forgotPassword: 'Forgot password?',
    apple: 'Continue with Apple',
    emailAlternative: 'or use your email',
    policyLinks: { terms: 'Terms', separator: ' and the ', privacy: 'Privacy policy' },
    consent: { prefix: 'I agree to the ', suffix: '.' },
    appleConsent: { prefix: 'By continuing with Apple, you agree to the ', suffix: '.' },
  },
  passwordReset: {
    title: 'Reset your password',
    subtitle: 'We’ll email you a link to choose a new one.',
    submit: 'Send link',
    backToSignIn: 'Back to sign-in',
    sentTitle: 'Check your email',
    sentBody: (email: string) =>
      `If ${email} has an account, a link is on its way. Choose a new password, then come back here to sign in.`,
    helpTitle: 'No email after a few minutes?',
    helpBody:
      'Look in your spam folder and check the address. If you joined with Apple, you need no password: continue with Apple instead.',
    retry: 'Request another link',
  },
  signInNotices: {
    'password-reset': {
      title: 'Use your new password',
      body: 'It works here and in the Madang app.',
    },
    'apple-cancelled': {
      title: 'Apple sign-in was cancelled',
      body: 'Try again, or use your email.',
    },
    'apple-expired': {
      title: 'That Apple sign-in has expired',
      body: 'Try again, and finish in this browser with cookies allowed.',
    },
    'apple-refused': {
      title: 'We couldn’t confirm your Apple Account',
      body: 'Try again, or use your email.',
    },
    'email-in-use': {
      title: 'You already have an account',
      body: 'It uses the email of your Apple Account. Sign in below with its password, or reset the password.',
    },
    'account-disabled': {
      title: 'This account has been suspended',
      body: 'To ask why, use Contact at the bottom of this page.',
    },
    'rate-limited': { title: 'Too many attempts', body: 'Wait a minute and try again.' },
    unreachable: { title: 'We can’t sign you in right now', body: 'Try again in a moment.' },
  },
  formErrors: {
    invalid: 'Check this field and try again.',
    'email-invalid': 'Enter an email address like name@example.com.',
    'password-required': 'Enter your password.',
    'password-wrong': 'Wrong password.',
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
    'reset-unreachable': 'We can’t send the email right now. Try again in a moment.',
  },
};
