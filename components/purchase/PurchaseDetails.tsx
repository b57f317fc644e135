import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { Entitlement } from '@/domain/order';
import { canRequestRefund } from '@/domain/orderRules';
import { hasAssets } from '@/domain/product';

import { ContactCreatorButton } from './ContactCreatorButton';
import { PurchaseSummary } from './PurchaseSummary';
import { RefundRequestSheet } from './RefundRequestSheet';
import { ConnectionHint } from '../orders/ConnectionHint';
import { OrderReference } from '../orders/OrderReference';
import { RefundRequestCard } from '../orders/RefundRequestCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ScrollContent } from '../ui/ScrollContent';

function getTermsKey({ productType }: Entitlement) {
  if (productType === 'booking') return 'refunds.bookingTerms';
  if (productType === 'commission') return 'refunds.commissionTerms';
  return hasAssets(productType) ? 'refunds.contentTerms' : 'refunds.membershipTerms';
}

export function PurchaseDetails({ entitlement }: { entitlement: Entitlement }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const [isRequesting, setIsRequesting] = useState(false);
  const { refundRequest, sellerName, orderId } = entitlement;

  return (
    <>
      <ScrollContent>
        <PurchaseSummary entitlement={entitlement}>
          <ContactCreatorButton entitlement={entitlement} variant="button" />
        </PurchaseSummary>
        {refundRequest && (
          <RefundRequestCard request={refundRequest}>
            {refundRequest.status === 'open' && (
              <AppText variant="detail" color="secondary">
                {translate('refunds.awaitingReply', { seller: sellerName })}
              </AppText>
            )}
          </RefundRequestCard>
        )}
        <Card className="gap-3">
          <AppText role="heading" variant="strong">
            {translate('refunds.terms')}
          </AppText>
          <AppText color="secondary">{translate(getTermsKey(entitlement))}</AppText>
          {canRequestRefund(entitlement) && (
            <>
              <Button
                variant="secondary"
                icon="arrow-undo-outline"
                label={translate('refunds.request')}
                isDisabled={!isOnline}
                onPress={() => setIsRequesting(true)}
              />
              <ConnectionHint message={translate('refunds.requestOffline')} />
            </>
          )}
        </Card>
        <OrderReference orderId={orderId} />
      </ScrollContent>
      {isRequesting && (
        <RefundRequestSheet entitlement={entitlement} onClose={() => setIsRequesting(false)} />
      )}
    </>
  );
}
