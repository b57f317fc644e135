import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatCommissionRate, getCommissionRate } from '@/domain/commission';
import { formatKrw } from '@/domain/price';

import { PolicyLinks } from '../auth/PolicyLinks';
import { AppText } from '../ui/AppText';

/** `comparedSalesKrw` is given while the options show their savings. */
export function PlanTerms({ comparedSalesKrw }: { comparedSalesKrw: number | undefined }) {
  const { translate } = useTranslation();
  const rate = formatCommissionRate(getCommissionRate('free'));

  return (
    <View className="gap-2 px-1">
      {comparedSalesKrw !== undefined && comparedSalesKrw > 0 && (
        <AppText variant="caption" color="secondary">
          {translate('plan.comparisonBasis', { sales: formatKrw(comparedSalesKrw) })}
        </AppText>
      )}
      <AppText variant="caption" color="secondary">
        {translate('plan.renewalTerms', { rate })}
      </AppText>
      <PolicyLinks />
    </View>
  );
}
