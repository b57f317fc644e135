import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Entitlement } from '@/domain/order';

import { ContactCreatorButton } from './ContactCreatorButton';
import { openPurchaseDetails } from '../library/openPurchase';
import { IconButton } from '../ui/IconButton';

export function PurchaseHeaderActions({ entitlement }: { entitlement: Entitlement }) {
  const { translate } = useTranslation();

  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="receipt-outline"
        label={translate('purchase.details')}
        onPress={() => openPurchaseDetails(entitlement)}
      />
      <ContactCreatorButton entitlement={entitlement} />
    </View>
  );
}
