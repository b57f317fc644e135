import { useTranslation } from '@/contexts/language';

import { Button } from './Button';
import { ModalSheet } from './ModalSheet';

interface ConfirmationDialogProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationDialog(props: ConfirmationDialogProps) {
  const { title, message, confirmLabel, isBusy = false, onConfirm, onCancel } = props;
  const { translate } = useTranslation();

  return (
    <ModalSheet title={title} message={message} onClose={onCancel}>
      <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={translate('common.cancel')}
        isDisabled={isBusy}
        onPress={onCancel}
      />
    </ModalSheet>
  );
}
