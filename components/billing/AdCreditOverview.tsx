import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { type PackProductId, packProductIdSchema } from '@/domain/billing';
import { useBillingRequest } from '@/hooks/billing/useBillingRequest';
import { useStoreProducts } from '@/hooks/billing/useStoreProducts';

import { AdCreditBalanceCard } from './AdCreditBalanceCard';
import { AdCreditHistory } from './AdCreditHistory';
import { BillingNotice } from './BillingNotice';
import { CreditPackGrid } from './CreditPackGrid';
import { PromotionsRow } from '../promotions/PromotionsRow';
import { Button } from '../ui/Button';
import { PinnedFooter } from '../ui/PinnedFooter';
import { SectionTitle } from '../ui/SectionTitle';

export function AdCreditOverview({ balanceKrw }: { balanceKrw: number }) {
  const { translate } = useTranslation();
  const billing = useBillingRequest();
  const packsQuery = useStoreProducts(packProductIdSchema.options);
  const [chosenId, setChosenId] = useState<PackProductId>();

  const packs = packsQuery.products ?? [];
  const selectedPack = packs.find(({ productId }) => productId === chosenId) ?? packs[0];
  const isPurchasing = billing.runningKind !== null;

  function selectPack(productId: PackProductId) {
    setChosenId(productId);
    billing.clearResult();
  }

  return (
    <>
      <AdCreditHistory>
        <AdCreditBalanceCard balanceKrw={balanceKrw} />
        <PromotionsRow />
        <SectionTitle title={translate('adCredit.packs')} />
        <CreditPackGrid
          query={packsQuery}
          selectedId={selectedPack?.productId}
          isDisabled={isPurchasing}
          onSelect={selectPack}
        />
      </AdCreditHistory>
      {selectedPack && (
        <PinnedFooter>
          <BillingNotice billing={billing} />
          <Button
            label={translate('adCredit.buy', { price: selectedPack.displayPrice })}
            isBusy={isPurchasing}
            isDisabled={!billing.canPurchase && !isPurchasing}
            onPress={() =>
              billing.startRequest({ kind: 'purchase', productId: selectedPack.productId })
            }
          />
        </PinnedFooter>
      )}
    </>
  );
}
