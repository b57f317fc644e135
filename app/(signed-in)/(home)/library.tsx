import { router } from 'expo-router';

import { PurchaseList } from '@/components/library/PurchaseList';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { useEntitlements } from '@/hooks/library/useLibrary';

export default function LibraryScreen() {
  const { translate } = useTranslation();
  const entitlementsQuery = useEntitlements();
  const count = entitlementsQuery.data?.length;

  // The app stores forbid a link to web checkout, so the action does not lead to buying.
  const emptyState = (
    <MessageState
      icon="library-outline"
      title={translate('library.emptyTitle')}
      message={translate('library.emptyMessage')}
    >
      <Button
        icon="storefront-outline"
        label={translate('library.goToSell')}
        onPress={() => router.navigate('/sell')}
      />
    </MessageState>
  );

  return (
    <Screen>
      <ScreenHeader
        isTab
        title={translate('library.title')}
        subtitle={count ? translate('library.purchaseCount', { count }) : undefined}
        actions={<SettingsButton />}
        offlineMessage={translate('library.offlineMessage')}
      />
      <QueryContent query={entitlementsQuery}>
        {(entitlements) =>
          entitlements.length === 0 ? emptyState : <PurchaseList entitlements={entitlements} />
        }
      </QueryContent>
    </Screen>
  );
}
