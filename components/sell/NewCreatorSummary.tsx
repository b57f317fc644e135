import { useState } from 'react';

import type { SalesOverview } from '@/domain/insights';
import type { Page } from '@/domain/page';
import { hasActivity } from '@/hooks/insights/hasActivity';
import { useSetupSteps } from '@/hooks/insights/useSetupSteps';
import type { LiveQuery } from '@/hooks/queries/useLiveQuery';

import { SalesCard } from './SalesCard';
import { SetupChecklist } from './SetupChecklist';
import { ShareSheet } from '../page/ShareSheet';
import { SkeletonBlock } from '../ui/SkeletonBlock';

interface NewCreatorSummaryProps {
  page: Page;
  overviewQuery: LiveQuery<SalesOverview>;
  onDismiss: () => void;
}

/** The checklist until it is complete, and the figures as soon as there are any. */
export function NewCreatorSummary({ page, overviewQuery, onDismiss }: NewCreatorSummaryProps) {
  const steps = useSetupSteps(page);
  const [isSharing, setIsSharing] = useState(false);
  const isComplete = steps?.every(({ isDone }) => isDone) ?? false;
  const hasFigures = overviewQuery.data !== undefined && hasActivity(overviewQuery.data);

  return (
    <>
      {!steps && !overviewQuery.error && <SkeletonBlock className="h-56 rounded-card" />}
      {steps && !isComplete && (
        <SetupChecklist steps={steps} onShare={() => setIsSharing(true)} onDismiss={onDismiss} />
      )}
      {(isComplete || hasFigures) && <SalesCard query={overviewQuery} />}
      {/* Outside the checklist, which disappears when sharing completes it. */}
      {isSharing && <ShareSheet handle={page.handle} onClose={() => setIsSharing(false)} />}
    </>
  );
}
