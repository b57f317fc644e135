import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import type { PublishedProduct } from '@/domain/product';
import { calculatePromotionCostKrw } from '@/domain/promotion';

import { CostSummary } from './CostSummary';
import { DurationField } from './DurationField';
import { PromotionFormFooter } from './PromotionFormFooter';
import { PublicProductRow } from './PublicProductRow';
import { StartPromotionSheet } from './StartPromotionSheet';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';

const DEFAULT_DAY_COUNT = 7;

interface PromotionFormProps {
  product: PublishedProduct;
  balanceKrw: number;
}

export function PromotionForm({ product, balanceKrw }: PromotionFormProps) {
  const { translate } = useTranslation();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ScrollContent
        footer={
          <PromotionFormFooter
            product={product}
            costKrw={calculatePromotionCostKrw(dayCount)}
            balanceKrw={balanceKrw}
            onContinue={() => setIsConfirming(true)}
          />
        }
      >
        <PublicProductRow product={product} />
        <DurationField dayCount={dayCount} onChange={setDayCount} />
        <CostSummary balanceKrw={balanceKrw} dayCount={dayCount} />
        <Notice tone="neutral" icon="megaphone-outline" message={translate('promotions.terms')} />
      </ScrollContent>
      {isConfirming && (
        <StartPromotionSheet
          product={product}
          dayCount={dayCount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
