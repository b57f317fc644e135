import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useAdCreditLedger } from '@/hooks/billing/useAdCredit';

import { AdCreditEntryRow } from './AdCreditEntryRow';
import { MessageCard } from './MessageCard';
import { CardList } from '../ui/CardList';
import { InlineQueryContent } from '../ui/InlineQueryContent';
import { SectionTitle } from '../ui/SectionTitle';

/** The paged ledger. `children` scroll above it. */
export function AdCreditHistory({ children }: PropsWithChildren) {
  const { translate } = useTranslation();
  const ledgerQuery = useAdCreditLedger();

  return (
    <CardList
      data={ledgerQuery.data?.items}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <AdCreditEntryRow entry={item} />}
      isLoadingMore={ledgerQuery.data?.hasMore && !ledgerQuery.error}
      onEndReached={ledgerQuery.loadMore}
      // Holding a row in position would scroll the balance away when a top-up arrives.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {children}
          <SectionTitle title={translate('adCredit.history')} />
        </View>
      }
      ListEmptyComponent={
        <InlineQueryContent query={ledgerQuery}>
          {() => (
            <MessageCard
              icon="receipt-outline"
              tone="accent"
              title={translate('adCredit.emptyTitle')}
              message={translate('adCredit.emptyMessage')}
            />
          )}
        </InlineQueryContent>
      }
    />
  );
}
