import * as z from 'zod';

/** The `notice` parameter of the sign-in page, which says why the visitor is back on it. */
export const signInNoticeSchema = z.enum([
  'password-reset',
  'apple-cancelled',
  'apple-expired',
  'apple-refused',
  'email-in-use',
  'account-disabled',
  'rate-limited',
  'unreachable',
]);
export type SignInNotice = z.infer<typeof signInNoticeSchema>;
