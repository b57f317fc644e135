import { InquiryListScreen } from '@/components/inquiries/InquiryListScreen';

export default function SellerInquiriesScreen() {
  return <InquiryListScreen userRole="seller" />;
}
