import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { MyInquiriesButton } from '@/components/inquiries/MyInquiriesButton';
import { LibrarySearchField } from '@/components/library/LibrarySearchField';
import { PurchaseList } from '@/components/library/PurchaseList';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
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
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query);
  const count = entitlementsQuery.data?.length ?? 0;
  const isSearching = query !== null;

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
        subtitle={count > 0 ? translate('library.purchaseCount', { count }) : undefined}
        actions={
          <>
            <MyInquiriesButton />
            <NotificationsButton />
            <SettingsButton />
          </>
        }
        offlineMessage={translate('library.offlineMessage')}
      >
        {isSearching && count > 0 && (
          <LibrarySearchField value={query} onChange={setQuery} onClose={() => setQuery(null)} />
        )}
      </ScreenHeader>
      <QueryContent query={entitlementsQuery}>
        {(entitlements) =>
          entitlements.length === 0 ? (
            emptyState
          ) : (
            <PurchaseList
              entitlements={entitlements}
              query={deferredQuery}
              onStartSearch={() => setQuery('')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
