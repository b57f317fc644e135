import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { SellerDetails } from '@/domain/seller';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { useAnnouncement } from '../ui/useAnnouncement';

export function PayoutAccountRow({ account }: { account: SellerDetails['payoutAccount'] }) {
  const { translate } = useTranslation();
  const copy = useMutation({ mutationFn: (text: string) => setStringAsync(text) });
  // A list recycles this component for other accounts.
  const isCopied = copy.data === true && copy.variables === account.accountNumber;
  useAnnouncement(isCopied ? translate('payouts.copied') : undefined);

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 rounded-input bg-control py-2.5 pl-3.5 pr-2.5">
      <View className="shrink">
        <AppText selectable variant="strong" style={{ fontVariant: ['tabular-nums'] }}>
          {account.accountNumber}
        </AppText>
        <AppText selectable variant="detail" color="secondary">
          {account.bankName} · {account.holderName}
        </AppText>
      </View>

      <Button
        isCompact
        variant="on-tint"
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        label={translate(isCopied ? 'payouts.copied' : 'payouts.copy')}
        onPress={() => copy.mutate(account.accountNumber)}
      />
    </View>
  );
}
