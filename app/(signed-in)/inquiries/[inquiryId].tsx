import { useLocalSearchParams } from 'expo-router';

import { ThreadScreen } from '@/components/inquiries/thread/ThreadScreen';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { getInquiryRole, inquiryHeadingSchema, inquiryIdSchema } from '@/domain/inquiry';

export default function InquiryScreen() {
  const { translate } = useTranslation();
  const { userId } = useSession();
  const params = useLocalSearchParams<{ inquiryId: string }>();
  const inquiryId = inquiryIdSchema.safeParse(params.inquiryId).data;
  const role = inquiryId && getInquiryRole(inquiryId, userId);
  const title = translate('inquiries.threadTitle');

  if (!inquiryId || !role) {
    return (
      <Screen>
        <ScreenHeader title={title} />
        <NotFoundState />
      </Screen>
    );
  }
  const heading = inquiryHeadingSchema
    .catch({ counterpartName: title, productTitle: '' })
    .parse(params);
  return (
    <ThreadScreen key={inquiryId} inquiryId={inquiryId} userRole={role} initialHeading={heading} />
  );
}
