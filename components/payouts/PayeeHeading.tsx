import { View } from 'react-native';

import type { Payee } from '@/domain/settlementPayout';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';

export function PayeeHeading({ payee: { sellerName, handle } }: { payee: Payee }) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={sellerName} size={40} />
      <View className="flex-1">
        <AppText role="heading" variant="strong" numberOfLines={2}>
          {sellerName}
        </AppText>
        {handle !== null && (
          <AppText variant="detail" color="secondary" numberOfLines={1}>
            @{handle}
          </AppText>
        )}
      </View>
    </View>
  );
}
