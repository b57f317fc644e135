import { limits } from '@/domain/limits';

export const englishAccountText = {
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
};
