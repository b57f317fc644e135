import { ActionError } from '@/domain/errors';
import { getInquiryRole, type InquiryRole } from '@/domain/inquiry';

/** Throws `forbidden` unless `userId` is one of the two parties. */
export function getPartyRole(inquiryId: string, userId: string): InquiryRole {
  const role = getInquiryRole(inquiryId, userId);
  if (!role) throw new ActionError('forbidden', `User ${userId} is not a party to ${inquiryId}.`);
  return role;
}
