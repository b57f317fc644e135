import { type PropsWithChildren, useState } from 'react';

import { useTranslation } from '@/contexts/language';

import { Button } from '../ui/Button';
import { ModalSheet } from '../ui/ModalSheet';
import { Notice } from '../ui/Notice';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  hasText: boolean;
  onClose: () => void;
}

/** A sheet that ends with Cancel. With `hasText`, the scrim and Android's back button ask first. */
export function FormSheet({ title, message, hasText, onClose, children }: FormSheetProps) {
  const { translate } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ModalSheet
      title={title}
      message={message}
      onClose={hasText ? () => setIsConfirming(true) : onClose}
    >
      {isConfirming && hasText && (
        <Notice tone="warning" icon="alert-circle" message={translate('moderation.discardText')}>
          <Button
            isCompact
            variant="on-tint"
            label={translate('common.discard')}
            onPress={onClose}
          />
        </Notice>
      )}
      {children}
      <Button variant="secondary" label={translate('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}
