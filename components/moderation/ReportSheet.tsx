import { revalidateLogic, useSelector } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { EVIDENCE_MESSAGE_COUNT, type ReportCategory, reportInputSchema } from '@/domain/report';
import { useAction } from '@/hooks/queries/useAction';
import { toast } from '@/services/toast';

import { CategoryField } from './CategoryField';
import { FormSheet } from './FormSheet';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { Notice } from '../ui/Notice';
import { useAppForm } from '../ui/useAppForm';

interface ReportSheetProps {
  inquiryId: string;
  onClose: () => void;
}

/** Reports the other party of a thread to staff. It is open while it is rendered. */
export function ReportSheet({ inquiryId, onClose }: ReportSheetProps) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const report = useAction('reportInquiry');
  const [reportId] = useState(() => randomUUID());

  function confirmReport() {
    toast.success(translate('moderation.reportSent'));
    onClose();
  }

  const form = useAppForm({
    defaultValues: { category: null as ReportCategory | null, details: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: reportInputSchema },
    onSubmit: ({ value }) =>
      report.mutate(
        { ...reportInputSchema.parse(value), reportId, inquiryId },
        { onSuccess: confirmReport },
      ),
  });
  const hasText = useSelector(form.store, ({ values }) => values.details !== '');
  const submitForm = () => void form.handleSubmit();

  return (
    <FormSheet title={translate('moderation.reportTitle')} hasText={hasText} onClose={onClose}>
      <form.AppField name="category">{() => <CategoryField />}</form.AppField>
      <form.AppField name="details">
        {(field) => (
          <field.TextField
            multiline
            label={translate('moderation.details')}
            hint={isOnline ? undefined : translate('common.needsConnection')}
          />
        )}
      </form.AppField>
      <Notice
        tone="info"
        message={translate('moderation.evidenceNotice', { messageCount: EVIDENCE_MESSAGE_COUNT })}
      />
      <FailureNotice error={report.error} onRetry={submitForm} />
      <Button
        variant="danger"
        label={translate('moderation.sendReport')}
        isBusy={report.isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </FormSheet>
  );
}
