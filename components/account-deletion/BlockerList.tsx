import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { blockerIcons, type DeletionBlockers, getBlockerRoute } from '@/domain/accountDeletion';
import { formatKrw } from '@/domain/price';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';

interface BlockerCardProps {
  href: Href;
  icon: IconName;
  title: string;
  detail: string;
}

function BlockerCard({ href, ...rowProps }: BlockerCardProps) {
  return (
    <Card onPress={() => router.navigate(href)}>
      <IconRow tone="warning" {...rowProps}>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </IconRow>
    </Card>
  );
}

export function BlockerList({ pendingBalanceKrw, orderBlockers }: DeletionBlockers) {
  const { translate } = useTranslation();

  return (
    <>
      <View className="px-1">
        <AppText role="heading" variant="total">
          {translate('accountDeletion.blockedTitle')}
        </AppText>
        <AppText color="secondary">{translate('accountDeletion.blockedMessage')}</AppText>
      </View>
      {pendingBalanceKrw > 0 && (
        <BlockerCard
          href="/settlements"
          icon="wallet-outline"
          title={translate('accountDeletion.balanceTitle', {
            amount: formatKrw(pendingBalanceKrw),
          })}
          detail={translate('accountDeletion.balanceDetail')}
        />
      )}
      {orderBlockers.map((blocker) => (
        <BlockerCard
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
