import { ActivityIndicator } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import type { BillingRequestState } from '@/hooks/billing/useBillingRequest';

import { AppText } from '../ui/AppText';
import { ScalePressable } from '../ui/ScalePressable';

export function RestoreButton({ billing }: { billing: BillingRequestState }) {
  const { colors } = useAppearance();
  const { translate } = useTranslation();
  const isRestoring = billing.runningKind === 'restore';

  return (
    <ScalePressable
      aria-busy={isRestoring}
      disabled={!billing.canStart}
      onPress={() => billing.startRequest({ kind: 'restore' })}
      className="-my-2 min-h-11 flex-row items-center justify-center gap-2"
    >
      {isRestoring && <ActivityIndicator color={colors.accent} aria-hidden />}
      <AppText variant="strong" color={billing.canStart || isRestoring ? 'accent' : 'secondary'}>
        {translate('plan.restore')}
      </AppText>
    </ScalePressable>
  );
}
