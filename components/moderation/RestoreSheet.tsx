import { useTranslation } from '@/contexts/language';
import type { TakedownSubject } from '@/domain/takedown';
import { useRestoration } from '@/hooks/moderation/useTakedowns';

import { SubjectRow } from './SubjectRow';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { ModalSheet } from '../ui/ModalSheet';

export function RestoreSheet({
  subject,
  onClose,
}: {
  subject: TakedownSubject;
  onClose: () => void;
}) {
  const { translate } = useTranslation();
  const restoration = useRestoration();
  const restoreSubject = () => restoration.mutate(subject, { onSuccess: onClose });

  return (
    <ModalSheet
      title={translate('staff.restoreTitle')}
      message={translate('staff.restoreMessage')}
      onClose={onClose}
    >
      <SubjectRow subject={subject} />
      <FailureNotice error={restoration.error} onRetry={restoreSubject} />
      <Button
        label={translate('staff.confirmRestore')}
        isBusy={restoration.isPending}
        onPress={restoreSubject}
      />
      <Button variant="secondary" label={translate('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}
