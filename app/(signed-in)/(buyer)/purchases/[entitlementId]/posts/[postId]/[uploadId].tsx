import { useLocalSearchParams } from 'expo-router';

import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { FileQueryScreen } from '@/components/viewer/FileQueryScreen';
import { useTranslation } from '@/contexts/language';
import { findFileByUploadId } from '@/domain/library';
import { type Entitlement, isEntitlementActive } from '@/domain/order';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';
import { usePurchase } from '@/hooks/library/usePurchase';
import { usePostBody } from '@/hooks/posts/usePosts';

function MemberAttachment({ entitlement }: { entitlement: Entitlement }) {
  const { postId, uploadId } = useLocalSearchParams<{ postId: string; uploadId: string }>();
  const bodyQuery = usePostBody(entitlement.productId, postId);
  const title = entitlement.productTitle;

  return (
    <FileQueryScreen
      query={bodyQuery}
      file={findFileByUploadId(bodyQuery.data?.attachments, uploadId)}
      entitlement={entitlement}
      subtitle={title}
      fallbackTitle={title}
    />
  );
}

export default function AttachmentScreen() {
  const { translate } = useTranslation();
  const purchaseQuery = usePurchase(
    useLocalSearchParams<{ entitlementId: string }>().entitlementId,
  );
  const entitlement = purchaseQuery.data?.entitlement;
  const now = useCurrentTime(entitlement?.activeUntil);

  if (entitlement && isEntitlementActive(entitlement, now)) {
    return <MemberAttachment entitlement={entitlement} />;
  }
  return (
    <Screen>
      <ScreenHeader title={entitlement?.productTitle ?? translate('library.title')} />
      <QueryContent query={purchaseQuery}>
        {() => (
          <MessageState
            icon="lock-closed"
            title={translate('purchase.locked')}
            message={translate('purchase.lockedMessage')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
