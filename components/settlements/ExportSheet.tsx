import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { formatPeriod } from '@/domain/settlementPeriods';
import { useSettlementExport } from '@/hooks/settlements/useSettlementExport';

import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/ChoiceChips';
import { FailureNotice } from '../ui/FailureNotice';
import { ModalSheet } from '../ui/ModalSheet';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

interface ExportSheetProps {
  periods: string[];
  initialPeriod: string;
  onClose: () => void;
}

/** Stays open under the share sheet, which iOS would dismiss together with it. */
export function ExportSheet({ periods, initialPeriod, onClose }: ExportSheetProps) {
  const { language, translate } = useTranslation();
  const { fileSharer } = useServices();
  const isOnline = useIsOnline();
  const [period, setPeriod] = useState(initialPeriod);
  const { mutation, fraction } = useSettlementExport();

  function selectPeriod(selectedPeriod: string) {
    if (mutation.isPending) return;
    mutation.reset();
    setPeriod(selectedPeriod);
  }

  function renderExportButton(destination: 'share' | 'save') {
    const isBusy = mutation.isPending && mutation.variables.destination === destination;
    return (
      <Button
        variant={destination === 'share' ? 'primary' : 'secondary'}
        icon={destination === 'share' ? 'share-outline' : 'download-outline'}
        label={translate(`settlements.${destination}File`)}
        isBusy={isBusy}
        isDisabled={!isBusy && (!isOnline || mutation.isPending)}
        onPress={() => mutation.mutate({ period, destination })}
      />
    );
  }

  return (
    <ModalSheet
      title={translate('settlements.export')}
      message={translate('settlements.exportMessage', { month: formatPeriod(period, language) })}
      onClose={onClose}
    >
      {periods.length > 1 && (
        <ChoiceChips
          label={translate('settlements.month')}
          role="radio"
          values={periods}
          selectedValues={[period]}
          getLabel={(value) => formatPeriod(value, language)}
          onPress={selectPeriod}
        />
      )}
      {mutation.isPending && (
        <ProgressBar fraction={fraction} label={translate('settlements.exporting')} />
      )}
      {mutation.data && <Notice tone="accent" message={translate('settlements.fileSaved')} />}
      {mutation.isError && isOnline && (
        <FailureNotice error={mutation.error} onRetry={() => mutation.mutate(mutation.variables)} />
      )}
      {!isOnline && <Notice tone="warning" message={translate('common.needsConnection')} />}
      {renderExportButton('share')}
      {fileSharer.saveFile && renderExportButton('save')}
      <Button
        variant="on-tint"
        label={translate(mutation.isPending ? 'common.cancel' : 'common.close')}
        onPress={onClose}
      />
    </ModalSheet>
  );
}
