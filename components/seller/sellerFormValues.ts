import * as z from 'zod';

import { type SellerDetails, sellerDetailsSchema } from '@/domain/seller';
import { formatPhoneNumber, formatRegistrationNumber } from '@/domain/sellerFormats';

export type SellerKind = SellerDetails['identity']['kind'];

/** Returns the fields of both kinds, so that switching the kind loses nothing typed. */
export function getSellerFormValues(details: SellerDetails | null) {
  const identity = {
    kind: 'individual' as SellerKind,
    legalName: '',
    businessName: '',
    representativeName: '',
    registrationNumber: '',
    mailOrderNumber: '',
    address: '',
    phoneNumber: '',
    email: '',
    ...details?.identity,
  };

  return {
    identity: {
      ...identity,
      phoneNumber: formatPhoneNumber(identity.phoneNumber),
      registrationNumber: formatRegistrationNumber(identity.registrationNumber),
    },
    payoutAccount: details?.payoutAccount ?? { bankName: '', accountNumber: '', holderName: '' },
  };
}

/** Validates the fields of the chosen kind, and drops the others. */
export const sellerFormSchema = z
  .custom<ReturnType<typeof getSellerFormValues>>()
  .transform((values): SellerDetails => values)
  .pipe(sellerDetailsSchema);
