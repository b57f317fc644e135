import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { type PlanProductId, planProductIdSchema } from '@/domain/billing';
import { calculateSwitchSavingsKrw, getPlanAdvice } from '@/domain/planComparison';
import { canManagePlan, type PlanStatus } from '@/domain/planStatus';
import { useBillingRequest } from '@/hooks/billing/useBillingRequest';
import { useRecentSales } from '@/hooks/billing/useRecentSales';
import { useStoreProducts } from '@/hooks/billing/useStoreProducts';

import { CurrentPlanCard } from './CurrentPlanCard';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { OptionCard } from './OptionCard';
import { PlanFooter } from './PlanFooter';
import { PlanOptionDetails } from './PlanOptionDetails';
import { PlanOptionsSkeleton } from './PlanSkeleton';
import { PlanTerms } from './PlanTerms';
import { StoreProductsContent } from './StoreProductsContent';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';

export function PlanPicker({ status }: { status: PlanStatus }) {
  const { translate } = useTranslation();
  const { store } = useServices().billingService;
  const billing = useBillingRequest();
  const optionsQuery = useStoreProducts(planProductIdSchema.options);
  const { salesKrw, hasFailed: hasSalesFailed, retry: retrySales } = useRecentSales();
  const [chosenId, setChosenId] = useState<PlanProductId>();

  const options = optionsQuery.products ?? [];
  const advice = salesKrw === undefined ? null : getPlanAdvice(options, salesKrw, status.productId);
  const currentOption = options.find(({ productId }) => productId === status.productId);
  const purchasedId = billing.request?.kind === 'purchase' ? billing.request.productId : undefined;
  const selectedId = purchasedId ?? chosenId ?? status.productId ?? advice?.productId;
  const selectedOption = options.find(({ productId }) => productId === selectedId) ?? options[0];

  function selectOption(productId: PlanProductId) {
    setChosenId(productId);
    billing.clearResult();
  }

  return (
    <ScrollContent
      footer={<PlanFooter option={selectedOption} status={status} billing={billing} />}
    >
      <CurrentPlanCard status={status} advice={advice} />
      {status.hasPaymentIssue && (
        <Notice tone="danger" message={translate('plan.paymentIssueNotice')} />
      )}
      {canManagePlan(status, store) && <ManageSubscriptionRow billing={billing} />}
      {hasSalesFailed && (
        <Notice tone="neutral" message={translate('plan.salesFailed')}>
          <Button
            isCompact
            variant="on-tint"
            label={translate('common.retry')}
            onPress={retrySales}
          />
        </Notice>
      )}
      <StoreProductsContent query={optionsQuery} skeleton={<PlanOptionsSkeleton />}>
        {(products) => (
          <View role="radiogroup" aria-label={translate('plan.options')} className="gap-3">
            {products.map((option) => (
              <OptionCard
                key={option.productId}
                isSelected={option.productId === selectedOption?.productId}
                isDisabled={billing.runningKind !== null}
                onSelect={() => selectOption(option.productId)}
              >
                <PlanOptionDetails
                  option={option}
                  status={status}
                  savingsKrw={calculateSwitchSavingsKrw(option, currentOption, salesKrw ?? 0)}
                />
              </OptionCard>
            ))}
          </View>
        )}
      </StoreProductsContent>
      <PlanTerms comparedSalesKrw={advice?.salesKrw} />
    </ScrollContent>
  );
}
