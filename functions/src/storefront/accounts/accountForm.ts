import { error as logError } from 'firebase-functions/logger';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import * as z from 'zod';

import { type ErrorCode, getErrorCode } from '@/domain/errors';
import type { ValidationCode } from '@/domain/validation';

import { getFieldErrors } from '../getFieldErrors';

/** The raw values of every account form. A missing field reads as empty. */
export const formValuesSchema = z.object({
  displayName: z.string().catch(''),
  email: z.string().catch(''),
  password: z.string().catch(''),
  hasAcceptedTerms: z.stringbool().catch(false),
});
export type FormValues = z.infer<typeof formValuesSchema>;

export type FormErrorCode = ValidationCode | ErrorCode | 'reset-unreachable' | 'password-wrong';
export type FormErrors = Partial<Record<keyof FormValues | 'form', FormErrorCode>>;

export interface FormFailure {
  status: ContentfulStatusCode;
  errors: FormErrors;
}

export function getValidationFailure(error: z.ZodError): FormFailure {
  return { status: 422, errors: getFieldErrors(error, formValuesSchema.keyof().options) };
}

/** `outageCode` selects the message for an error that the visitor did not cause. */
export function getSubmissionFailure(
  error: unknown,
  outageCode: FormErrorCode = 'unreachable',
): FormFailure {
  const code = getErrorCode(error);
  if (code === 'wrong-credentials') return { status: 422, errors: { password: code } };
  if (code === 'email-in-use') return { status: 422, errors: { email: code } };
  if (code === 'rate-limited') return { status: 429, errors: { form: code } };
  if (code === 'account-disabled') return { status: 403, errors: { form: code } };
  logError('Web authentication failed.', error);
  return { status: 503, errors: { form: outageCode } };
}
