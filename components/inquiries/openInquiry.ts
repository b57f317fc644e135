import { router } from 'expo-router';

import type { InquiryHeading } from '@/domain/inquiry';

/** `heading` names a thread that does not exist yet, or is not cached. */
export function openInquiry(inquiryId: string, heading: InquiryHeading): void {
  router.push({ pathname: '/inquiries/[inquiryId]', params: { inquiryId, ...heading } });
}
