import { useTranslation } from '@/contexts/language';
import { PLAN_OPTIONS, type PlanProductId } from '@/domain/billing';
import { formatSeoulDate } from '@/domain/dates';
import { getPlanChange, type PlanStatus } from '@/domain/planStatus';
import type { BillingRequestState } from '@/hooks/billing/useBillingRequest';
import { formatPlanOption } from '@/i18n/formatPlan';
import type { StoreProduct } from '@/services/BillingService';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface PlanPurchaseButtonProps {
  option: StoreProduct<PlanProductId>;
  status: PlanStatus;
  billing: BillingRequestState;
}

/** Names what buying `option` does, and when that takes effect. */
export function PlanPurchaseButton({ option, status, billing }: PlanPurchaseButtonProps) {
  const { language, translate } = useTranslation();
  const { productId, displayPrice } = option;
  const change = getPlanChange(status, productId);
  const renewalDate = status.productId ? formatSeoulDate(status.periodEndsAt, language) : '';
  const isPurchasing = billing.runningKind === 'purchase';
  // The server's reply can arrive before the listener's update of `status`.
  const isPurchased =
    billing.outcome === 'granted' || change === 'current' || change === 'scheduled';
  const isAvailable = billing.canPurchase && !isPurchased;

  return (
    <>
      {(change === 'subscribe' || change === 'upgrade' || change === 'switch') && (
        <AppText variant="caption" color="secondary" className="text-center">
          {translate(`plan.${change}Hint`, { date: renewalDate })}
        </AppText>
      )}
      <Button
        label={translate(`plan.${change}`, {
          option: formatPlanOption(translate, productId),
          price: translate(`plan.${PLAN_OPTIONS[productId].period}Price`, { price: displayPrice }),
        })}
        isBusy={isPurchasing}
        isDisabled={!isAvailable && !isPurchasing}
        onPress={() => billing.startRequest({ kind: 'purchase', productId })}
      />
    </>
  );
}
