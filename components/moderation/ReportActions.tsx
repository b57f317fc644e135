import { useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { Report } from '@/domain/report';
import { listReportSubjects } from '@/domain/takedown';
import { useAction } from '@/hooks/queries/useAction';
import { toast } from '@/services/toast';

import { TakedownSheet } from './TakedownSheet';
import { Button } from '../ui/Button';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { FailureNotice } from '../ui/FailureNotice';
import { FieldMessage } from '../ui/FieldMessage';
import { Notice } from '../ui/Notice';

export function ReportActions({ report, onDecided }: { report: Report; onDecided: () => void }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const dismissal = useAction('dismissReport');
  const [openSheet, setOpenSheet] = useState<'dismissal' | 'takedown' | null>(null);
  const subjects = listReportSubjects(report);
  const closeSheet = () => setOpenSheet(null);

  function dismissReport() {
    function confirmDismissal() {
      toast.success(translate('staff.nowDismissed'));
      onDecided();
    }
    dismissal.mutate(
      { reportId: report.id },
      { onSuccess: confirmDismissal, onSettled: closeSheet },
    );
  }

  // The listener can report this member's own decision before its action has returned.
  if (report.status !== 'open' && openSheet === null) {
    return <Notice tone="info" message={translate(`staff.${report.status}Outcome`)} />;
  }
  return (
    <>
      <FailureNotice error={dismissal.error} onRetry={dismissReport} />
      {subjects.length === 0 && <FieldMessage hint={translate('staff.nothingPublic')} />}
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label={translate('staff.dismiss')}
          isBusy={dismissal.isPending}
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('dismissal')}
          className="flex-1"
        />
        <Button
          variant="danger"
          label={translate('staff.takeDown')}
          isDisabled={!isOnline || subjects.length === 0}
          onPress={() => setOpenSheet('takedown')}
          className="flex-1"
        />
      </View>
      {openSheet === 'dismissal' && (
        <ConfirmationDialog
          title={translate('staff.dismissTitle')}
          message={translate('staff.dismissMessage')}
          confirmLabel={translate('staff.confirmDismiss')}
          isBusy={dismissal.isPending}
          onConfirm={dismissReport}
          onCancel={closeSheet}
        />
      )}
      {openSheet === 'takedown' && (
        <TakedownSheet
          subjects={subjects}
          reportId={report.id}
          onClose={closeSheet}
          onTakenDown={onDecided}
        />
      )}
    </>
  );
}
