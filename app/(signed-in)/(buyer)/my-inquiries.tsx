import { InquiryListScreen } from '@/components/inquiries/InquiryListScreen';

export default function BuyerInquiriesScreen() {
  return <InquiryListScreen userRole="buyer" />;
}
