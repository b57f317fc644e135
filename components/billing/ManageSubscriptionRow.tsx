import { ActivityIndicator } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import type { BillingRequestState } from '@/hooks/billing/useBillingRequest';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { ScalePressable } from '../ui/ScalePressable';

export function ManageSubscriptionRow({ billing }: { billing: BillingRequestState }) {
  const { colors } = useAppearance();
  const { translate } = useTranslation();
  const isManaging = billing.runningKind === 'manage';

  return (
    <ScalePressable
      aria-busy={isManaging}
      disabled={!billing.canStart}
      onPress={() => billing.startRequest({ kind: 'manage' })}
    >
      <Card isDense>
        <IconRow
          icon="card-outline"
          tone={billing.canStart ? 'info' : 'neutral'}
          title={translate('plan.manage')}
          detail={translate('plan.manageDetail')}
        >
          {isManaging ? (
            <ActivityIndicator color={colors.accent} aria-hidden />
          ) : (
            <Icon name="open-outline" size={18} color="secondary" />
          )}
        </IconRow>
      </Card>
    </ScalePressable>
  );
}
