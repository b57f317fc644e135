import { SellerDetailsForm } from '@/components/seller/SellerDetailsForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { usePrivateSellerDetails } from '@/hooks/account/useSellerDetails';

export default function SellerDetailsScreen() {
  const { translate } = useTranslation();
  const detailsQuery = usePrivateSellerDetails(useSession().userId);
  // `QueryContent` treats `null` as not found, but here it is the empty form.
  const data = detailsQuery.data === undefined ? undefined : { details: detailsQuery.data };

  return (
    <Screen>
      <ScreenHeader
        title={translate('sellerDetails.title')}
        offlineMessage={translate('sellerDetails.offline')}
      />
      <QueryContent query={{ ...detailsQuery, data }} skeleton={<FormSkeleton fieldCount={5} />}>
        {({ details }) => <SellerDetailsForm details={details} />}
      </QueryContent>
    </Screen>
  );
}
