import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { calculateCommission } from '@/domain/commission';
import { limits } from '@/domain/limits';
import { formatKrw, priceInputSchema } from '@/domain/price';
import { usePlanTier } from '@/hooks/account/usePlanTier';

import { CommissionBreakdown } from '../orders/CommissionBreakdown';
import { TextField } from '../ui/TextField';
import { useFormField } from '../ui/useAppForm';

export function PriceField({ missingMessage }: { missingMessage?: string }) {
  const { translate } = useTranslation();
  const { value, setValue, error } = useFormField<string>();
  const tier = usePlanTier();
  const priceKrw = priceInputSchema.safeParse(value).data;

  return (
    <View className="gap-3">
      <TextField
        label={translate('productForm.price')}
        hint={translate('productForm.priceHint', {
          minimum: formatKrw(limits.minPriceKrw),
          maximum: formatKrw(limits.maxPriceKrw),
        })}
        prefix="₩"
        inputMode="numeric"
        value={value}
        error={error ?? missingMessage}
        onChangeText={setValue}
      />
      {priceKrw !== undefined && tier && (
        <CommissionBreakdown
          split={calculateCommission(priceKrw, tier)}
          amountLabel={translate('productForm.price')}
          netLabel={translate('productForm.youReceive')}
        />
      )}
    </View>
  );
}
