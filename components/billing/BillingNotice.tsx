import { useTranslation } from '@/contexts/language';
import { getErrorCode } from '@/domain/errors';
import type { BillingRequestState } from '@/hooks/billing/useBillingRequest';
import type { MessageKey } from '@/i18n/createTranslator';
import { formatGrantedPurchase } from '@/i18n/formatGrantedPurchase';
import type { BillingOutcome } from '@/services/billing/runBillingRequest';
import type { Tone } from '@/theme/tokens';

import { SlowRequestNotice } from './SlowRequestNotice';
import { Notice } from '../ui/Notice';

const OUTCOME_NOTICES: Partial<Record<BillingOutcome, { tone: Tone; key: MessageKey }>> = {
  cancelled: { tone: 'neutral', key: 'billing.cancelled' },
  pending: { tone: 'warning', key: 'billing.pending' },
  inactive: { tone: 'warning', key: 'billing.inactive' },
  restored: { tone: 'accent', key: 'billing.restored' },
  'nothing-to-restore': { tone: 'neutral', key: 'billing.nothingToRestore' },
};

/** The progress or the result of the screen's latest request, above its main button. */
export function BillingNotice({ billing }: { billing: BillingRequestState }) {
  const { translate, translateError } = useTranslation();
  const { request, outcome, error, runningKind, hasDelayedReceipts } = billing;

  if (runningKind) return runningKind === 'purchase' && <SlowRequestNotice />;
  if (hasDelayedReceipts) return <Notice tone="warning" message={translate('billing.delayed')} />;
  if (error) {
    const reason = translateError(error);
    // The store's page can have changed the plan, and the other sentence already has the ending.
    const isReasonComplete =
      request?.kind === 'manage' || getErrorCode(error) === 'receipt-invalid';
    const message = isReasonComplete ? reason : translate('billing.failed', { reason });
    return <Notice tone="danger" message={message} />;
  }
  if (outcome === 'granted' && request?.kind === 'purchase') {
    return <Notice tone="accent" message={formatGrantedPurchase(translate, request.productId)} />;
  }
  const notice = outcome && OUTCOME_NOTICES[outcome];
  return notice && <Notice tone={notice.tone} message={translate(notice.key)} />;
}
