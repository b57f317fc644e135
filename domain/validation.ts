import * as z from 'zod';

/** The message of a validation issue is one of these codes, which each client translates. */
const validationCodeSchema = z.enum([
  'invalid',
  'email-invalid',
  'password-required',
  'password-too-short',
  'password-too-long',
  'display-name-required',
  'display-name-too-long',
  'terms-required',
  'handle-too-short',
  'handle-too-long',
  'handle-characters',
  'handle-dots',
  'handle-underscores',
  'handle-reserved',
  'title-required',
  'title-too-long',
  'bio-too-long',
  'link-required',
  'link-invalid',
  'link-scheme',
  'link-spaces',
  'link-too-long',
  'price-required',
  'price-not-a-number',
  'price-not-whole',
  'price-out-of-range',
  'description-too-large',
  'file-required',
  'file-name-invalid',
  'too-many-files',
  'reason-required',
  'reason-too-long',
  'required',
  'text-too-long',
  'social-link-invalid',
  'social-link-too-long',
  'lesson-required',
  'lesson-title-required',
  'sample-only',
  'too-many-previews',
  'too-many-attachments',
  'question-required',
  'question-too-long',
  'too-many-questions',
  'meeting-details-required',
  'slot-length',
  'slot-capacity',
  'phone-invalid',
  'account-number-invalid',
  'registration-number-invalid',
  'post-empty',
  'category-required',
  'details-required',
  'address-required',
  'refund-reason-required',
  'note-too-long',
  'discount-code-characters',
  'discount-code-length',
  'discount-percent',
  'discount-amount',
  'discount-use-limit',
]);
export type ValidationCode = z.infer<typeof validationCodeSchema>;

/** Returns the parameters that make a zod check fail with `code` and skip the checks after it. */
export function failWith(code: ValidationCode) {
  return { error: code, abort: true };
}

/** Returns the code of the first issue, or `undefined` if `issues` is empty. */
export function getValidationCode(
  issues: readonly ({ message: string } | undefined)[] = [],
): ValidationCode | undefined {
  const issue = issues.find((candidate) => candidate !== undefined);
  return issue && validationCodeSchema.catch('invalid').parse(issue.message);
}

/** Trimmed NFC text of at most `maxLength` UTF-16 code units. */
export function createTextSchema(maxLength: number, tooLongCode: ValidationCode) {
  return z
    .string()
    .normalize('NFC')
    .trim()
    .refine((text) => text.length <= maxLength, failWith(tooLongCode));
}
