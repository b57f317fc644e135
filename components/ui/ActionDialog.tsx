import { useMutation } from '@tanstack/react-query';

import { Button } from './Button';
import { FailureNotice } from './FailureNotice';
import { ModalSheet } from './ModalSheet';

interface ActionDialogProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  dismissLabel: string;
  runAction: () => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an irreversible server action. Stays open while it runs, so that a failure is seen. */
export function ActionDialog(props: ActionDialogProps) {
  const { title, message, dismissLabel, runAction, onClose } = props;
  const { confirmLabel, confirmVariant = 'danger' } = props;
  const { mutate, isPending, error } = useMutation({ mutationFn: runAction, onSuccess: onClose });

  function dismissDialog() {
    if (!isPending) onClose();
  }

  return (
    <ModalSheet title={title} message={message} onClose={dismissDialog}>
      <FailureNotice error={error} onRetry={mutate} />
      <Button variant={confirmVariant} label={confirmLabel} isBusy={isPending} onPress={mutate} />
      <Button variant="secondary" label={dismissLabel} isDisabled={isPending} onPress={onClose} />
    </ModalSheet>
  );
}
