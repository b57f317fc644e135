import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { DuePayout, PendingTransfer } from '@/domain/settlementPayout';
import type { useDuePayouts } from '@/hooks/settlements/useDuePayouts';
import type { PayoutStep } from '@/hooks/settlements/usePayoutStep';

import { DuePayoutCard } from './DuePayoutCard';
import { PendingTransferCard } from './PendingTransferCard';
import { CardList } from '../ui/CardList';
import { SectionTitle } from '../ui/SectionTitle';

type PayoutItem = DuePayout | PendingTransfer;

interface PayoutListProps {
  query: ReturnType<typeof useDuePayouts>;
  onSelectStep: (step: PayoutStep) => void;
}

function getSection(item: PayoutItem | undefined) {
  return item && ('payoutId' in item ? 'transfers' : 'due');
}

/** The first item of each section carries its heading. */
export function PayoutList({ query, onSelectStep }: PayoutListProps) {
  const { translate } = useTranslation();

  function renderCard(payout: PayoutItem) {
    return 'payoutId' in payout ? (
      <PendingTransferCard
        transfer={payout}
        onComplete={() => onSelectStep({ kind: 'complete', payout })}
        onTakeOver={() => onSelectStep({ kind: 'takeOver', payout })}
      />
    ) : (
      <DuePayoutCard payout={payout} onRecord={() => onSelectStep({ kind: 'record', payout })} />
    );
  }

  function renderItem({ item, index }: { item: PayoutItem; index: number }) {
    const section = getSection(item);
    return (
      <View className="gap-3">
        {section && section !== getSection(query.data?.[index - 1]) && (
          <SectionTitle title={translate(`payouts.${section}Section`)} />
        )}
        {renderCard(item)}
      </View>
    );
  }

  return (
    <CardList
      data={query.data}
      keyExtractor={(item) => ('payoutId' in item ? item.payoutId : item.sellerId)}
      getItemType={getSection}
      renderItem={renderItem}
      refreshing={query.isRefreshing}
      onRefresh={query.retry}
      isLoadingMore={query.isLoadingMore}
      onEndReached={query.loadMore}
    />
  );
}
