import * as z from 'zod';

import { timestampSchema } from './documents';
import { languageSchema } from './language';
import { limits } from './limits';
import { createTextSchema, failWith } from './validation';

export const APPLE_PROVIDER_ID = 'apple.com';

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(limits.maxEmailLength, failWith('email-invalid'))
  .pipe(z.email(failWith('email-invalid')));

export const displayNameSchema = createTextSchema(
  limits.maxDisplayNameLength,
  'display-name-too-long',
).min(1, failWith('display-name-required'));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, failWith('password-required')),
});

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: z
    .string()
    .min(limits.minPasswordLength, failWith('password-too-short'))
    .max(limits.maxPasswordLength, failWith('password-too-long')),
  hasAcceptedTerms: z.boolean().refine((hasAccepted) => hasAccepted, failWith('terms-required')),
});

export const appleSignInCheckSchema = z.object({ isEmailInUse: z.boolean() });

export const pushPlatformSchema = z.enum(['ios', 'android']);
export type PushPlatform = z.infer<typeof pushPlatformSchema>;

/** `users/{userId}`. `roles` is informational: staff access follows the `staff` custom claim. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  language: languageSchema,
  roles: z.array(z.enum(['buyer', 'creator', 'staff'])),
  pushToken: z.string().nullable(),
  pushPlatform: pushPlatformSchema.nullable(),
  createdAt: timestampSchema,
  /** Stops the account's writes and sales. It is cleared if a racing sale blocks the deletion. */
  deletedAt: timestampSchema.nullable(),
  /** When the deletion became final, and the personal fields were emptied. */
  erasedAt: timestampSchema.nullable().default(null),
});
export type User = z.infer<typeof userSchema>;
