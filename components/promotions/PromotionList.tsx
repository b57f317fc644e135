import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { isPromotionRunning, type Promotion } from '@/domain/promotion';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';

import { PastPromotionCard } from './PastPromotionCard';
import { RunningPromotionCard } from './RunningPromotionCard';
import { StopPromotionDialog } from './StopPromotionDialog';
import { CardList } from '../ui/CardList';
import { SectionTitle } from '../ui/SectionTitle';

type Section = 'running' | 'past';
type Row = { kind: 'heading'; section: Section } | { kind: Section; promotion: Promotion };

function listSectionRows(section: Section, promotions: Promotion[]): Row[] {
  if (promotions.length === 0) return [];
  const cards = promotions.map((promotion) => ({ kind: section, promotion }));
  return [{ kind: 'heading', section }, ...cards];
}

interface PromotionListProps {
  promotions: Promotion[];
  isLoadingMore: boolean;
  onEndReached: () => void;
}

export function PromotionList({ promotions, ...pagingProps }: PromotionListProps) {
  const { translate } = useTranslation();
  const now = useCurrentTime();
  const [promotionToStop, setPromotionToStop] = useState<Promotion | null>(null);
  const runningPromotions = promotions.filter((promotion) => isPromotionRunning(promotion, now));
  const pastPromotions = promotions.filter((promotion) => !isPromotionRunning(promotion, now));

  function renderRow({ item: row }: { item: Row }) {
    if (row.kind === 'heading') {
      return <SectionTitle title={translate(`promotions.${row.section}`)} />;
    }
    const { promotion } = row;
    if (row.kind === 'past') return <PastPromotionCard promotion={promotion} />;
    return (
      <RunningPromotionCard
        promotion={promotion}
        now={now}
        onStop={() => setPromotionToStop(promotion)}
      />
    );
  }

  return (
    <>
      <CardList
        data={[
          ...listSectionRows('running', runningPromotions),
          ...listSectionRows('past', pastPromotions),
        ]}
        keyExtractor={(row) => (row.kind === 'heading' ? row.section : row.promotion.id)}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        // Holding a stopped promotion in position would scroll the running ones away.
        maintainVisibleContentPosition={{ disabled: true }}
        {...pagingProps}
      />
      {promotionToStop && (
        <StopPromotionDialog promotion={promotionToStop} onClose={() => setPromotionToStop(null)} />
      )}
    </>
  );
}
