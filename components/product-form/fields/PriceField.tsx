import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { limits } from '@/domain/limits';
import { formatKrw } from '@/domain/price';

import { useBlurValidation } from './useBlurValidation';
import { TextField } from '../../ui/TextField';
import { useFormField } from '../../ui/useAppForm';
import { EarningsCard } from '../EarningsCard';
import { useProductFormContext } from '../productFormContext';

export function PriceField() {
  const { translate } = useTranslation();
  const { value, setValue } = useFormField<string>();
  const isMonthly = useProductFormContext().values.type === 'membership';
  const validationProps = useBlurValidation('price');

  return (
    <View className="gap-3">
      <TextField
        {...validationProps}
        label={translate(isMonthly ? 'productForm.monthlyPrice' : 'productForm.price')}
        hint={translate('productForm.priceHint', {
          minimum: formatKrw(limits.minPriceKrw),
          maximum: formatKrw(limits.maxPriceKrw),
        })}
        prefix="₩"
        inputMode="numeric"
        value={value}
        onChangeText={setValue}
      />
      <EarningsCard />
    </View>
  );
}
