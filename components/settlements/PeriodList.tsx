import { router } from 'expo-router';
import { View } from 'react-native';

import { includeCurrentPeriod, type SettlementOverview } from '@/domain/settlementOverview';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';

import { BalanceCard } from './BalanceCard';
import { PayoutAccountCard } from './PayoutAccountCard';
import { PeriodCard } from './PeriodCard';
import { CardList } from '../ui/CardList';

interface PeriodListProps {
  overview: SettlementOverview;
  isLoadingMore: boolean;
  onEndReached: () => void;
}

function openPeriod(period: string): void {
  router.push({ pathname: '/settlements/[period]', params: { period } });
}

export function PeriodList({ overview, isLoadingMore, onEndReached }: PeriodListProps) {
  const now = useCurrentTime();

  return (
    <CardList
      data={includeCurrentPeriod(overview.periods, now)}
      keyExtractor={({ period }) => period}
      isLoadingMore={isLoadingMore}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <BalanceCard pendingKrw={overview.pendingKrw} paidKrw={overview.paidKrw} />
          <PayoutAccountCard />
        </View>
      }
      renderItem={({ item }) => (
        <PeriodCard summary={item} onPress={() => openPeriod(item.period)} />
      )}
    />
  );
}
