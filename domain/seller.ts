import * as z from 'zod';

import { emailSchema } from './account';
import { limits } from './limits';
import { createTextSchema, failWith, type ValidationCode } from './validation';

const requiredTextSchema = createTextSchema(limits.maxTitleLength, 'title-too-long').min(
  1,
  failWith('required'),
);

/** Accepts digits as typed or pasted, with spaces, dots, parentheses and dashes between them. */
function createDigitsSchema(pattern: RegExp, code: ValidationCode) {
  return z
    .string()
    .normalize('NFKC')
    .overwrite((text) => text.replace(/[\s.()\p{Pd}]/gu, ''))
    .min(1, failWith('required'))
    .regex(pattern, failWith(code));
}

const phoneNumberSchema = createDigitsSchema(/^\+?\d{8,15}$/, 'phone-invalid');

const payoutAccountDraftSchema = z.object({
  bankName: requiredTextSchema,
  accountNumber: createDigitsSchema(/^\d{8,16}$/, 'account-number-invalid'),
  holderName: requiredTextSchema,
});

/** An individual's details stay private. The "Seller details" page shows those of a business. */
const sellerIdentitySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('individual'),
    legalName: requiredTextSchema,
    phoneNumber: phoneNumberSchema,
  }),
  z.object({
    kind: z.literal('business'),
    businessName: requiredTextSchema,
    representativeName: requiredTextSchema,
    registrationNumber: createDigitsSchema(/^\d{10}$/, 'registration-number-invalid'),
    mailOrderNumber: requiredTextSchema,
    address: createTextSchema(limits.maxBioLength, 'bio-too-long').min(1, failWith('required')),
    phoneNumber: phoneNumberSchema,
    email: emailSchema,
  }),
]);

/** `sellerDetails/{userId}`, and the input of `saveSellerDetails`. */
export const sellerDetailsSchema = z.object({
  identity: sellerIdentitySchema,
  payoutAccount: payoutAccountDraftSchema,
});
export type SellerDetails = z.infer<typeof sellerDetailsSchema>;
