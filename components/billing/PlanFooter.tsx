import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { PlanProductId } from '@/domain/billing';
import { isBilledByOtherStore, type PlanStatus } from '@/domain/planStatus';
import type { BillingRequestState } from '@/hooks/billing/useBillingRequest';
import type { StoreProduct } from '@/services/BillingService';

import { BillingNotice } from './BillingNotice';
import { PlanPurchaseButton } from './PlanPurchaseButton';
import { RestoreButton } from './RestoreButton';
import { Notice } from '../ui/Notice';

interface PlanFooterProps {
  /** `undefined` without the store's prices. */
  option: StoreProduct<PlanProductId> | undefined;
  status: PlanStatus;
  billing: BillingRequestState;
}

export function PlanFooter({ option, status, billing }: PlanFooterProps) {
  const { translate } = useTranslation();
  const { store } = useServices().billingService;

  if (isBilledByOtherStore(status, store)) {
    return <Notice tone="info" message={translate('errors.plan-in-other-store')} />;
  }
  return (
    <>
      <BillingNotice billing={billing} />
      {option && <PlanPurchaseButton option={option} status={status} billing={billing} />}
      <RestoreButton billing={billing} />
    </>
  );
}
