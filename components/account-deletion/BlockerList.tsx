import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { blockerIcons, type DeletionPreview, getBlockerRoute } from '@/domain/accountDeletion';
import { formatKrw } from '@/domain/price';

import { RenewalsCard } from './RenewalsCard';
import { WarningCard } from './WarningCard';
import { AppText } from '../ui/AppText';

export function BlockerList({
  pendingBalanceKrw,
  hasRenewingMembers,
  orderBlockers,
}: DeletionPreview) {
  const { translate } = useTranslation();

  return (
    <>
      <View className="px-1">
        <AppText role="heading" variant="heading">
          {translate('accountDeletion.blockedTitle')}
        </AppText>
        <AppText variant="detail" color="secondary">
          {translate('accountDeletion.blockedMessage')}
        </AppText>
      </View>
      {pendingBalanceKrw > 0 && (
        <WarningCard
          href="/settlements"
          icon="wallet-outline"
          title={translate('accountDeletion.balanceTitle', {
            amount: formatKrw(pendingBalanceKrw),
          })}
          detail={translate('accountDeletion.balanceDetail')}
        />
      )}
      {pendingBalanceKrw > 0 && hasRenewingMembers && <RenewalsCard />}
      {orderBlockers.map((blocker) => (
        <WarningCard
          key={`${blocker.kind}-${blocker.orderId}`}
          href={getBlockerRoute(blocker)}
          icon={blockerIcons[blocker.kind]}
          title={blocker.productTitle}
          detail={translate(`accountDeletion.${blocker.role}-${blocker.kind}`)}
        />
      ))}
    </>
  );
}
