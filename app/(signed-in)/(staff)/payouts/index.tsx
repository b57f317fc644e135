import { useState } from 'react';

import { DuePayoutCard } from '@/components/payouts/DuePayoutCard';
import { RecordPayoutSheet } from '@/components/payouts/RecordPayoutSheet';
import { CardList } from '@/components/ui/CardList';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import type { DuePayout } from '@/domain/settlementPayout';
import { useDuePayouts } from '@/hooks/settlements/useDuePayouts';

export default function DuePayoutsScreen() {
  const { translate } = useTranslation();
  const payoutsQuery = useDuePayouts();
  const [selectedPayout, setSelectedPayout] = useState<DuePayout | null>(null);

  return (
    <Screen>
      <ScreenHeader
        title={translate('payouts.title')}
        subtitle={translate('payouts.subtitle')}
        offlineMessage={translate('payouts.offline')}
        actions={
          <IconButton
            icon="refresh"
            label={translate('payouts.refresh')}
            onPress={payoutsQuery.retry}
          />
        }
      />
      <QueryContent query={payoutsQuery}>
        {(payouts) =>
          payouts.length === 0 ? (
            <MessageState
              icon="checkmark-done-outline"
              title={translate('payouts.emptyTitle')}
              message={translate('payouts.emptyMessage')}
            />
          ) : (
            <CardList
              data={payouts}
              keyExtractor={({ sellerId }) => sellerId}
              refreshing={payoutsQuery.isRefreshing}
              onRefresh={payoutsQuery.retry}
              isLoadingMore={payoutsQuery.isLoadingMore}
              onEndReached={payoutsQuery.loadMore}
              renderItem={({ item }) => (
                <DuePayoutCard payout={item} onRecord={() => setSelectedPayout(item)} />
              )}
            />
          )
        }
      </QueryContent>
      {selectedPayout && (
        <RecordPayoutSheet payout={selectedPayout} onClose={() => setSelectedPayout(null)} />
      )}
    </Screen>
  );
}
