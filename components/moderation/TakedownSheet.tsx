import { revalidateLogic, useSelector } from '@tanstack/react-form';
import { type PropsWithChildren, useState } from 'react';
import * as z from 'zod';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { takedownReasonSchema, type TakedownSubject } from '@/domain/takedown';
import { useTakedown } from '@/hooks/moderation/useTakedowns';

import { FormSheet } from './FormSheet';
import { SubjectRow } from './SubjectRow';
import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/ChoiceChips';
import { FailureNotice } from '../ui/FailureNotice';
import { Notice } from '../ui/Notice';
import { useAppForm } from '../ui/useAppForm';

const reasonFormSchema = z.object({ reason: takedownReasonSchema });

interface TakedownSheetProps extends PropsWithChildren {
  /** A product and its page, or one of them. While it is empty, the sheet shows `children`. */
  subjects: TakedownSubject[];
  reportId: string | null;
  onClose: () => void;
  onTakenDown: () => void;
}

export function TakedownSheet(props: TakedownSheetProps) {
  const { subjects, reportId, onClose, onTakenDown, children } = props;
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const takedown = useTakedown(reportId);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const subject = subjects[selectedIndex];
  const getKind = (index: number) => (subjects[index]?.productId ? 'product' : 'page');
  const kind = getKind(selectedIndex);

  const form = useAppForm({
    defaultValues: { reason: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: reasonFormSchema },
    onSubmit: ({ value }) =>
      subject &&
      takedown.mutate({ subject, ...reasonFormSchema.parse(value) }, { onSuccess: onTakenDown }),
  });
  const hasText = useSelector(form.store, ({ values }) => values.reason !== '');
  const submitForm = () => void form.handleSubmit();

  return (
    <FormSheet title={translate('staff.takeDown')} hasText={hasText} onClose={onClose}>
      {!subject && children}
      {subjects.length > 1 && (
        <ChoiceChips
          role="radio"
          label={translate('staff.scope')}
          values={subjects.map((_subject, index) => index)}
          selectedValues={[selectedIndex]}
          getLabel={(index) => translate(`staff.${getKind(index)}Scope`)}
          onPress={setSelectedIndex}
        />
      )}
      {subject && (
        <>
          <SubjectRow subject={subject} />
          <Notice
            tone="warning"
            icon="alert-circle"
            message={translate(`staff.${kind}Consequence`)}
          />
          <form.AppField name="reason">
            {(field) => (
              <field.TextField
                multiline
                label={translate('staff.reason')}
                hint={translate(isOnline ? 'staff.reasonHint' : 'common.needsConnection')}
              />
            )}
          </form.AppField>
          <FailureNotice error={takedown.error} onRetry={submitForm} />
          <Button
            variant="danger"
            label={translate(`staff.${kind}Confirmation`)}
            isBusy={takedown.isPending}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}
